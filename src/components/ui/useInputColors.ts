import { Platform, type TextInputProps } from 'react-native';

import { useColors } from './ThemeProvider';

type InputColors = Pick<
  TextInputProps,
  'cursorColor' | 'placeholderTextColor' | 'selectionColor' | 'selectionHandleColor'
>;

export function useInputColors(): InputColors {
  const colors = useColors();
  return {
    cursorColor: colors.accent,
    placeholderTextColor: colors.textSecondary,
    // iOS tints the caret with this colour and lightens it for the highlight. Android uses it as is.
    selectionColor: Platform.OS === 'android' ? colors.selection : colors.accent,
    selectionHandleColor: colors.accent,
  };
}
