import range from 'lodash/range';
import { findFrequency, isKnownWord, type Dictionary, type DictionaryEntry } from './dictionary';
import { findSimilarEntries } from './findSimilarEntries';

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
const MAX_EDIT_COUNT = 4;
const SHORTLIST_LENGTH = 30;

/** In the shortlist, one edit outweighs this difference in frequency. */
const FREQUENCY_PER_EDIT = 12;

const MIN_SPLIT_PART_FREQUENCY = 12;

/** Two words that are not a dictionary phrase are much rarer together than either is alone. */
const SPLIT_FREQUENCY_RATIO = 0.3;

/** Returns the entries worth ranking for `typedKey`. The result can contain duplicates. */
export function findCandidates(typedKey: string, dictionary: Dictionary): DictionaryEntry[] {
  return [
    ...findShortlist(typedKey, dictionary),
    ...findFirstLetterEdits(typedKey, dictionary),
    ...findSplits(typedKey, dictionary),
  ].filter(({ frequency }) => frequency > 0);
}

function findShortlist(typedKey: string, dictionary: Dictionary): DictionaryEntry[] {
  const maxEditCount = Math.min(Math.ceil(typedKey.length / 2), MAX_EDIT_COUNT);
  return findSimilarEntries(typedKey, dictionary, maxEditCount)
    .sort(
      (first, second) =>
        (first.editCount - second.editCount) * FREQUENCY_PER_EDIT -
        (first.frequency - second.frequency),
    )
    .slice(0, SHORTLIST_LENGTH);
}

/** The first letter is extra, transposed, missing or wrong: `nowledge`, `imbarrass`. */
function findFirstLetterEdits(typedKey: string, dictionary: Dictionary): DictionaryEntry[] {
  const tail = typedKey.slice(1);
  const keys = [
    tail,
    typedKey.charAt(1) + typedKey.charAt(0) + typedKey.slice(2),
    ...ALPHABET.flatMap((letter) => [letter + typedKey, letter + tail]),
  ];
  return keys.map((key) => ({ key, frequency: findFrequency(key, dictionary) ?? 0 }));
}

/** `homeworks` is the plural of an uncountable noun, and must not become `home works`. */
function findSplits(typedKey: string, dictionary: Dictionary): DictionaryEntry[] {
  if (typedKey.endsWith('s') && isKnownWord(typedKey.slice(0, -1), dictionary)) {
    return [];
  }
  return range(2, typedKey.length - 1, 1).flatMap((splitIndex) => {
    const parts = [typedKey.slice(0, splitIndex), typedKey.slice(splitIndex)];
    const frequency = Math.min(...parts.map((part) => findFrequency(part, dictionary) ?? 0));
    return frequency >= MIN_SPLIT_PART_FREQUENCY
      ? { key: parts.join(' '), frequency: frequency * SPLIT_FREQUENCY_RATIO }
      : [];
  });
}
