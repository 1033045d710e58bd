import type { Dictionary } from '../spelling/dictionary';
import { calculateQuantile } from './calculateQuantile';
import { groupIntoRows, type TextRow } from './groupIntoRows';
import { joinWrappedLines } from './joinWrappedLines';
import type { RecognizedLine } from './recognizedLine';

const SENTENCE_END_PATTERN = /[.!?:]["'’”)]?$/;
const LOWER_CASE_START_PATTERN = /^\p{Ll}/u;

/** In multiples of the page's usual distance between rows. */
const MIN_PARAGRAPH_SPACING = 1.4;
/** As fractions of the page's text width. */
const MAX_LAST_ROW_WIDTH = 0.72;
const MAX_HEADING_WIDTH = 0.5;

interface PageLayout {
  left: number;
  width: number;
  rowSpacing: number;
}

/** Puts one page's lines in reading order, with a blank line between paragraphs. */
export function buildPageText(lines: RecognizedLine[], dictionary: Dictionary): string {
  const rows = groupIntoRows(lines);
  const layout = measureLayout(rows);
  return rows.reduce((text, row, index) => {
    const previousRow = rows[index - 1];
    if (!previousRow) return row.text;
    return startsParagraph(row, previousRow, layout)
      ? `${text}\n\n${row.text}`
      : joinWrappedLines(text, row.text, dictionary);
  }, '');
}

/** A sentence that runs on to the next page stays in its paragraph. */
export function joinPageTexts(pageTexts: string[], dictionary: Dictionary): string {
  const [firstText = '', ...laterTexts] = pageTexts.map((text) => text.trim()).filter(Boolean);
  return laterTexts.reduce(
    (text, pageText) =>
      SENTENCE_END_PATTERN.test(text)
        ? `${text}\n\n${pageText}`
        : joinWrappedLines(text, pageText, dictionary),
    firstText,
  );
}

function measureLayout(rows: TextRow[]): PageLayout {
  const left = Math.min(...rows.map((row) => row.left));
  const right = Math.max(...rows.map((row) => row.right));
  const spacings = rows.slice(1).map((row, index) => row.centerY - (rows[index]?.centerY ?? 0));
  // Below the median, because on a page of short paragraphs half the spacings are paragraph gaps.
  return { left, width: right - left, rowSpacing: calculateQuantile(spacings, 0.35) };
}

function startsParagraph(row: TextRow, previousRow: TextRow, layout: PageLayout): boolean {
  const followsSentence = SENTENCE_END_PATTERN.test(previousRow.text);
  if (!followsSentence && LOWER_CASE_START_PATTERN.test(row.text)) return false;

  const followsGap = row.centerY - previousRow.centerY > layout.rowSpacing * MIN_PARAGRAPH_SPACING;
  const isIndented = row.left - previousRow.left > row.height;
  const previousWidth = (previousRow.right - previousRow.left) / layout.width;
  const followsShortRow =
    previousWidth < (followsSentence ? MAX_LAST_ROW_WIDTH : MAX_HEADING_WIDTH);
  return followsGap || isIndented || followsShortRow;
}
