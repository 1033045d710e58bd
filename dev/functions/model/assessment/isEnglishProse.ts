import meanBy from 'lodash/meanBy';
import sumBy from 'lodash/sumBy';

import { loadDictionary } from '../../../../src/content/dictionary';
import { isKnownWord } from '../../../../src/domain/spelling/dictionary';
import { isStopWord } from '../../../../src/domain/text/isStopWord';
import type { WordToken } from '../../../../src/domain/text/tokenizeWords';

const MIN_KNOWN_WORD_SHARE = 0.6;
const MIN_STOP_WORD_SHARE = 0.2;
const MAX_STOP_WORD_SHARE = 0.88;
const MAX_IMPOSSIBLE_PAIR_RATE = 0.025;
const MIN_IMPOSSIBLE_PAIRS = 4;

/** Pairs that even weak writers rarely produce, but that are common in shuffled words. */
const IMPOSSIBLE_PAIR_PATTERNS = [
  /\b(?:the|a|an|my|our|their)(?=[.,]|\s+(?:the|a|an|my|your|our|their|of|to|in|on|at|by|for|from|with|and|or|but|if|because|when|that|this|is|are|was|be|have|would|should|could|I|you|it|he|she|we|they|them)\s)/gi,
  /\b(?:I|we|they|he|she)(?=\s+(?:the|a|an|my|your|their|of|to|in|on|at|for|with|but|if|because|that|this|I|you|it|we|they)\s)/gi,
  /\b(?:of|to|with|from|at)(?=\s+(?:of|to|with|for|is|are|was|would|should|could|I|we|they)\s)/gi,
  /\b(?:and|or|but|if|because)(?=\.|\s+(?:and|or|but)\s)/gi,
];

/** False for random letters or another language. */
export function hasEnglishWords(words: WordToken[]): boolean {
  const knownWordShare = meanBy(words, ({ text }) =>
    Number(/\d/.test(text) || isKnownWord(text, loadDictionary())),
  );
  return knownWordShare >= MIN_KNOWN_WORD_SHARE;
}

/** False for random letters, another language, a list of words or words in random order. */
export function isEnglishProse(body: string, words: WordToken[]): boolean {
  const stopWordShare = meanBy(words, ({ normalized }) => Number(isStopWord(normalized)));
  const impossiblePairCount = sumBy(
    IMPOSSIBLE_PAIR_PATTERNS,
    (pattern) => body.match(pattern)?.length ?? 0,
  );
  return (
    hasEnglishWords(words) &&
    stopWordShare >= MIN_STOP_WORD_SHARE &&
    stopWordShare <= MAX_STOP_WORD_SHARE &&
    impossiblePairCount < Math.max(MIN_IMPOSSIBLE_PAIRS, words.length * MAX_IMPOSSIBLE_PAIR_RATE)
  );
}
