import type { ReactElement, ReactNode, Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import type { ColorName } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { FONTS, MAX_FONT_SCALE } from '../../constants/typography';
import { Icon, type IconName } from './Icon';
import { useColors } from './ThemeProvider';
import { useInputColors } from './useInputColors';

interface TextFieldProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  icon?: IconName;
  trailing?: ReactNode;
  fill?: ColorName;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  icon,
  trailing,
  fill = 'surfaceMuted',
  containerStyle,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const inputColors = useInputColors();
  return (
    <View style={[styles.field, { backgroundColor: colors[fill] }, containerStyle]}>
      {icon && <Icon name={icon} size={18} color="textSecondary" />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...inputColors}
        style={[styles.input, { color: colors.text }, style]}
        {...props}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 14,
    borderRadius: RADII.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingLeft: 0,
    paddingRight: 14,
    paddingVertical: 12,
    fontFamily: FONTS.medium,
    fontSize: 16,
  },
});
