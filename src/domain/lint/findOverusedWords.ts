import { isKnownWord } from '../spelling/dictionary';
import { isStopWord } from '../text/isStopWord';
import type { WordToken } from '../text/tokenizeWords';
import { isCapitalized } from '../text/wordCase';
import type { Diagnostic } from './diagnostic';
import type { LintContext } from './lintRule';

const OVERUSE_COUNT = 4;
const WINDOW_WORD_COUNT = 50;
const MAX_DIAGNOSTICS = 3;
const CONTENT_WORD_PATTERN = /^[a-z-]{4,}$/;

/**
 * Flags a content word once, at its fourth use within 50 words. The flagged use is in lower case,
 * which leaves names out.
 */
export function findOverusedWords({
  sentences,
  dictionary,
  promptWords,
}: LintContext): Diagnostic[] {
  const promptStems = new Set(Array.from(promptWords, getStem));
  const wordIndexesByStem = new Map<string, number[]>();
  const overusedWordsByStem = new Map<string, WordToken>();

  sentences
    .flatMap(({ words }) => words)
    .forEach((word, wordIndex) => {
      if (isStopWord(word.normalized) || !CONTENT_WORD_PATTERN.test(word.normalized)) {
        return;
      }
      const stem = getStem(word.normalized);
      if (promptStems.has(stem) || overusedWordsByStem.has(stem)) {
        return;
      }
      const wordIndexes = [...(wordIndexesByStem.get(stem) ?? []), wordIndex].filter(
        (index) => wordIndex - index < WINDOW_WORD_COUNT,
      );
      wordIndexesByStem.set(stem, wordIndexes);
      if (wordIndexes.length >= OVERUSE_COUNT && !isCapitalized(word.text)) {
        overusedWordsByStem.set(stem, word);
      }
    });

  return [...overusedWordsByStem.values()]
    .filter((word) => isKnownWord(word.text, dictionary))
    .slice(0, MAX_DIAGNOSTICS)
    .map(({ text, startIndex, endIndex }) => ({
      ruleId: 'overused-word',
      startIndex,
      endIndex,
      message: `You use “${text}” many times in a few lines. Try a different word here.`,
    }));
}

/** Gives a singular and its plural one key. The lemmatiser is too slow to load while typing. */
function getStem(word: string): string {
  return word.replace(/(ies|es|[ey]|(?<!s)s)$/, '');
}
