import type { WordToken } from '../text/tokenizeWords';
import { hasInnerCapital, isCapitalized } from '../text/wordCase';
import type { Diagnostic } from './diagnostic';
import type { LintContext } from './lintRule';

const REPEATABLE_WORDS = new Set([
  'had', // She had had enough.
  'that', // I know that that is true.
  'her', // I gave her her keys.
  'you', // If they ask you you must answer.
  'it', // When I tried it it worked.
  'very', // It was very very cold.
  'many', // It was many many years ago.
  'much', // It is much much better.
  'do', // They do do their homework.
  'bye', // He waved bye bye.
  'ha', // Ha ha, very funny.
]);

export function findRepeatedWords({ text, sentences }: LintContext): Diagnostic[] {
  return sentences.flatMap(({ words }) =>
    words.flatMap((word, wordIndex) => {
      const nextWord = words[wordIndex + 1];
      if (!nextWord || !isAccidentalRepeat(word, nextWord, text)) {
        return [];
      }
      return {
        ruleId: 'repeated-word',
        startIndex: word.startIndex,
        endIndex: nextWord.endIndex,
        message: `You wrote “${nextWord.text}” twice.`,
        replacements: [word.text],
      };
    }),
  );
}

function isAccidentalRepeat(word: WordToken, nextWord: WordToken, text: string): boolean {
  return (
    word.normalized === nextWord.normalized &&
    text.slice(word.endIndex, nextWord.startIndex).trim() === '' &&
    !REPEATABLE_WORDS.has(word.normalized) &&
    !/\d/.test(word.text) &&
    !isName(nextWord)
  );
}

/** "Bora Bora" is a name, but "I I" and "THE THE" are not. */
function isName(word: WordToken): boolean {
  return !/^i\b/.test(word.normalized) && isCapitalized(word.text) && !hasInnerCapital(word.text);
}
