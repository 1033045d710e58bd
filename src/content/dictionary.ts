import once from 'lodash/once';
import type { Dictionary } from '../domain/spelling/dictionary';
import { decodeSortedWords } from '../domain/spelling/frontCoding';

/** What `npm run build:dictionary` writes. */
export interface DictionaryData {
  keys: string;
  frequencies: string;
  properNouns: string;
  irregularForms: [string, string[]][];
}

/** The word list is evaluated at the first call, not at start-up. */
export const loadDictionary = once((): Dictionary => {
  const data: DictionaryData = require('./dictionary.generated.json');
  return {
    keys: decodeSortedWords(data.keys),
    frequencies: data.frequencies,
    properNouns: decodeSortedWords(data.properNouns),
    irregularForms: new Map(data.irregularForms),
  };
});
