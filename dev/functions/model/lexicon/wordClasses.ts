import sumBy from 'lodash/sumBy';

import { getLemma } from '../../../../src/domain/text/getLemma';
import { findSenses, type PartOfSpeech } from './wordNet';

const MIN_USAGE_SHARE = 0.8;

/** True when nearly every tagged use of `lemma` has that part of speech: "learn", but not "work". */
export function hasDominantPartOfSpeech(partOfSpeech: PartOfSpeech, lemma: string): boolean {
  const senses = findSenses(lemma.toLowerCase());
  const matchingSenses = senses.filter((sense) => sense.partOfSpeech === partOfSpeech);
  return sumBy(matchingSenses, 'tagCount') > MIN_USAGE_SHARE * sumBy(senses, 'tagCount');
}

/** Returns the lemma of an inflected word of that part of speech, and undefined for any other word. */
export function findBaseForm(partOfSpeech: PartOfSpeech, word: string): string | undefined {
  const lemma = getLemma(word.toLowerCase());
  return lemma !== word.toLowerCase() && hasDominantPartOfSpeech(partOfSpeech, lemma)
    ? lemma
    : undefined;
}

export function isPluralNoun(word: string): boolean {
  return (
    /^(people|children|men|women)$/i.test(word) ||
    (word.endsWith('s') && findBaseForm('noun', word) !== undefined)
  );
}
