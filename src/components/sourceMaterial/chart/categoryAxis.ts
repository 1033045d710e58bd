import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { estimateMaxTextWidth } from './chartLayout';

const LABEL_GAP = 4;
const MIN_INSET = 8;
const MAX_ROW_COUNT = 2;

interface AxisBounds {
  left: number;
  right: number;
  fontSize: number;
}

interface CategoryAxis {
  labels: string[];
  /** Maps a category index to x. */
  xScale: ScaleLinear<number, number>;
  /** Labels that would overlap in one row alternate between rows. */
  rowCount: number;
}

/** Categories that do not fit in MAX_ROW_COUNT rows are labelled with their numbers. */
export function createCategoryAxis(categories: string[], bounds: AxisBounds): CategoryAxis {
  const axis = positionLabels(categories, bounds);
  if (axis.rowCount <= MAX_ROW_COUNT) return axis;
  const numbers = categories.map((_, index) => String(index + 1));
  return positionLabels(numbers, bounds);
}

function positionLabels(labels: string[], { left, right, fontSize }: AxisBounds): CategoryAxis {
  const labelWidth = estimateMaxTextWidth(labels, fontSize);
  const firstX = Math.max(left + MIN_INSET, labelWidth / 2);
  const lastX = right - Math.max(MIN_INSET, labelWidth / 2);
  const step = Math.max(1, (lastX - firstX) / (labels.length - 1));
  return {
    labels,
    xScale: scaleLinear([0, labels.length - 1], [firstX, lastX]),
    rowCount: Math.ceil((labelWidth + LABEL_GAP) / step),
  };
}
