import once from 'lodash/once';
import type { Dictionary } from '../domain/spelling/dictionary';

/** What `npm run build:dictionary` writes. Lists are comma-separated to keep the bundle small. */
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
    keys: data.keys.split(','),
    frequencies: data.frequencies,
    properNouns: data.properNouns.split(','),
    irregularForms: new Map(data.irregularForms),
  };
});
