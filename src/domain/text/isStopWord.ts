import once from 'lodash/once';

/** Function words that the English list of `stopword` lacks. */
const EXTRA_STOP_WORDS = `above across again against along although among anybody anyone anything
  around behind below beside beyond cannot does doing done down during either else etc even ever
  every everybody everyone everything few having hers herself its itself just less may mine myself
  neither no nobody none nor not nothing off once onto others ought ours ourselves own per shall she
  so somebody someone something theirs themselves though throughout toward towards unless until upon
  us whatever when whenever whereas wherever whether whoever whom whose why will within without yes
  yet yours yourself yourselves`;

const loadStopWords = once((): ReadonlySet<string> => {
  // The package has one entry point for all its languages, so it is evaluated on first use.
  const { eng }: typeof import('stopword') = require('stopword');
  return new Set([...eng, ...EXTRA_STOP_WORDS.split(/\s+/)]);
});

export function isStopWord(normalizedWord: string): boolean {
  return loadStopWords().has(normalizedWord);
}
