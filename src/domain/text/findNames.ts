import { removePossessive } from './normalizeWord';
import type { Sentence } from './splitSentences';
import { isCapitalized } from './wordCase';

/** Returns the normalised words that have a capital somewhere other than a sentence's start. */
export function findNames(sentences: readonly Sentence[]): Set<string> {
  return new Set(
    sentences
      .filter((sentence) => !isInBlockCapitals(sentence))
      .flatMap(({ words }) => words.slice(1))
      .filter((word) => isCapitalized(word.text))
      .map((word) => removePossessive(word.normalized)),
  );
}

function isInBlockCapitals({ words }: Sentence): boolean {
  return words.every(({ text }) => text === text.toUpperCase());
}
