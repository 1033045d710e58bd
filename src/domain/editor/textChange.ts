import { countWords } from '../text/countWords';
import type { TextRange } from '../text/textRange';

/**
 * `previousText` and `text` share their first `prefixLength` and last `suffixLength` characters.
 * The two overlap when the position of the change is ambiguous, as in `are` → `aare`.
 */
export interface TextChange {
  previousText: string;
  text: string;
  prefixLength: number;
  suffixLength: number;
}

export function compareTexts(previousText: string, text: string): TextChange {
  const maxLength = Math.min(previousText.length, text.length);
  const prefixLength = findSharedLength(
    maxLength,
    (length) => previousText.slice(0, length) === text.slice(0, length),
  );
  const suffixLength = findSharedLength(
    maxLength,
    (length) => previousText.slice(-length) === text.slice(-length),
  );
  return { previousText, text, prefixLength, suffixLength };
}

/** A binary search: without a JIT, a few native comparisons beat a loop over every character. */
function findSharedLength(maxLength: number, isShared: (length: number) => boolean): number {
  let lowerBound = 0;
  let upperBound = maxLength;
  while (lowerBound < upperBound) {
    const length = Math.ceil((lowerBound + upperBound) / 2);
    if (isShared(length)) lowerBound = length;
    else upperBound = length - 1;
  }
  return lowerBound;
}

export function replaceRange(
  previousText: string,
  { startIndex, endIndex }: TextRange,
  replacement: string,
): TextChange {
  return {
    previousText,
    text: previousText.slice(0, startIndex) + replacement + previousText.slice(endIndex),
    prefixLength: startIndex,
    suffixLength: previousText.length - endIndex,
  };
}

/** No word contains a space, so only the text between the spaces around the change is counted. */
export function getWordCountDelta({
  previousText,
  text,
  prefixLength,
  suffixLength,
}: TextChange): number {
  const startIndex = text.slice(0, prefixLength).lastIndexOf(' ') + 1;
  const maxSuffixLength = Math.min(previousText.length, text.length) - prefixLength;
  const spaceIndex = text.indexOf(' ', text.length - Math.min(suffixLength, maxSuffixLength));
  const endOffset = spaceIndex === -1 ? undefined : spaceIndex - text.length;
  return (
    countWords(text.slice(startIndex, endOffset)) -
    countWords(previousText.slice(startIndex, endOffset))
  );
}
