import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../constants/colors';
import { Text } from './ui/Text';
import { useColors } from './ui/ThemeProvider';

interface NumberBadgeProps {
  value: number;
  tone: Tone;
}

/** The number of an item in an ordered list. */
export function NumberBadge({ value, tone }: NumberBadgeProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[TONES[tone].tint] }]}>
      <Text variant="chip" color={TONES[tone].foreground}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
  },
});
