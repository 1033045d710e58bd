import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';

import { proposedCorrectionSchema, type Correction, type ProposedCorrection } from './correction';
import { findQuote } from './scoring/findQuote';
import { splitSentences, type Sentence } from './text/splitSentences';
import type { TextRange } from './text/textRange';
import { tokenizeWords, type WordToken } from './text/tokenizeWords';

/** Bounds `sentence` on each side of `original` in text that has no full stops. */
const MAX_CONTEXT_LENGTH = 500;

type LocatedCorrection = Omit<Correction, 'id'>;

/**
 * Returns the corrections that occur in `body`, in text order. Drops one that changes nothing or
 * overlaps an earlier one. `original` and `sentence` in the result are exact slices of `body`.
 */
export function locateCorrections(
  body: string,
  corrections: ProposedCorrection[],
): LocatedCorrection[] {
  const sentences = splitSentences(body);
  const locatedCorrections: LocatedCorrection[] = [];

  for (const correction of corrections) {
    const range = findCandidateRanges(body, sentences, correction).find(
      (candidate) => !locatedCorrections.some((located) => overlapsRange(located, candidate)),
    );
    if (!range) continue;
    locatedCorrections.push({
      ...correction,
      ...range,
      original: sliceRange(body, range),
      sentence: sliceRange(body, getSentenceRange(sentences, range)),
    });
  }
  return sortBy(locatedCorrections, (correction) => correction.startIndex);
}

function findCandidateRanges(
  body: string,
  sentences: Sentence[],
  { original, fix, sentence }: ProposedCorrection,
): TextRange[] {
  const quotedSentenceRanges = findQuote(body, sentence.trim());
  const quotedWords = tokenizeWords(sentence);

  let ranges = findQuote(body, original).filter((range) => fitsCorrection(body, range));
  ranges = keepHighest(ranges, (range) => Number(isInsideAny(range, quotedSentenceRanges)));
  // When the model misquotes the sentence, the most similar sentence of the essay stands in for it.
  ranges = keepHighest(ranges, (range) =>
    isInsideAny(range, quotedSentenceRanges)
      ? quotedWords.length
      : countSharedWords(getSentenceWords(sentences, range), quotedWords),
  );
  // `in` is anchored inside `sister-in-law` only when it does not also stand alone.
  ranges = keepHighest(ranges, (range) => Number(!isPartOfWord(sentences, range)));

  // For `However` → `However,`, this skips an occurrence that already has its comma.
  const fixedRanges = findQuote(body, fix);
  return ranges.filter((range) => !isInsideAny(range, fixedRanges));
}

function keepHighest(ranges: TextRange[], getRank: (range: TextRange) => number): TextRange[] {
  const ranks = ranges.map(getRank);
  const highestRank = Math.max(...ranks);
  return ranges.filter((_range, index) => ranks[index] === highestRank);
}

/** One space in a quote can match a run of whitespace that is too long to store. */
function fitsCorrection(body: string, range: TextRange): boolean {
  return proposedCorrectionSchema.shape.original.safeParse(sliceRange(body, range)).success;
}

function getSentenceWords(sentences: Sentence[], range: TextRange): WordToken[] {
  return sentences.find((sentence) => overlapsRange(sentence, range))?.words ?? [];
}

function countSharedWords(words: WordToken[], otherWords: WordToken[]): number {
  return intersection(
    words.map((word) => word.normalized),
    otherWords.map((word) => word.normalized),
  ).length;
}

function isPartOfWord(sentences: Sentence[], range: TextRange): boolean {
  return getSentenceWords(sentences, range).some(
    (word) => overlapsRange(word, range) && !isInsideAny(word, [range]),
  );
}

function getSentenceRange(sentences: Sentence[], range: TextRange): TextRange {
  const coveredRanges = [range, ...sentences.filter((sentence) => overlapsRange(sentence, range))];
  const startIndex = Math.min(...coveredRanges.map((covered) => covered.startIndex));
  const endIndex = Math.max(...coveredRanges.map((covered) => covered.endIndex));
  return {
    startIndex: Math.max(startIndex, range.startIndex - MAX_CONTEXT_LENGTH),
    endIndex: Math.min(endIndex, range.endIndex + MAX_CONTEXT_LENGTH),
  };
}

function isInsideAny(range: TextRange, outerRanges: TextRange[]): boolean {
  return outerRanges.some(
    (outer) => outer.startIndex <= range.startIndex && range.endIndex <= outer.endIndex,
  );
}

function overlapsRange(range: TextRange, otherRange: TextRange): boolean {
  return range.startIndex < otherRange.endIndex && otherRange.startIndex < range.endIndex;
}

function sliceRange(text: string, { startIndex, endIndex }: TextRange): string {
  return text.slice(startIndex, endIndex);
}
