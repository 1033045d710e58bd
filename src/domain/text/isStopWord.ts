import once from 'lodash/once';
import { splitWordList } from './splitWordList';

/** Function words and numerals that the English list of `stopword` lacks. */
const EXTRA_STOP_WORDS = `above across again against along although among anybody anyone anything
  around behind below beside beyond cannot does doing done down during either else etc even ever
  every everybody everyone everything few having hers herself its itself just less may mine myself
  neither no nobody none nor not nothing off once onto others ought ours ourselves own per shall she
  so somebody someone something theirs themselves though throughout toward towards unless until upon
  us whatever when whenever whereas wherever whether whoever whom whose why will within without yes
  yet yours yourself yourselves
  zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
  sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy eighty ninety hundred
  thousand million billion`;

const loadStopWords = once((): ReadonlySet<string> => {
  // The package has one entry point for all its languages, so it is evaluated on first use.
  const { eng }: typeof import('stopword') = require('stopword');
  return new Set([...eng, ...splitWordList(EXTRA_STOP_WORDS)]);
});

export function isStopWord(normalizedWord: string): boolean {
  return loadStopWords().has(normalizedWord);
}
