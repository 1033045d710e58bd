import { isKnownWord } from '../spelling/dictionary';
import type { Diagnostic } from './diagnostic';
import type { LintContext } from './lintRule';

export function findMisspellings({
  sentences,
  dictionary,
  personalWords,
}: LintContext): Diagnostic[] {
  return sentences
    .flatMap(({ words }) =>
      words.filter((word, wordIndex) => wordIndex === 0 || word.text === word.text.toLowerCase()),
    )
    .filter(
      ({ normalized }) =>
        /^[a-z'-]+$/.test(normalized) &&
        !personalWords.has(normalized) &&
        !isKnownWord(normalized, dictionary),
    )
    .map(({ text, startIndex, endIndex }) => ({
      ruleId: 'spelling',
      startIndex,
      endIndex,
      message: `Check the spelling of “${text}”.`,
    }));
}
