import escapeRegExp from 'lodash/escapeRegExp';

import type { TextRange } from '../text/textRange';
import { APOSTROPHES, HYPHENS, INVISIBLE_CHARACTERS } from '../text/wordPattern';

/** Characters that a model exchanges for one another when it copies text. */
const EQUIVALENT_CHARACTER_PATTERNS = [APOSTROPHES, HYPHENS, '"“”„'].map(
  (characters) => new RegExp(`[${characters}]`),
);
const INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');

/** A run of whitespace, or one character with its combining marks. */
const TEXT_UNIT_PATTERN = /\s+|\P{M}\p{M}*/gu;
const TWO_WORD_CHARACTERS_PATTERN = /^[\p{L}\p{M}\p{N}]{2}$/u;

/**
 * Returns each occurrence of `quote` that neither starts nor ends between two letters. Case must
 * match; the kind of whitespace, apostrophe, quotation mark or accent encoding need not.
 */
export function findQuote(text: string, quote: string): TextRange[] {
  const visibleQuote = quote.replace(INVISIBLE_PATTERN, '');
  const units = visibleQuote.match(TEXT_UNIT_PATTERN);
  if (!units || visibleQuote.trim() === '') return [];

  const quotePattern = units.map(buildUnitPattern).join(`${INVISIBLE_PATTERN.source}?`);
  // The lookahead consumes nothing, so overlapping occurrences are found too.
  return Array.from(text.matchAll(new RegExp(`(?=(${quotePattern}))`, 'g')), (match) => ({
    startIndex: match.index,
    endIndex: match.index + (match[1]?.length ?? 0),
  })).filter((range) => !splitsWord(text, range.startIndex) && !splitsWord(text, range.endIndex));
}

function buildUnitPattern(unit: string): string {
  if (unit.trim() === '') return '(?<!\\s)\\s+';
  const equivalents = EQUIVALENT_CHARACTER_PATTERNS.find((pattern) => pattern.test(unit));
  if (equivalents) return equivalents.source;
  const encodings = new Set([unit, unit.normalize('NFC'), unit.normalize('NFD')]);
  return `(?:${[...encodings].map(escapeRegExp).join('|')})`;
}

function splitsWord(text: string, index: number): boolean {
  return index > 0 && TWO_WORD_CHARACTERS_PATTERN.test(text.slice(index - 1, index + 1));
}
