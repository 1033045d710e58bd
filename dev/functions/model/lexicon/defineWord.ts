import type { WordLookup } from '../../../../functions/src/model/modelClient';
import { getDictionaryKey } from '../../../../src/domain/spelling/dictionary';
import { getLemma } from '../../../../src/domain/text/getLemma';
import { findSenses, readSynset } from './wordNet';

const MAX_SYNONYMS = 6;

/** Defines the most common sense of `word`, or of its lemma when WordNet lacks that form. */
export function defineWord(word: string): WordLookup {
  const key = getDictionaryKey(word);
  const lemma = findSenses(key).length > 0 ? key : getLemma(key);
  const [sense] = findSenses(lemma);
  if (!sense) return { entry: null };

  const { words, gloss } = readSynset(sense);
  return {
    entry: {
      partOfSpeech: sense.partOfSpeech,
      definition: gloss.replace(/[;:]\s*".*/, '').replace(/`([^']*)'/g, '‘$1’'),
      synonyms: words.filter((synonym) => synonym.toLowerCase() !== lemma).slice(0, MAX_SYNONYMS),
    },
  };
}
