import deburr from 'lodash/deburr';
import sortedIndexBy from 'lodash/sortedIndexBy';
import sortedIndexOf from 'lodash/sortedIndexOf';
import { normalizeWord, removePossessive } from '../text/normalizeWord';

/** Sorted arrays need no index to be built, and keep the words of one first letter together. */
export interface Dictionary {
  /** The key of every word and of common phrases (`a lot`), sorted. See `getDictionaryKey`. */
  keys: readonly string[];
  /** One base-36 digit per key. Higher is more common, and 0 marks a word never to suggest. */
  frequencies: string;
  /** Words that are only right with their capitals (`English`, `TV`), sorted by key. */
  properNouns: readonly string[];
  /** From a wrongly regularised form to the right ones: `teached` to `taught`. */
  irregularForms: ReadonlyMap<string, readonly string[]>;
}

export interface DictionaryEntry {
  key: string;
  frequency: number;
}

export const FREQUENCY_RADIX = 36;

const HYPHENATED_PREFIX_PATTERN = /^(co|cyber|eco|geo|multi|neo|non|pre|socio|un)-/;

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
  return findUnknownPart(getDictionaryKey(word), dictionary) === undefined;
}

/** `well-knwon` gives `knwon`, `goverment's` gives `goverment`, and `co-worker` gives undefined. */
export function findUnknownPart(key: string, dictionary: Dictionary): string | undefined {
  return removePossessive(key)
    .replace(HYPHENATED_PREFIX_PATTERN, '')
    .split('-')
    .find((part) => findFrequency(part, dictionary) === undefined);
}
