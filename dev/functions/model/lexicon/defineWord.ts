import type { WordLookup } from '../../../../functions/src/model/modelClient';
import { getDictionaryKey } from '../../../../src/domain/spelling/dictionary';
import { getLemma } from '../../../../src/domain/text/getLemma';
import { getFrequencyRank } from './getFrequencyRank';
import { findSenses, readSynset, type Sense } from './wordNet';

const MAX_SYNONYMS = 6;

/** Rarer synonyms, such as "charabanc" for "bus", are of no use to a learner. */
const MAX_SYNONYM_RANK = 25_000;
const MAX_TWO_SENSE_LENGTH = 200;

/** Defines `word`, or its lemma when WordNet lacks that form, with the most common sense first. */
export function defineWord(word: string): WordLookup {
  const key = getDictionaryKey(word);
  const lemma = findSenses(key).length > 0 ? key : getLemma(key);
  const [mainSense, ...otherSenses] = findSenses(lemma);
  if (!mainSense) return { entry: null };

  const synonyms = readSynset(mainSense).words.filter(
    (synonym) => synonym !== lemma && getFrequencyRank(synonym) <= MAX_SYNONYM_RANK,
  );
  return {
    entry: {
      partOfSpeech: mainSense.partOfSpeech,
      definition: writeDefinition(mainSense, otherSenses),
      synonyms: synonyms.slice(0, MAX_SYNONYMS),
    },
  };
}

/** Adds a second sense when it is at least half as common as the first and both are short. */
function writeDefinition(mainSense: Sense, otherSenses: Sense[]): string {
  const definition = readDefinition(mainSense);
  const secondSense = otherSenses.find(
    ({ partOfSpeech, tagCount }) =>
      partOfSpeech === mainSense.partOfSpeech && tagCount >= mainSense.tagCount / 2,
  );
  if (!secondSense) return definition;
  const combinedDefinition = `${definition}. Also: ${readDefinition(secondSense)}`;
  return combinedDefinition.length <= MAX_TWO_SENSE_LENGTH ? combinedDefinition : definition;
}

function readDefinition(sense: Sense): string {
  return readSynset(sense)
    .gloss.replace(/[;:]\s*".*/, '')
    .replace(/`([^']*)'/g, '‘$1’');
}
