import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../constants/colors';
import { MIN_TARGET_SIZE, RADII } from '../../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';

interface IconSquareProps {
  icon?: IconName;
  /** A short figure, such as a score, shown in place of an icon. */
  text?: string;
  tone?: Tone;
  isFilled?: boolean;
}

export function IconSquare({
  icon,
  text,
  tone = 'primary',
  isFilled = false,
}: IconSquareProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONES[tone];
  const contentColor = isFilled ? 'onPrimary' : foreground;
  return (
    <View style={[styles.square, { backgroundColor: colors[isFilled ? foreground : tint] }]}>
      {icon ? (
        <Icon name={icon} color={contentColor} />
      ) : (
        <Text variant="label" color={contentColor}>
          {text}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.iconSquare,
  },
});
