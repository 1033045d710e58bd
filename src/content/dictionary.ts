import once from 'lodash/once';
import type { Dictionary } from '../domain/spelling/dictionary';

/** The word list is evaluated at the first call, not at start-up. */
export const loadDictionary = once((): Dictionary => {
  const data: Record<keyof Dictionary, string> = require('./dictionary.generated.json');
  return {
    keys: data.keys.split(' '),
    frequencies: data.frequencies,
    properNouns: data.properNouns.split(' '),
  };
});
