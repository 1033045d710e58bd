import memoize from 'lodash/memoize';
import { findProperNoun, getDictionaryKey, isKnownWord } from '../spelling/dictionary';
import { resemblesCommonWord } from '../spelling/resemblesCommonWord';
import { findNames } from '../text/findNames';
import { removePossessive } from '../text/normalizeWord';
import type { WordToken } from '../text/tokenizeWords';
import { hasInnerCapital, isCapitalized } from '../text/wordCase';
import type { Diagnostic } from './diagnostic';
import type { LintContext } from './lintRule';

/** Excludes addresses, dotted abbreviations, words with digits and other alphabets. */
const CHECKED_KEY_PATTERN = /^[a-z'-]+$/;

/** Each check searches the dictionary, and a paste in another language would need thousands. */
const MAX_CAPITALIZED_CHECKS = 50;

/** These always have a capital, yet are not names. */
const MISSPELT_PRONOUNS = ['Im', 'Ive'];

export function findMisspellings(context: LintContext): Diagnostic[] {
  return [...findLowerCaseMisspellings(context), ...findCapitalizedMisspellings(context)].map(
    ({ text, startIndex, endIndex }) => ({
      ruleId: 'spelling',
      startIndex,
      endIndex,
      message: isKnownWord(text, context.dictionary)
        ? 'Check the spelling. This word may need a capital letter.'
        : 'Check the spelling. This word is not in the dictionary.',
    }),
  );
}

function findLowerCaseMisspellings(context: LintContext): WordToken[] {
  const { sentences, dictionary } = context;
  const isMisspelt = memoize(
    (word: string) =>
      isChecked(word, context) &&
      (!isKnownWord(word, dictionary) ||
        findProperNoun(removePossessive(word), dictionary) !== undefined),
  );
  return sentences
    .flatMap(({ words }) => words)
    .filter(({ text }) => text === text.toLowerCase() || MISSPELT_PRONOUNS.includes(text))
    .filter(({ normalized }) => isMisspelt(normalized));
}

/** A capital marks a name, except at the start of a sentence: "Becuase it rains". */
function findCapitalizedMisspellings(context: LintContext): WordToken[] {
  const { sentences, dictionary, promptWords } = context;
  const names = findNames(sentences);
  const firstWords = sentences
    .flatMap(({ words }) => words.slice(0, 1))
    .filter(({ text }) => isCapitalized(text) && !hasInnerCapital(text));
  const misspellings = [...new Set(firstWords.map(({ normalized }) => normalized))]
    .filter((word) => !names.has(removePossessive(word)) && !promptWords.has(word))
    .filter((word) => isChecked(word, context) && !isKnownWord(word, dictionary))
    .slice(0, MAX_CAPITALIZED_CHECKS)
    .filter((word) => resemblesCommonWord(word, dictionary));
  return firstWords.filter(({ normalized }) => misspellings.includes(normalized));
}

function isChecked(word: string, { personalWords }: LintContext): boolean {
  return (
    CHECKED_KEY_PATTERN.test(getDictionaryKey(word)) &&
    !personalWords.has(word) &&
    !personalWords.has(removePossessive(word))
  );
}
