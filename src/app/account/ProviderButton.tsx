import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { Touchable } from '../../components/ui/Touchable';
import { BUTTON_HEIGHT, GAP, RADII } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/typography';

interface ProviderButtonProps {
  label: string;
  logo: ReactElement;
  colors: { fill: string; border: string; label: string };
  onPress: () => void;
}

/** A sign-in button in its provider's colours. It uses the system typeface, as Apple's does. */
export function ProviderButton({
  label,
  logo,
  colors,
  onPress,
}: ProviderButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor: colors.fill, borderColor: colors.border }]}
    >
      {logo}
      <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.label, { color: colors.label }]}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingHorizontal: 16,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
  label: { flexShrink: 1, fontSize: 18, fontWeight: '500' },
});
