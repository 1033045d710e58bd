import { Platform, type TextInputProps } from 'react-native';

import { useColors, useIsDark } from '../../components/ui/ThemeProvider';
import { MAX_FONT_SCALE } from '../../constants/typography';

/** The props of an Editor field: it grows with its text, and the phone corrects nothing in it. */
export function useInputProps(): TextInputProps {
  const colors = useColors();
  return {
    multiline: true,
    scrollEnabled: false,
    textAlignVertical: 'top',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    keyboardAppearance: useIsDark() ? 'dark' : 'light',
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // Android paints this colour opaque behind selected text, so it gets an alpha channel.
    selectionColor: Platform.OS === 'android' ? `${colors.accent}55` : colors.accent,
  };
}
