import { isSentenceBoundary } from './isSentenceBoundary';
import type { TextRange } from './textRange';
import { tokenizeWords, type WordToken } from './tokenizeWords';

export interface Sentence extends TextRange {
  words: WordToken[];
}

/** The start of a separator that belongs to the sentence before it, such as `."` or ` !`. */
const CLOSING_PUNCTUATION_PATTERN = /^(?:.*[.!?…。！？])?[,:;"'”’)\]]*/;

/** Each range includes the sentence's punctuation and excludes the whitespace around it. */
export function splitSentences(text: string): Sentence[] {
  const words = tokenizeWords(text);
  const sentences: Sentence[] = [];
  let firstWordIndex = 0;

  words.forEach((word, wordIndex) => {
    const nextWord = words[wordIndex + 1];
    const separator = text.slice(word.endIndex, nextWord?.startIndex);
    if (nextWord && !isSentenceBoundary(word, separator, nextWord)) {
      return;
    }
    const closingPunctuation = CLOSING_PUNCTUATION_PATTERN.exec(separator)?.[0] ?? '';
    const endIndex = word.endIndex + closingPunctuation.length;
    const sentenceText = text.slice(sentences.at(-1)?.endIndex ?? 0, endIndex).trimStart();
    sentences.push({
      startIndex: endIndex - sentenceText.length,
      endIndex,
      words: words.slice(firstWordIndex, wordIndex + 1),
    });
    firstWordIndex = wordIndex + 1;
  });
  return sentences;
}
