import { APOSTROPHES, WORD_PATTERN } from '../text/wordPattern';

export interface DiffToken {
  /** A word or a punctuation mark as typed, with the whitespace after it. */
  text: string;
  /** Equal for tokens that differ only in typography. A change of case is a real change. */
  key: string;
}

const TOKEN_PATTERN = new RegExp(`(?:${WORD_PATTERN.source}|\\S)\\s*`, 'gu');
const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES}]`, 'g');

export function tokenizeForDiff(text: string): DiffToken[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ([token]) => ({
    text: token,
    key: normalizeTypography(token.trimEnd()),
  }));
}

function normalizeTypography(token: string): string {
  return token.normalize('NFC').replace(APOSTROPHE_PATTERN, "'").replace(/[“”]/g, '"');
}
