import { createExcerpt, type Excerpt } from '../createExcerpt';
import { getDictionaryKey } from '../spelling/dictionary';
import { getLemma } from '../text/getLemma';
import { removePossessive } from '../text/normalizeWord';
import { tokenizeWords } from '../text/tokenizeWords';

/** The first sentence of `body` that has any form of `lemma`, with that word marked. */
export function findUsage(body: string, lemma: string): Excerpt | undefined {
  const words = tokenizeWords(body);
  const word = words.find(({ normalized }, wordIndex) => {
    const key = getDictionaryKey(removePossessive(normalized));
    return key === lemma || getLemma(key, words[wordIndex - 1]?.normalized) === lemma;
  });
  return word && createExcerpt(body, word);
}
