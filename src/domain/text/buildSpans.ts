import type { TextRange } from './textRange';

export interface Span<Mark extends TextRange> {
  text: string;
  startIndex: number;
  mark?: Mark;
}

/**
 * Splits `text` into non-empty spans that concatenate to it. Where marks overlap the shorter one
 * wins, so a long mark can produce several spans. Of two equally long marks the first wins.
 */
export function buildSpans<Mark extends TextRange>(
  text: string,
  marks: readonly Mark[],
): Span<Mark>[] {
  const marksByStartIndex = new Map<number, Mark[]>();
  for (const mark of marks) {
    const startIndex = Math.max(mark.startIndex, 0);
    marksByStartIndex.set(startIndex, [...(marksByStartIndex.get(startIndex) ?? []), mark]);
  }

  const spanStarts: Omit<Span<Mark>, 'text'>[] = [];
  let openMarks: Mark[] = [];
  for (const startIndex of getBoundaryIndexes(text, marks)) {
    openMarks = openMarks
      .concat(marksByStartIndex.get(startIndex) ?? [])
      .filter((mark) => mark.endIndex > startIndex)
      .sort((first, second) => getLength(first) - getLength(second));
    const mark = openMarks[0];
    if (startIndex === 0 || mark !== spanStarts.at(-1)?.mark) {
      spanStarts.push(mark ? { startIndex, mark } : { startIndex });
    }
  }
  return spanStarts.map((span, spanIndex) => ({
    ...span,
    text: text.slice(span.startIndex, spanStarts[spanIndex + 1]?.startIndex),
  }));
}

function getBoundaryIndexes(text: string, marks: readonly TextRange[]): number[] {
  const indexes = new Set([0, ...marks.flatMap((mark) => [mark.startIndex, mark.endIndex])]);
  return [...indexes]
    .filter((index) => index >= 0 && index < text.length)
    .sort((first, second) => first - second);
}

function getLength(range: TextRange): number {
  return range.endIndex - range.startIndex;
}
