import { splitWordList } from '../text/splitWordList';

/** Negative log-likelihoods fitted on TOEFL-Spell (see docs/spelling.md): usual mistakes cost least. */
const OMISSION_COSTS = {
  doubled: 1.9,
  punctuation: 1,
  space: 2.5,
  e: 1.7,
  h: 1.7,
  vowel: 2.3,
  other: 2.7,
};
const INSERTION_COSTS = {
  doubled: 1.5,
  punctuation: 3,
  space: 3,
  e: 1.7,
  h: 3.5,
  vowel: 4.3,
  other: 4.4,
};
const SUBSTITUTION_COSTS = { similarVowel: 1.9, similarSound: 3.5, adjacentKey: 4.3, other: 6.1 };
const TRANSPOSITION_COST = 2.7;

/** The edit cost that one step of dictionary frequency makes up for. */
export const COST_PER_FREQUENCY = 0.28;

const VOWELS = 'aeiouy';
const SIMILAR_VOWELS = splitWordList('ae ei iy');
const SIMILAR_CONSONANTS = splitWordList('ckq csxz cst cg gj dt bp bv fv vw uw mn lr');
const ADJACENT_KEYS = ['qwertyuiop', 'asdfghjkl', 'zxcvbnm'].flatMap((keys) =>
  [...keys].map((key, index) => key + keys.charAt(index + 1)),
);

/** A pair that is in several groups takes the cost of the last one. */
const COSTS_BY_LETTER_PAIR = new Map([
  ...listLetterPairs(ADJACENT_KEYS, SUBSTITUTION_COSTS.adjacentKey),
  ...listLetterPairs([VOWELS, ...SIMILAR_CONSONANTS], SUBSTITUTION_COSTS.similarSound),
  ...listLetterPairs(SIMILAR_VOWELS, SUBSTITUTION_COSTS.similarVowel),
]);

/** Weighted Damerau–Levenshtein distance: how unlikely `typed` is as a misspelling of `intended`. */
export function calculateEditCost(typed: string, intended: string): number {
  const insertionCosts = getLetterCosts(typed, INSERTION_COSTS);
  const omissionCosts = getLetterCosts(intended, OMISSION_COSTS);

  // rows[row][column] is the cost of typed.slice(0, row) for intended.slice(0, column).
  const rows: number[][] = [];
  const getCost = (row: number, column: number): number => rows[row]?.[column] ?? Infinity;

  for (let row = 0; row <= typed.length; row++) {
    const costs = row === 0 ? [0] : [];
    rows.push(costs);
    for (let column = costs.length; column <= intended.length; column++) {
      const typedLetter = typed.charAt(row - 1);
      const intendedLetter = intended.charAt(column - 1);
      const isTransposition =
        typedLetter === intended.charAt(column - 2) && intendedLetter === typed.charAt(row - 2);
      costs.push(
        Math.min(
          getCost(row - 1, column) + (insertionCosts[row - 1] ?? 0),
          getCost(row, column - 1) + (omissionCosts[column - 1] ?? 0),
          getCost(row - 1, column - 1) + getSubstitutionCost(typedLetter, intendedLetter),
          isTransposition ? getCost(row - 2, column - 2) + TRANSPOSITION_COST : Infinity,
        ),
      );
    }
  }
  return getCost(typed.length, intended.length);
}

function getLetterCosts(word: string, costs: typeof OMISSION_COSTS): number[] {
  return word.split('').map((letter, index) => {
    if (letter === word.charAt(index - 1)) return costs.doubled;
    if (letter === "'" || letter === '-') return costs.punctuation;
    if (letter === ' ') return costs.space;
    if (letter === 'e' || letter === 'h') return costs[letter];
    return VOWELS.includes(letter) ? costs.vowel : costs.other;
  });
}

function getSubstitutionCost(first: string, second: string): number {
  return first === second
    ? 0
    : (COSTS_BY_LETTER_PAIR.get(first + second) ?? SUBSTITUTION_COSTS.other);
}

function listLetterPairs(groups: string[], cost: number): [string, number][] {
  return groups.flatMap((group) =>
    [...group].flatMap((first) =>
      [...group].map((second): [string, number] => [first + second, cost]),
    ),
  );
}
