import { WORD_PATTERN } from './wordPattern';

/**
 * A contraction, hyphenated word, number, price or address is one word. A dash separates words.
 * Punctuation and emoji are not words.
 */
export function countWords(text: string): number {
  return text.match(WORD_PATTERN)?.length ?? 0;
}
