import { findProperNoun, isKnownWord, type Dictionary } from '../spelling/dictionary';
import { getLemma } from '../text/getLemma';
import { isStopWord } from '../text/isStopWord';
import { tokenizeWords } from '../text/tokenizeWords';

/** Counts content words by lemma. Stop-words, misspellings, numbers and names are left out. */
export function countLemmas(text: string, dictionary: Dictionary): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { normalized } of tokenizeWords(text)) {
    if (
      isKnownWord(normalized, dictionary) &&
      !isStopWord(normalized) &&
      !findProperNoun(normalized, dictionary)
    ) {
      const lemma = getLemma(normalized);
      counts.set(lemma, (counts.get(lemma) ?? 0) + 1);
    }
  }
  return counts;
}
