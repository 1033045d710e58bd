import intersectionBy from 'lodash/intersectionBy';
import sortBy from 'lodash/sortBy';

import { proposedCorrectionSchema, type Correction, type ProposedCorrection } from './correction';
import { createQuoteFinder, type QuoteFinder } from './scoring/quoteFinder';
import { splitSentences, type Sentence } from './text/splitSentences';
import type { TextRange } from './text/textRange';
import { tokenizeWords } from './text/tokenizeWords';

/** Bounds `sentence` on each side of `original` in text that has no full stops. */
const MAX_CONTEXT_LENGTH = 500;

type LocatedCorrection = Omit<Correction, 'id'>;

interface IndexedEssay {
  body: string;
  findQuote: QuoteFinder;
  sentences: Sentence[];
  wordBoundaries: Set<number>;
}

/**
 * Returns the corrections that occur in `body`, in text order. Drops one that changes nothing or
 * overlaps an earlier one. `original` and `sentence` in the result are exact slices of `body`.
 */
export function locateCorrections(
  body: string,
  corrections: ProposedCorrection[],
): LocatedCorrection[] {
  const essay = indexEssay(body);
  const locatedCorrections: LocatedCorrection[] = [];

  for (const correction of corrections) {
    const range = findCandidateRanges(essay, correction).find(
      (candidate) => !overlapsAny(candidate, locatedCorrections),
    );
    if (!range) continue;
    locatedCorrections.push({
      ...correction,
      ...range,
      original: sliceRange(body, range),
      sentence: sliceRange(body, getSentenceRange(essay, range)),
    });
  }
  return sortBy(locatedCorrections, (correction) => correction.startIndex);
}

function indexEssay(body: string): IndexedEssay {
  const sentences = splitSentences(body);
  const words = sentences.flatMap((sentence) => sentence.words);
  const wordBoundaries = new Set(words.flatMap((word) => [word.startIndex, word.endIndex]));
  return { body, findQuote: createQuoteFinder(body), sentences, wordBoundaries };
}

function findCandidateRanges(
  essay: IndexedEssay,
  { original, fix, sentence }: ProposedCorrection,
): TextRange[] {
  const occurrences = essay.findQuote(original).filter((range) => isStorable(essay, range));
  const candidates = preferWholeWords(essay, filterByQuotedSentence(essay, occurrences, sentence));

  // For `However` → `However,`, this skips an occurrence that already has its comma.
  const fixedRanges = essay.findQuote(fix);
  return candidates.filter((range) => !isInsideAny(range, fixedRanges));
}

/** One space in a quote can match a run of whitespace that is too long to store. */
function isStorable({ body }: IndexedEssay, range: TextRange): boolean {
  return proposedCorrectionSchema.shape.original.safeParse(sliceRange(body, range)).success;
}

/** When the model misquotes the sentence, the most similar sentence of the essay replaces it. */
function filterByQuotedSentence(
  { findQuote, sentences }: IndexedEssay,
  ranges: TextRange[],
  quotedSentence: string,
): TextRange[] {
  const quotedRanges = findQuote(quotedSentence.trim());
  const rangesInQuote = ranges.filter((range) => overlapsAny(range, quotedRanges));
  if (rangesInQuote.length > 0) return rangesInQuote;

  const quotedWords = tokenizeWords(quotedSentence);
  const similarSentences = keepHighestRanked(
    sentences,
    ({ words }) => intersectionBy(words, quotedWords, (word) => word.normalized).length,
  );
  return ranges.filter((range) => overlapsAny(range, similarSentences));
}

/** `in` is anchored inside `sister-in-law` only when it does not also occur as a whole word. */
function preferWholeWords({ wordBoundaries }: IndexedEssay, ranges: TextRange[]): TextRange[] {
  return keepHighestRanked(ranges, ({ startIndex, endIndex }) =>
    wordBoundaries.has(startIndex) && wordBoundaries.has(endIndex) ? 1 : 0,
  );
}

function keepHighestRanked<Item>(items: Item[], getRank: (item: Item) => number): Item[] {
  const ranks = items.map(getRank);
  const highestRank = Math.max(...ranks);
  return items.filter((_item, index) => ranks[index] === highestRank);
}

/** A sentence that exceeds MAX_CONTEXT_LENGTH is shortened to whole words. */
function getSentenceRange({ sentences }: IndexedEssay, range: TextRange): TextRange {
  const contextRange = {
    startIndex: range.startIndex - MAX_CONTEXT_LENGTH,
    endIndex: range.endIndex + MAX_CONTEXT_LENGTH,
  };
  const parts = sentences
    .filter((sentence) => overlapsAny(sentence, [range]))
    .flatMap((sentence) => [sentence, ...sentence.words])
    .filter((part) => isInsideAny(part, [contextRange]));
  return {
    startIndex: Math.min(range.startIndex, ...parts.map((part) => part.startIndex)),
    endIndex: Math.max(range.endIndex, ...parts.map((part) => part.endIndex)),
  };
}

function isInsideAny({ startIndex, endIndex }: TextRange, others: TextRange[]): boolean {
  return others.some((other) => other.startIndex <= startIndex && endIndex <= other.endIndex);
}

function overlapsAny({ startIndex, endIndex }: TextRange, others: TextRange[]): boolean {
  return others.some((other) => other.startIndex < endIndex && startIndex < other.endIndex);
}

function sliceRange(text: string, { startIndex, endIndex }: TextRange): string {
  return text.slice(startIndex, endIndex);
}
