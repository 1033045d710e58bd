import deburr from 'lodash/deburr';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedIndexOf from 'lodash/sortedIndexOf';
import { normalizeWord } from '../text/normalizeWord';

/** Sorted arrays load with one `split`; filling a `Map` of this size would block the Editor. */
export interface Dictionary {
  /** The key of every word, sorted. See `getDictionaryKey`. */
  keys: readonly string[];
  /** One base-36 digit per key. Higher is more common, and 0 marks a word never to suggest. */
  frequencies: string;
  /** Words that are only right with their capitals (`English`, `TV`), sorted by key. */
  properNouns: readonly string[];
}

export const FREQUENCY_RADIX = 36;

/** The normalised word without accents, so that `Café` and `cafe` are one entry. */
export function getDictionaryKey(word: string): string {
  return deburr(normalizeWord(word));
}

/** Returns undefined when `key` is not in the dictionary. */
export function findFrequency(key: string, dictionary: Dictionary): number | undefined {
  const keyIndex = sortedIndexOf(dictionary.keys, key);
  return keyIndex === -1 ? undefined : getFrequencyAt(keyIndex, dictionary);
}

export function getFrequencyAt(keyIndex: number, dictionary: Dictionary): number {
  return parseInt(dictionary.frequencies.charAt(keyIndex), FREQUENCY_RADIX);
}

/** `english` gives `English`. `march` gives undefined, because it is also a common noun. */
export function findProperNoun(key: string, { properNouns }: Dictionary): string | undefined {
  const properNoun = properNouns[sortedIndexBy(properNouns, key, (word) => word.toLowerCase())];
  return properNoun?.toLowerCase() === key ? properNoun : undefined;
}

/** Ignores case. A possessive or a hyphenated compound is known when its parts are. */
export function isKnownWord(word: string, dictionary: Dictionary): boolean {
  return getDictionaryKey(word)
    .replace(/'s$/, '')
    .split('-')
    .every((key) => findFrequency(key, dictionary) !== undefined);
}
