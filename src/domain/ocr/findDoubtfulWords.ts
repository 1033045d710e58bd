import sortBy from 'lodash/sortBy';

import { lintText } from '../lint/lintText';
import type { Dictionary } from '../spelling/dictionary';
import type { TextRange } from '../text/textRange';

/** A letter read as a digit (`c1ty`, `0ur`), or a symbol that an essay does not use (`|` for `I`). */
const MISREAD_CHARACTER_PATTERN = /\p{Ll}\d|\d\p{Ll}{3}|\p{L}\d\p{Ll}|^0\p{Ll}|[|\\{}~^_]/u;

/** The words that the recogniser probably misread, in text order. */
export function findDoubtfulWords(
  text: string,
  dictionary: Dictionary,
  personalWords: string[] = [],
): TextRange[] {
  const misreadTokens = [...text.matchAll(/\S+/g)]
    .filter(([token]) => MISREAD_CHARACTER_PATTERN.test(token))
    .map((match) => ({ startIndex: match.index, endIndex: match.index + match[0].length }));
  const unknownWords = lintText(text, dictionary, { personalWords }).filter(
    ({ ruleId, startIndex }) =>
      ruleId === 'spelling' &&
      !misreadTokens.some((token) => token.startIndex <= startIndex && startIndex < token.endIndex),
  );
  return sortBy([...misreadTokens, ...unknownWords], 'startIndex');
}
