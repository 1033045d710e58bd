import { loadLemmatizer } from '../../src/domain/text/loadLemmatizer';

/**
 * Maps each wrongly regularised form to the words that were meant, in the order of `words`:
 * `teached` to `taught`, `childs` to `children`, `studyed` to `studied`.
 */
export function findIrregularForms(words: readonly string[]): Map<string, string[]> {
  const wordsByRegularizedForm = new Map<string, string[]>();
  for (const word of words) {
    for (const form of getRegularizedForms(word)) {
      wordsByRegularizedForm.set(form, [...(wordsByRegularizedForm.get(form) ?? []), word]);
    }
  }
  return wordsByRegularizedForm;
}

function getRegularizedForms(word: string): string[] {
  const { noun, verb } = loadLemmatizer();
  const isPastForm = verb(word) !== word && !/(s|ing)$/.test(word);
  const isPlural = noun(word) !== word;
  return [
    ...(isPastForm ? [verb(word).replace(/e?$/, 'ed')] : []),
    ...(isPlural ? [`${noun(word)}s`] : []),
  ];
}
