export type TextDirection = 'ltr' | 'rtl';

const QUOTATION_PATTERN = /“[^“”]*”|"[^"]*"|«[^«»]*»/g;
const LETTER_RUN_PATTERN = /[\p{L}\p{M}]+/gu;

/** The Hebrew and Arabic blocks, which also hold Persian and Urdu, and their presentation forms. */
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const MIN_RTL_WORD_SHARE = 0.25;

const LEFT_TO_RIGHT_MARK = '\u200E';
export const RIGHT_TO_LEFT_MARK = '\u200F';

/**
 * The first letter does not decide, because an Arabic explanation often opens with a long English
 * quotation. Nor does the language setting, which can change after the text was written.
 */
export function detectTextDirection(text: string): TextDirection {
  const words = text.replace(QUOTATION_PATTERN, ' ').match(LETTER_RUN_PATTERN) ?? [text];
  const rtlWordCount = words.filter((word) => RTL_LETTER_PATTERN.test(word)).length;
  return rtlWordCount / words.length >= MIN_RTL_WORD_SHARE ? 'rtl' : 'ltr';
}

/**
 * Prepares right-to-left text for display: each later line starts from the right, and an English
 * quotation keeps its own punctuation and quotation marks in English order.
 */
export function addDirectionMarks(text: string): string {
  return text
    .replace(QUOTATION_PATTERN, (quotation) =>
      RTL_LETTER_PATTERN.test(quotation)
        ? quotation
        : LEFT_TO_RIGHT_MARK + quotation + LEFT_TO_RIGHT_MARK,
    )
    .replaceAll('\n', `\n${RIGHT_TO_LEFT_MARK}`);
}
