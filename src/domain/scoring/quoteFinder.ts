import type { TextRange } from '../text/textRange';
import { APOSTROPHES } from '../text/wordPattern';

/** The differences that a model introduces when it copies text. */
const FOLDING_RULES: [pattern: RegExp, replacement: string][] = [
  [/\p{Format}/gu, ''],
  [new RegExp(`[${APOSTROPHES}]`), "'"],
  [/\p{Dash_Punctuation}/u, '-'],
  [/[“”„]/, '"'],
  [/…/, '...'],
  [/\s+/, ' '],
];

/** A run of whitespace, or one character with its combining marks. */
const TEXT_UNIT_PATTERN = /\s+|\P{M}\p{M}*/gu;
const TWO_WORD_CHARACTERS_PATTERN = /^[\p{L}\p{M}\p{N}]{2}$/u;

interface FoldedText {
  text: string;
  /** For each index of `text`, the range of the source text that it came from. */
  sourceRanges: TextRange[];
}

export type QuoteFinder = (quote: string) => TextRange[];

/**
 * The finder returns each occurrence in `text` that neither starts nor ends between two letters.
 * Case must match; the kind of whitespace, dash, quotation mark or accent encoding need not.
 */
export function createQuoteFinder(text: string): QuoteFinder {
  const foldedText = foldText(text);
  return (quote) => findOccurrences(foldedText, foldText(quote).text);
}

function foldText(sourceText: string): FoldedText {
  const folded: FoldedText = { text: '', sourceRanges: [] };
  for (const { 0: unit, index } of sourceText.matchAll(TEXT_UNIT_PATTERN)) {
    folded.text += foldUnit(unit);
    while (folded.sourceRanges.length < folded.text.length) {
      folded.sourceRanges.push({ startIndex: index, endIndex: index + unit.length });
    }
  }
  return folded;
}

function foldUnit(unit: string): string {
  return FOLDING_RULES.reduce(
    (foldedUnit, [pattern, replacement]) => foldedUnit.replace(pattern, replacement),
    unit.normalize('NFC'),
  );
}

function findOccurrences({ text, sourceRanges }: FoldedText, quote: string): TextRange[] {
  if (quote.trim() === '') return [];

  const ranges: TextRange[] = [];
  for (let index = text.indexOf(quote); index !== -1; index = text.indexOf(quote, index + 1)) {
    if (splitsWord(text, index) || splitsWord(text, index + quote.length)) continue;
    const first = sourceRanges[index];
    const last = sourceRanges[index + quote.length - 1];
    if (first && last) ranges.push({ startIndex: first.startIndex, endIndex: last.endIndex });
  }
  return ranges;
}

function splitsWord(text: string, index: number): boolean {
  return index > 0 && TWO_WORD_CHARACTERS_PATTERN.test(text.slice(index - 1, index + 1));
}
