import meanBy from 'lodash/meanBy';
import sortBy from 'lodash/sortBy';

import { calculateQuantile } from './calculateQuantile';
import type { RecognizedLine } from './recognizedLine';

/** A box of text on the page after the page's tilt has been removed. */
export interface TextRow {
  text: string;
  left: number;
  right: number;
  centerY: number;
  height: number;
}

/** The recogniser returns lines in no useful order, and splits a row wherever its words are far apart. */
export function groupIntoRows(lines: RecognizedLine[]): TextRow[] {
  const pageSlope = calculateQuantile(
    lines.map((line) => line.slope ?? 0),
    0.5,
  );
  const fragments = lines
    .map((line) => removeTilt(line, pageSlope))
    .filter(({ text }) => text !== '');

  const rows: TextRow[][] = [];
  for (const fragment of sortBy(fragments, 'centerY')) {
    const lastRow = rows.at(-1);
    if (lastRow?.every((other) => areSideBySide(fragment, other))) lastRow.push(fragment);
    else rows.push([fragment]);
  }
  return rows.map(mergeFragments);
}

function removeTilt(
  { text, left, top, width, height }: RecognizedLine,
  pageSlope: number,
): TextRow {
  const levelLeft = left + top * pageSlope;
  return {
    text: text.trim(),
    left: levelLeft,
    right: levelLeft + width,
    centerY: top - left * pageSlope + height / 2,
    height,
  };
}

function areSideBySide(first: TextRow, second: TextRow): boolean {
  const height = Math.max(first.height, second.height);
  const overlapWidth = Math.min(first.right, second.right) - Math.max(first.left, second.left);
  return Math.abs(first.centerY - second.centerY) < height * 0.6 && overlapWidth < height;
}

function mergeFragments(fragments: TextRow[]): TextRow {
  return {
    text: sortBy(fragments, 'left')
      .map(({ text }) => text)
      .join(' '),
    left: Math.min(...fragments.map(({ left }) => left)),
    right: Math.max(...fragments.map(({ right }) => right)),
    centerY: meanBy(fragments, 'centerY'),
    height: meanBy(fragments, 'height'),
  };
}
