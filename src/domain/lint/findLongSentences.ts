import { formatCount } from '../formatCount';
import type { Diagnostic } from './diagnostic';
import type { LintContext } from './lintRule';

const MAX_SENTENCE_WORDS = 40;

export function findLongSentences({ sentences }: LintContext): Diagnostic[] {
  return sentences
    .filter((sentence) => sentence.words.length > MAX_SENTENCE_WORDS)
    .map(({ startIndex, endIndex, words }) => ({
      ruleId: 'long-sentence',
      startIndex,
      endIndex,
      message: `This sentence has ${formatCount(words.length, 'word')}. Shorter sentences are easier to read, so try to split it.`,
    }));
}
