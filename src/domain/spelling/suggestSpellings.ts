import { distance } from 'fastest-levenshtein';
import sortBy from 'lodash/sortBy';
import { getDictionaryKey, type Dictionary } from './dictionary';

const MAX_SUGGESTIONS = 5;

/** Returns replacements for a misspelt word, best first. */
export function suggestSpellings(word: string, dictionary: Dictionary): string[] {
  const typedKey = getDictionaryKey(word);
  const keys = dictionary.keys.filter(
    (key) =>
      key[0] === typedKey[0] &&
      Math.abs(key.length - typedKey.length) <= 2 &&
      distance(key, typedKey) <= 2,
  );
  return sortBy(keys, (key) => distance(key, typedKey)).slice(0, MAX_SUGGESTIONS);
}
