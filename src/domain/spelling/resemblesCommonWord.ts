import { calculateEditCost } from './calculateEditCost';
import { findUnknownPart, getDictionaryKey, type Dictionary } from './dictionary';
import { findSimilarEntries } from './findSimilarEntries';

const MAX_EDIT_COUNT = 2;
const MIN_COMMON_FREQUENCY = 8;

/** Short names are often one edit from a word (`Minh`, `mind`), so the limit grows with length. */
const MAX_COST_PER_LETTER = 0.75;

/** Tells a misspelling (`becuase`) from a name (`okafor`) where a capital letter cannot. */
export function resemblesCommonWord(word: string, dictionary: Dictionary): boolean {
  const wordKey = getDictionaryKey(word);
  const typedKey = findUnknownPart(wordKey, dictionary) ?? wordKey;
  const maxCost = typedKey.length * MAX_COST_PER_LETTER;
  return (
    dictionary.irregularForms.has(typedKey) ||
    findSimilarEntries(typedKey, dictionary, MAX_EDIT_COUNT).some(
      ({ key, frequency }) =>
        frequency >= MIN_COMMON_FREQUENCY && calculateEditCost(typedKey, key) <= maxCost,
    )
  );
}
