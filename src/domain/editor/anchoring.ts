import type { TextRange } from '../text/textRange';
import type { TextChange } from './textChange';

const CONTEXT_LENGTH = 15;
const TWO_WORD_CHARACTERS_PATTERN = /^[\p{L}\p{N}\p{M}]{2}$/u;

/** Moves a range so that it covers the same text after `change`. Undefined if that text changed. */
export function shiftRange<Range extends TextRange>(
  range: Range,
  change: TextChange,
): Range | undefined {
  const offset = findOffset(range, change);
  if (offset === undefined) return undefined;
  return { ...range, startIndex: range.startIndex + offset, endIndex: range.endIndex + offset };
}

function findOffset(range: TextRange, change: TextChange): number | undefined {
  const { previousText, text, prefixLength, suffixLength } = change;
  if (range.endIndex <= prefixLength) return 0;
  if (range.startIndex >= previousText.length - suffixLength)
    return text.length - previousText.length;
  return findOffsetByContext(range, change);
}

/** Finds the range in the inserted text, as when an edited copy is pasted over the essay. */
function findOffsetByContext(range: TextRange, change: TextChange): number | undefined {
  const { previousText, text, prefixLength, suffixLength } = change;
  const contextIndex = Math.max(0, range.startIndex - CONTEXT_LENGTH);
  const context = previousText.slice(contextIndex, range.endIndex + CONTEXT_LENGTH);
  const matchIndex = text.slice(prefixLength, text.length - suffixLength).indexOf(context);
  return matchIndex === -1 ? undefined : prefixLength + matchIndex - contextIndex;
}

/** Resizes a range to include a change inside it or at its edge. Undefined for any other change. */
export function resizeRange<Range extends TextRange>(
  range: Range,
  change: TextChange,
): Range | undefined {
  const { previousText, text, prefixLength, suffixLength } = change;
  const endIndex = range.endIndex + text.length - previousText.length;
  const containsChange =
    range.startIndex <= Math.min(prefixLength, endIndex) &&
    range.endIndex >= previousText.length - suffixLength;
  return containsChange ? { ...range, endIndex } : undefined;
}

/** True for `go` once the learner has extended it to `goes`. */
export function splitsWord({ startIndex, endIndex }: TextRange, text: string): boolean {
  return [startIndex, endIndex].some((index) =>
    TWO_WORD_CHARACTERS_PATTERN.test(text.substring(index - 1, index + 1)),
  );
}
