import { APOSTROPHES, HYPHENS, INVISIBLE_CHARACTERS } from './wordPattern';

const PLAIN_WORD_PATTERN = /^[\w'-]*$/;
const APOSTROPHE_PATTERN = new RegExp(`[${APOSTROPHES}]`, 'g');
const HYPHEN_PATTERN = new RegExp(`[${HYPHENS}]`, 'g');
const INVISIBLE_PATTERN = new RegExp(`[${INVISIBLE_CHARACTERS}]`, 'g');

/** Lower case, with composed accents, expanded ligatures and ASCII apostrophes and hyphens. */
export function normalizeWord(word: string): string {
  if (PLAIN_WORD_PATTERN.test(word)) {
    return word.toLowerCase();
  }
  return word
    .replace(APOSTROPHE_PATTERN, "'")
    .replace(HYPHEN_PATTERN, '-')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFKC')
    .toLowerCase();
}

export function removePossessive(normalizedWord: string): string {
  return normalizedWord.endsWith("'s") ? normalizedWord.slice(0, -2) : normalizedWord;
}
