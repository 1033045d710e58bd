import nspell from 'nspell';
import { loadDictionary } from '../../src/content/dictionary';
import { suggestSpellings } from '../../src/domain/spelling/suggestSpellings';
import { readHunspellDictionaries } from '../dictionary/hunspellDictionaries';
import { measureCall } from './timing';

export interface Checker {
  name: string;
  loadMs: number;
  suggest: (word: string) => string[];
}

/** `loadMs` is only meaningful for the first load in a process, because the result is cached. */
export function loadGreenpenChecker(): Checker {
  const { result: dictionary, elapsedMs } = measureCall(loadDictionary);
  return {
    name: 'Greenpen',
    loadMs: elapsedMs,
    suggest: (word) => suggestSpellings(word, dictionary),
  };
}

/** Loads the American and British dictionaries. `loadMs` excludes reading their files. */
export async function loadNspellChecker(): Promise<Checker> {
  const [american, british] = await readHunspellDictionaries();
  // nspell 2.1 accepts every word once a second dictionary is added, so the two are joined.
  const stems = `${american.dic}\n${british.dic}`;
  const { result: checker, elapsedMs } = measureCall(() => nspell(american.aff, stems));
  return { name: 'nspell', loadMs: elapsedMs, suggest: (word) => checker.suggest(word) };
}
