import partition from 'lodash/partition';

import { getDictionaryKey } from '../spelling/dictionary';
import { getLemma } from '../text/getLemma';
import { normalizeWord } from '../text/normalizeWord';
import { isInBank, type VocabularyEntry } from './totals';

/** Words that start with `query` come before words that contain it. `studies` finds `study`. */
export function searchBank(entries: VocabularyEntry[], query: string): VocabularyEntry[] {
  const key = getDictionaryKey(normalizeWord(query).trim());
  const bank = entries.filter(isInBank);
  const matches = bank.filter(({ word }) => word.includes(key));
  if (matches.length > 0 || key === '') {
    return partition(matches, ({ word }) => word.startsWith(key)).flat();
  }
  const lemma = getLemma(key);
  return bank.filter(({ word }) => word === lemma);
}
