import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type ColorName, type Tone } from '../../constants/colors';
import { MIN_TARGET_SIZE, RADII } from '../../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { Touchable } from './Touchable';

export type ChipTone = Tone | 'filled' | 'gradient';

const CHIP_TONES: Record<ChipTone, { foreground: ColorName; tint: ColorName }> = {
  ...TONES,
  filled: { foreground: 'onPrimary', tint: 'primary' },
  gradient: { foreground: 'onGradient', tint: 'gradientShade' },
};

interface ChipProps {
  label: string;
  tone?: ChipTone;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, tone = 'neutral', icon, trailingIcon }: ChipProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = CHIP_TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor: colors[tint] }]}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <Text variant="chip" color={foreground} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={foreground} />}
    </View>
  );
}

interface ChipButtonProps extends ChipProps {
  onPress: () => void;
  /** When given, the chip is one radio option, and is filled while selected. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

export function ChipButton({
  onPress,
  isSelected,
  accessibilityLabel,
  ...chip
}: ChipButtonProps): ReactElement {
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel ?? chip.label}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Chip {...chip} tone={isSelected ? 'filled' : chip.tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 11,
    paddingVertical: 5,
    borderRadius: RADII.round,
  },
  label: { flexShrink: 1 },
  target: {
    flexShrink: 1,
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
});
