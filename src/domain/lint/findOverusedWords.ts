import { isStopWord } from '../text/isStopWord';
import type { WordToken } from '../text/tokenizeWords';
import { isCapitalized } from '../text/wordCase';
import type { Diagnostic } from './diagnostic';
import type { LintContext } from './lintRule';

const OVERUSE_COUNT = 4;
const WINDOW_WORD_COUNT = 60;
const MAX_DIAGNOSTICS = 3;

interface Occurrence {
  word: WordToken;
  wordIndex: number;
}

/** Flags a content word once, at its fourth use within 60 words. */
export function findOverusedWords({ sentences, promptWords }: LintContext): Diagnostic[] {
  const occurrencesByWord = new Map<string, Occurrence[]>();
  sentences
    .flatMap((sentence) => sentence.words)
    .forEach((word, wordIndex) => {
      if (
        isStopWord(word.normalized) ||
        promptWords.has(word.normalized) ||
        isCapitalized(word.text)
      )
        return;
      const occurrences = occurrencesByWord.get(word.normalized) ?? [];
      occurrences.push({ word, wordIndex });
      occurrencesByWord.set(word.normalized, occurrences);
    });
  return [...occurrencesByWord.values()]
    .flatMap((occurrences) => occurrences.find(endsCluster) ?? [])
    .slice(0, MAX_DIAGNOSTICS)
    .map(({ word }) => ({
      ruleId: 'overused-word',
      startIndex: word.startIndex,
      endIndex: word.endIndex,
      message: `You used “${word.text}” ${OVERUSE_COUNT} times in a few lines. Try a different word here.`,
    }));
}

function endsCluster({ wordIndex }: Occurrence, index: number, occurrences: Occurrence[]): boolean {
  const firstOccurrence = occurrences[index - OVERUSE_COUNT + 1];
  return firstOccurrence !== undefined && wordIndex - firstOccurrence.wordIndex < WINDOW_WORD_COUNT;
}
