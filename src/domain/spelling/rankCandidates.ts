import { calculateEditCost, COST_PER_FREQUENCY } from './calculateEditCost';
import { findProperNoun, type Dictionary } from './dictionary';
import { findCandidates } from './findCandidates';

/** These are in the units of `calculateEditCost`. */
const SAME_LETTERS_COST = -2;
const FIRST_LETTER_COST = 2;
const FINAL_S_COST = 0.7;
const PROPER_NOUN_COST = 2;

/** A candidate that costs this much more than the best one would only distract. */
const MAX_COST_MARGIN = 6;

/** Returns the keys that `typedKey` may stand for, likeliest first. It can contain duplicates. */
export function rankCandidates(
  typedKey: string,
  hasCapital: boolean,
  dictionary: Dictionary,
): string[] {
  function calculateMistakeCost(key: string): number {
    // Only an apostrophe or a capital is missing: `dont`, `english`.
    if (key === typedKey || key.replace("'", '') === typedKey) {
      return SAME_LETTERS_COST;
    }
    return (
      calculateEditCost(typedKey, key) +
      (key[0] === typedKey[0] ? 0 : FIRST_LETTER_COST) +
      (key.endsWith('s') === typedKey.endsWith('s') ? 0 : FINAL_S_COST) +
      (!hasCapital && findProperNoun(key, dictionary) ? PROPER_NOUN_COST : 0)
    );
  }

  const candidates = findCandidates(typedKey, dictionary)
    .map(({ key, frequency }) => ({
      key,
      cost: calculateMistakeCost(key) - frequency * COST_PER_FREQUENCY,
    }))
    .sort((first, second) => first.cost - second.cost);
  const maxCost = (candidates[0]?.cost ?? 0) + MAX_COST_MARGIN;
  const keys = candidates
    .filter(({ cost }) => cost <= maxCost)
    .map(({ key }) => key)
    .filter((key, rank) => rank === 0 || !isInexactPhrase(key, typedKey));
  return [...(dictionary.irregularForms.get(typedKey) ?? []), ...keys];
}

/** Such a phrase helps as the best match (`ofcurse`), and is noise below it (`childs`, `child is`). */
function isInexactPhrase(key: string, typedKey: string): boolean {
  return key.includes(' ') && key.replace(' ', '') !== typedKey;
}
