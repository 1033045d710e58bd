import { calculateEditCost, COST_PER_FREQUENCY } from './calculateEditCost';
import {
  findUnknownPart,
  getDictionaryKey,
  type Dictionary,
  type DictionaryEntry,
} from './dictionary';
import { findSimilarEntries } from './findSimilarEntries';

const MAX_EDIT_COUNT = 2;
const MIN_COMMON_FREQUENCY = 5;

/** Short names are often one edit from a word (`Rao`, `raw`), so the limit grows with length. */
const MAX_COST_PER_LETTER = 1.5;
const MAX_COST_OFFSET = -8.5;

/** Many names end in these vowels, and few English words do. */
const NAME_ENDINGS = 'aiou';
const NAME_ENDING_COST = 3;

/** Tells a misspelling (`Becuase`) from a name (`Okafor`) where the capital letter cannot. */
export function resemblesCommonWord(word: string, dictionary: Dictionary): boolean {
  const wordKey = getDictionaryKey(word);
  const typedKey = findUnknownPart(wordKey, dictionary) ?? wordKey;
  const lastLetter = typedKey.slice(-1);
  const maxCost = typedKey.length * MAX_COST_PER_LETTER + MAX_COST_OFFSET;

  function isLikelyIntended({ key, frequency }: DictionaryEntry): boolean {
    const endingCost =
      NAME_ENDINGS.includes(lastLetter) && !key.endsWith(lastLetter) ? NAME_ENDING_COST : 0;
    return (
      frequency >= MIN_COMMON_FREQUENCY &&
      calculateEditCost(typedKey, key) + endingCost - frequency * COST_PER_FREQUENCY <= maxCost
    );
  }

  return (
    dictionary.irregularForms.has(typedKey) ||
    findSimilarEntries(typedKey, dictionary, MAX_EDIT_COUNT).some(isLikelyIntended)
  );
}
