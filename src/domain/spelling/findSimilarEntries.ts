import { distance } from 'fastest-levenshtein';
import sortedIndex from 'lodash/sortedIndex';
import { getFrequencyAt, type Dictionary, type DictionaryEntry } from './dictionary';

interface SimilarEntry extends DictionaryEntry {
  editCount: number;
}

/** Returns the entries with the first letter of `typedKey` that are at most `maxEditCount` away. */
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
  const entries: SimilarEntry[] = [];

  for (let keyIndex = sortedIndex(keys, firstLetter); keyIndex < endIndex; keyIndex++) {
    const key = keys[keyIndex] ?? '';
    if (key.length < minLength || key.length > maxLength) {
      continue;
    }
    const editCount = distance(typedKey, key);
    if (editCount <= maxEditCount) {
      entries.push({ key, editCount, frequency: getFrequencyAt(keyIndex, dictionary) });
    }
  }
  return entries;
}
