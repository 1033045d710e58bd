import { formatSourceMaterial } from '../../../../src/domain/sourceMaterial';
import { tokenizeWords, type WordToken } from '../../../../src/domain/text/tokenizeWords';
import { quoteList, quoteText } from '../phrasing';
import { isEnglishProse } from './isEnglishProse';
import type { ParsedEssay } from './parseEssay';
import { measureRelevance } from './relevance';

/** Applies to a text whose measured features are meaningless, such as gibberish. */
export interface ScoreCap {
  maxContentScore: number;
  maxLanguageScore: number;
  weakness: string;
  suggestion: string;
  /** The comment for every criterion other than content. */
  languageComment: string;
}

const MIN_ORIGINAL_SHARE = 0.55;
const NGRAM_LENGTH = 4;

export function findScoreCap(essay: ParsedEssay): ScoreCap | undefined {
  return findRepetition(essay) ?? findGibberish(essay) ?? findCopying(essay) ?? findOffTopic(essay);
}

function findGibberish({ body, words }: ParsedEssay): ScoreCap | undefined {
  if (isEnglishProse(body, words)) return undefined;
  return {
    maxContentScore: 5,
    maxLanguageScore: 10,
    weakness: `Much of this text cannot be read as English sentences. It begins ${quoteText(body.trim())}.`,
    suggestion: 'Start with short, simple English sentences. Give each one a subject and a verb.',
    languageComment: 'There are too few clear English sentences to judge this.',
  };
}

function findRepetition({ words }: ParsedEssay): ScoreCap | undefined {
  const ngrams = listNgrams(words);
  const repeatedNgram = ngrams.find((ngram, index) => ngrams.indexOf(ngram) < index);
  const originalShare = new Set(ngrams).size / ngrams.length;
  if (!repeatedNgram || originalShare >= MIN_ORIGINAL_SHARE) return undefined;
  return {
    maxContentScore: 10,
    maxLanguageScore: 20,
    weakness: `Much of this text repeats the same words, such as ${quoteText(repeatedNgram)}. Repeated text earns no marks.`,
    suggestion: 'Say each idea once. Then add something new: a reason, an example or a result.',
    languageComment: 'There are too few different sentences to judge this.',
  };
}

function findCopying({
  words,
  promptText = '',
  sourceMaterial,
}: ParsedEssay): ScoreCap | undefined {
  const taskText = `${promptText}\n${sourceMaterial ? formatSourceMaterial(sourceMaterial) : ''}`;
  const taskNgrams = new Set(listNgrams(tokenizeWords(taskText)));
  const ngrams = listNgrams(words);
  const originalCount = ngrams.filter((ngram) => !taskNgrams.has(ngram)).length;
  if (originalCount >= ngrams.length * MIN_ORIGINAL_SHARE) return undefined;
  return {
    maxContentScore: 15,
    maxLanguageScore: 30,
    weakness:
      'Much of this text is copied from the task. Examiners give marks only for your own words.',
    suggestion: 'Read one point, look away, and write it in your own words.',
    languageComment: 'There is too little of your own writing to judge this.',
  };
}

function findOffTopic(essay: ParsedEssay): ScoreCap | undefined {
  const { verdict, missingKeywords } = measureRelevance(essay);
  if (verdict !== 'off-topic') return undefined;
  return {
    maxContentScore: 10,
    maxLanguageScore: 40,
    weakness: `Your answer seems to be about a different subject. It does not use key words from the task, such as ${quoteList(missingKeywords)}.`,
    suggestion:
      'Underline the key words in the question. Answer it in your first paragraph, and link every other paragraph back to it.',
    languageComment:
      'This score is limited because the answer does not seem to match the question.',
  };
}

function listNgrams(words: WordToken[]): string[] {
  const tokens = words.map((word) => word.normalized);
  return tokens
    .slice(NGRAM_LENGTH - 1)
    .map((_, index) => tokens.slice(index, index + NGRAM_LENGTH).join(' '));
}
