import { readGlosses } from './readGlosses';

/** Example sentences resemble essays more than definitions do. */
const EXAMPLE_WEIGHT = 1;
const DEFINITION_WEIGHT = 0.2;

const WORD_AND_NEXT_WORD_PATTERN = /([a-z]+(?:['-][a-z]+)*)(?=( [a-z]+\b(?!['-]))|)/gi;

/** Weighted, case-sensitive counts of the words and two-word phrases in WordNet's glosses. */
export function countGlossTerms(): Map<string, number> {
  const counts = new Map<string, number>();

  function addTerms(text: string, weight: number): void {
    for (const [word, , nextWord] of text.matchAll(WORD_AND_NEXT_WORD_PATTERN)) {
      for (const term of nextWord ? [word, word + nextWord] : [word]) {
        counts.set(term, (counts.get(term) ?? 0) + weight);
      }
    }
  }

  for (const gloss of readGlosses()) {
    const [definition = '', ...examples] = gloss.split('"');
    addTerms(definition, DEFINITION_WEIGHT);
    addTerms(examples.join('"'), EXAMPLE_WEIGHT);
  }
  return counts;
}
