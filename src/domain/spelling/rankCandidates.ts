import { calculateEditCost } from './calculateEditCost';
import { findProperNoun, type Dictionary, type DictionaryEntry } from './dictionary';
import { findCandidates } from './findCandidates';

/** These are in the units of `calculateEditCost`. */
const FREQUENCY_WEIGHT = 0.28;
const FIRST_LETTER_COST = 2;
const FINAL_S_COST = 0.7;
const PROPER_NOUN_COST = 2;

/** A candidate that costs this much more than the best one would only distract. */
const MAX_COST_MARGIN = 7;

/** Returns the keys that `typedKey` may stand for, likeliest first. It can contain duplicates. */
export function rankCandidates(
  typedKey: string,
  hasCapital: boolean,
  dictionary: Dictionary,
): string[] {
  function calculateCost({ key, frequency }: DictionaryEntry): number {
    return (
      calculateEditCost(typedKey, key) -
      frequency * FREQUENCY_WEIGHT +
      (key[0] === typedKey[0] ? 0 : FIRST_LETTER_COST) +
      (key.endsWith('s') === typedKey.endsWith('s') ? 0 : FINAL_S_COST) +
      (!hasCapital && findProperNoun(key, dictionary) ? PROPER_NOUN_COST : 0)
    );
  }

  const candidates = findCandidates(typedKey, dictionary)
    .map((entry) => ({ key: entry.key, cost: calculateCost(entry) }))
    .sort((first, second) => first.cost - second.cost);
  const maxCost = (candidates[0]?.cost ?? 0) + MAX_COST_MARGIN;
  return [
    ...(dictionary.irregularForms.get(typedKey) ?? []),
    ...candidates.filter(({ cost }) => cost <= maxCost).map(({ key }) => key),
  ];
}
