export type TextDirection = 'ltr' | 'rtl';

const QUOTATION_PATTERN = /“[^“”]*”|"[^"]*"|«[^«»]*»/g;
const LETTER_RUN_PATTERN = /[\p{L}\p{M}]+/gu;

/** The Hebrew and Arabic blocks, which also hold Persian and Urdu, and their presentation forms. */
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const MIN_RTL_WORD_SHARE = 0.25;

/**
 * The first letter does not decide, because an Arabic explanation often opens with a long English
 * quotation. Nor does the language setting, which can change after the text was written.
 */
export function detectTextDirection(text: string): TextDirection {
  const words = text.replace(QUOTATION_PATTERN, ' ').match(LETTER_RUN_PATTERN) ?? [text];
  const rtlWordCount = words.filter((word) => RTL_LETTER_PATTERN.test(word)).length;
  return rtlWordCount / words.length >= MIN_RTL_WORD_SHARE ? 'rtl' : 'ltr';
}
