import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import type { ProposedCorrection } from '../../../../src/domain/correction';
import { isStopWord } from '../../../../src/domain/text/isStopWord';
import type { EssaySentence, ParsedEssay } from './parseEssay';
import { COMPLEX_STRUCTURES, DERIVED_WORDS, findPhrases, LINKING_PHRASES } from './phrases';

/** The length that earns full credit when neither the task nor the mode sets one. */
const DEFAULT_TARGET_WORDS = 350;
const DIVERSITY_WINDOW_WORDS = 50;
const OPENING_WINDOW_SENTENCES = 6;
const WORDS_PER_PARAGRAPH = 70;
const MAX_EXPECTED_PARAGRAPHS = 4;
const MAX_SENTENCE_WORDS = 40;

/** Apart from `length`, no feature favours a long essay. The caps stop one from outweighing the rest. */
export const FEATURES = {
  length: ({ words, wordRange }) =>
    Math.log(clamp(words.length / (wordRange?.minWords ?? DEFAULT_TARGET_WORDS), 0.25, 1)),
  spellingErrors: (essay) => measureErrorRate(essay, ({ type }) => type === 'spelling'),
  mechanicsErrors: (essay) => measureErrorRate(essay, isMechanicsCorrection),
  grammarErrors: (essay) =>
    measureErrorRate(
      essay,
      (correction) => correction.type !== 'spelling' && !isMechanicsCorrection(correction),
    ),
  lexicalDiversity: (essay) => clamp(measureLexicalDiversity(essay), 0.55, 0.84),
  advancedWords: ({ advancedWords, words }) =>
    measureRate(new Set(advancedWords).size, words.length, 0.12),
  derivedWords: ({ sentences, words }) =>
    measureRate(findPhrases(sentences, DERIVED_WORDS).length, words.length, 0.065),
  complexGrammar: ({ sentences, words }) =>
    measureRate(findPhrases(sentences, COMPLEX_STRUCTURES).length, words.length, 0.04),
  functionWords: ({ words }) =>
    Math.min(
      new Set(words.map((word) => word.normalized).filter(isStopWord)).size /
        Math.sqrt(words.length),
      4,
    ),
  longSentences: (essay) =>
    sumBy(findLongSentences(essay), ({ words }) => words.length) / essay.words.length,
  openingVariety: ({ sentences }) =>
    measureTypeTokenRatio(
      sentences.map(({ words }) => words[0]?.normalized ?? ''),
      OPENING_WINDOW_SENTENCES,
    ),
  paragraphs: (essay) => Math.min(essay.paragraphCount / getExpectedParagraphCount(essay), 1),
  linkingPhrases: ({ sentences, words }) =>
    Math.min(findPhrases(sentences, LINKING_PHRASES).length / Math.sqrt(words.length), 0.4),
} satisfies Record<string, (essay: ParsedEssay) => number>;

export type FeatureName = keyof typeof FEATURES;

export function findLongSentences({ sentences }: ParsedEssay): EssaySentence[] {
  return sentences.filter(({ words }) => words.length > MAX_SENTENCE_WORDS);
}

export function getExpectedParagraphCount({ words }: ParsedEssay): number {
  return clamp(Math.floor(words.length / WORDS_PER_PARAGRAPH), 1, MAX_EXPECTED_PARAGRAPHS);
}

function isMechanicsCorrection({ category }: ProposedCorrection): boolean {
  return category === 'punctuation' || category === 'capitalisation';
}

/** The square root makes the first few occurrences count more than later ones. */
function measureRate(occurrenceCount: number, wordCount: number, maxRate = 1): number {
  return Math.sqrt(Math.min(occurrenceCount / wordCount, maxRate));
}

function measureErrorRate(
  { corrections, words }: ParsedEssay,
  isCounted: (correction: ProposedCorrection) => boolean,
): number {
  return measureRate(corrections.filter(isCounted).length, words.length);
}

function measureLexicalDiversity({ words }: ParsedEssay): number {
  return measureTypeTokenRatio(
    words.map((word) => word.normalized),
    DIVERSITY_WINDOW_WORDS,
  );
}

/** The mean share of distinct tokens in a moving window, which does not depend on text length. */
function measureTypeTokenRatio(tokens: string[], maxWindowSize: number): number {
  const windowSize = Math.min(maxWindowSize, tokens.length);
  return meanBy(
    range(tokens.length - windowSize + 1),
    (startIndex) => new Set(tokens.slice(startIndex, startIndex + windowSize)).size / windowSize,
  );
}
