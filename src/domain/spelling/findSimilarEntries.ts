import { distance } from 'fastest-levenshtein';
import sortedIndex from 'lodash/sortedIndex';
import { getFrequencyAt, type Dictionary, type DictionaryEntry } from './dictionary';

interface SimilarEntry extends DictionaryEntry {
  editCount: number;
}

/**
 * Returns entries that are at most `maxEditCount` edits from `typedKey`. For speed, it compares only
 * those that share its first letter and at least one of its next two.
 */
export function findSimilarEntries(
  typedKey: string,
  dictionary: Dictionary,
  maxEditCount: number,
): SimilarEntry[] {
  const { keys } = dictionary;
  const firstLetter = typedKey.charAt(0);
  const endIndex = sortedIndex(keys, `${firstLetter}\uFFFF`);
  const minLength = typedKey.length - maxEditCount;
  const maxLength = typedKey.length + maxEditCount;
  const [, secondLetter, thirdLetter] = typedKey;
  const entries: SimilarEntry[] = [];

  for (let keyIndex = sortedIndex(keys, firstLetter); keyIndex < endIndex; keyIndex++) {
    const key = keys[keyIndex] ?? '';
    if (key.length < minLength || key.length > maxLength) {
      continue;
    }
    if (
      key[1] !== secondLetter &&
      key[1] !== thirdLetter &&
      key[2] !== secondLetter &&
      key[2] !== thirdLetter
    ) {
      continue;
    }
    const editCount = distance(typedKey, key);
    if (editCount <= maxEditCount) {
      entries.push({ key, editCount, frequency: getFrequencyAt(keyIndex, dictionary) });
    }
  }
  return entries;
}
