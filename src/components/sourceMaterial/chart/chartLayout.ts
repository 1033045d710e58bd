import { scaleBand, scaleLinear, type ScaleBand, type ScaleLinear } from 'd3-scale';
import range from 'lodash/range';

import { listValueLabels, type Chart } from './chartText';

export const LABEL_FONT_SIZE = 11;

/** The mean width of a character of the interface font, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.64;

export interface ChartLayout {
  chart: Chart;
  width: number;
  /** The system's text size multiplier. SVG text does not apply it by itself. */
  fontScale: number;
}

export function estimateMaxTextWidth(texts: string[], fontSize: number): number {
  return Math.max(...texts.map((text) => text.length)) * fontSize * CHARACTER_WIDTH_RATIO;
}

/** The least width in which each of `texts` wraps to about three lines without breaking a word. */
export function estimateWrappedWidth(texts: string[], fontSize: number): number {
  const words = texts.flatMap((text) => text.split(' '));
  return Math.max(estimateMaxTextWidth(words, fontSize), estimateMaxTextWidth(texts, fontSize) / 3);
}

/** The domain starts at 0, and ends at 1 when every value is 0. */
export function createValueScale(
  chart: Chart,
  outputRange: [number, number],
): ScaleLinear<number, number> {
  const maxValue = Math.max(...chart.series.flatMap(({ values }) => values));
  return scaleLinear([0, maxValue || 1], outputRange);
}

/** Maps a series index to its column's position within one category's share of `width`. */
export function createColumnScale({ chart, width }: ChartLayout): ScaleBand<number> {
  return scaleBand(range(chart.series.length), [0, width / chart.categories.length])
    .paddingInner(0.1)
    .paddingOuter(0.2);
}

export function canFitColumns(layout: ChartLayout): boolean {
  const { chart, width, fontScale } = layout;
  const fontSize = LABEL_FONT_SIZE * fontScale;
  return (
    estimateMaxTextWidth(listValueLabels(chart), fontSize) + 4 <=
      createColumnScale(layout).step() &&
    estimateWrappedWidth(chart.categories, fontSize) <= width / chart.categories.length
  );
}
