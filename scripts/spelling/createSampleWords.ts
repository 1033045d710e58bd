import upperFirst from 'lodash/upperFirst';
import { readGlosses } from '../dictionary/readGlosses';

const WORDS_PER_TYPO = 20;
const MIN_TYPO_WORD_LENGTH = 5;

/** WordNet's example sentences with regular typos. Unlike a repeated essay, its vocabulary grows. */
export function createSampleWords(wordCount: number): string[] {
  return readGlosses()
    .flatMap((gloss) => gloss.match(/(?<= ")[^"]+/g) ?? [])
    .slice(0, wordCount)
    .flatMap((example) => `${upperFirst(example)}.`.split(' '))
    .slice(0, wordCount)
    .map((word, wordIndex) =>
      wordIndex % WORDS_PER_TYPO === 0 && word.length >= MIN_TYPO_WORD_LENGTH
        ? word.slice(0, 2) + word.slice(3)
        : word,
    );
}
