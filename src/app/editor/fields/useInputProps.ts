import type { TextInputProps } from 'react-native';

import { useInputColors } from '../../../components/ui/useInputColors';
import { MAX_FONT_SCALE } from '../../../constants/typography';

/** The props of an Editor field: it grows with its text, and the phone corrects nothing in it. */
export function useInputProps(): TextInputProps {
  return {
    ...useInputColors(),
    multiline: true,
    scrollEnabled: false,
    // Otherwise iOS treats a scroll that starts on the field as a press, and opens the keyboard.
    rejectResponderTermination: false,
    textAlignVertical: 'top',
    // Android's default strategy rebalances a paragraph's earlier lines on each keystroke.
    textBreakStrategy: 'simple',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    spellCheck: false,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
}
