import { splitSentences } from './text/splitSentences';
import type { TextRange } from './text/textRange';

/** Bounds each side of the mark, so a run-on sentence still fits on a card. */
const MAX_CONTEXT_WORDS = 30;

/** A sentence in three parts. */
export interface Excerpt {
  before: string;
  marked: string;
  after: string;
}

/** The sentence around `range`, on one line. An ellipsis shows where a long one is shortened. */
export function createExcerpt(text: string, { startIndex, endIndex }: TextRange): Excerpt {
  const sentences = splitSentences(text).filter(
    (sentence) => sentence.startIndex < endIndex && startIndex < sentence.endIndex,
  );
  const wordsBefore = text.slice(sentences[0]?.startIndex ?? startIndex, startIndex).split(/\s+/);
  const wordsAfter = text.slice(endIndex, sentences.at(-1)?.endIndex ?? endIndex).split(/\s+/);
  return {
    before: getEllipsis(wordsBefore) + wordsBefore.slice(-MAX_CONTEXT_WORDS).join(' '),
    marked: text.slice(startIndex, endIndex).replace(/\s+/g, ' '),
    after: wordsAfter.slice(0, MAX_CONTEXT_WORDS).join(' ') + getEllipsis(wordsAfter),
  };
}

function getEllipsis(words: string[]): string {
  return words.length > MAX_CONTEXT_WORDS ? '…' : '';
}
