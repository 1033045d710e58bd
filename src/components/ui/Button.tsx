import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '../../constants/colors';
import { BUTTON_HEIGHT, MIN_TARGET_SIZE, RADII } from '../../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { Touchable } from './Touchable';

type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'neutral'
  | 'text'
  | 'danger'
  | 'dangerOutline'
  | 'gradientFilled'
  | 'gradientShaded'
  | 'gradientOutline'
  | 'gradientText';

const VARIANTS: Record<ButtonVariant, { fill: ColorName; label: ColorName; border?: ColorName }> = {
  primary: { fill: 'primary', label: 'onPrimary' },
  secondary: { fill: 'primaryTint', label: 'primary' },
  neutral: { fill: 'surfaceMuted', label: 'text' },
  text: { fill: 'transparent', label: 'primary' },
  danger: { fill: 'danger', label: 'surface' },
  dangerOutline: { fill: 'transparent', label: 'danger', border: 'danger' },
  gradientFilled: { fill: 'onGradient', label: 'brand' },
  gradientShaded: { fill: 'gradientShade', label: 'onGradient' },
  gradientOutline: { fill: 'transparent', label: 'onGradient', border: 'gradientOutline' },
  gradientText: { fill: 'transparent', label: 'onGradient' },
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { fill, label: labelColor, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        border && { borderColor: colors[border], borderWidth: 1 },
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[labelColor]} aria-hidden />}
      {icon && !isLoading && <Icon name={icon} size={isCompact ? 16 : 19} color={labelColor} />}
      <Text
        variant={isCompact ? 'label' : 'button'}
        color={labelColor}
        align="center"
        style={styles.label}
      >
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
    gap: 8,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADII.button,
  },
  compact: { minHeight: MIN_TARGET_SIZE, borderRadius: RADII.iconSquare, paddingHorizontal: 12 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
