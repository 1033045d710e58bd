import { cuss } from 'cuss';
import clamp from 'lodash/clamp';
import { FREQUENCY_RADIX } from '../../src/domain/spelling/dictionary';
import { loadLemmatizer } from '../../src/domain/text/loadLemmatizer';
import { MAX_SCOWL_SIZE } from './readWordSizes';
import { INOFFENSIVE_WORDS, OFFENSIVE_ROOT_PATTERN } from './wordOverrides';

export interface RatedWord {
  word: string;
  frequency: number;
}

const MAX_PHRASE_PART_SIZE = 35;
const MIN_PHRASE_COUNT = 3;
const MIN_COMPOUND_COUNT = 1;

/** An inflection that the glosses seldom use still gains from a common base form. */
const BASE_FORM_WEIGHT = 0.1;
const SIZE_WEIGHT = 0.2;
const LOG_COUNT_WEIGHT = 2.3;

/** Rates every word, and the common phrases and compounds of those words: `a lot`, `well-known`. */
export function rateWords(
  sizesByWord: ReadonlyMap<string, number>,
  countsByTerm: ReadonlyMap<string, number>,
): RatedWord[] {
  const words = Array.from(sizesByWord, ([word, size]) => {
    const baseFormCounts = getBaseForms(word).map((baseForm) => countsByTerm.get(baseForm) ?? 0);
    const count = (countsByTerm.get(word) ?? 0) + BASE_FORM_WEIGHT * Math.max(...baseFormCounts);
    return { word, frequency: isOffensive(word) ? 0 : calculateFrequency(size, count) };
  });

  const phrases = Array.from(countsByTerm).flatMap(([term, count]) => {
    const parts = term.split(/[ -]/);
    const size = Math.max(...parts.map((part) => sizesByWord.get(part) ?? Infinity));
    const isCommonPhrase =
      parts.length > 1 &&
      size <= MAX_PHRASE_PART_SIZE &&
      count >= (term.includes(' ') ? MIN_PHRASE_COUNT : MIN_COMPOUND_COUNT) &&
      ![term, ...parts].some(isOffensive);
    return isCommonPhrase ? { word: term, frequency: calculateFrequency(size, count) } : [];
  });
  return [...words, ...phrases];
}

function calculateFrequency(scowlSize: number, count: number): number {
  const frequency =
    SIZE_WEIGHT * (MAX_SCOWL_SIZE - scowlSize) + LOG_COUNT_WEIGHT * Math.log1p(count);
  return clamp(Math.round(frequency), 1, FREQUENCY_RADIX - 1);
}

function getBaseForms(word: string): string[] {
  const { noun, verb, adjective } = loadLemmatizer();
  return [noun(word), verb(word), adjective(word)];
}

/** `cuss` rates a word 1 when it may be offensive and 2 when it probably is. */
function isOffensive(word: string): boolean {
  const key = word.toLowerCase();
  if (INOFFENSIVE_WORDS.includes(key)) {
    return false;
  }
  return (
    OFFENSIVE_ROOT_PATTERN.test(key) ||
    [key, key.replace(/s$/, ''), ...getBaseForms(key)].some(
      (form) => (cuss[form] ?? 0) > 0 && !INOFFENSIVE_WORDS.includes(form),
    )
  );
}
