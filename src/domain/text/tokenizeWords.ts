import { normalizeWord } from './normalizeWord';
import type { TextRange } from './textRange';
import { WORD_PATTERN } from './wordPattern';

export interface WordToken extends TextRange {
  /** The word as typed. */
  text: string;
  /** The result of `normalizeWord(text)`. */
  normalized: string;
}

/** Returns the words that `countWords` counts, in order. */
export function tokenizeWords(text: string): WordToken[] {
  return Array.from(text.matchAll(WORD_PATTERN), (match) => ({
    text: match[0],
    normalized: normalizeWord(match[0]),
    startIndex: match.index,
    endIndex: match.index + match[0].length,
  }));
}
