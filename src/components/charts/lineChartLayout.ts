import { scaleLinear } from 'd3-scale';

const TICK_COUNT = 3;
const PLOT_HEIGHT = 112;
/** Room for the ring around the last point. */
const EDGE_PADDING = 8;
/** The width of a digit, as a fraction of the font size. */
const DIGIT_WIDTH = 0.64;

export interface LineChartLayout {
  fontSize: number;
  height: number;
  plot: { left: number; right: number; top: number; bottom: number };
  ticks: number[];
  getX: (pointIndex: number) => number;
  getY: (value: number) => number;
}

interface LayoutOptions {
  pointCount: number;
  valueRange: [min: number, max: number];
  width: number;
  fontSize: number;
}

/** Points are evenly spaced, and a single point is centred. */
export function calculateLayout({
  pointCount,
  valueRange,
  width,
  fontSize,
}: LayoutOptions): LineChartLayout {
  const top = Math.max(EDGE_PADDING, fontSize / 2);
  const bottom = top + PLOT_HEIGHT;
  const getY = scaleLinear(valueRange, [bottom, top]).nice(TICK_COUNT);
  const ticks = getY.ticks(TICK_COUNT).filter(Number.isInteger);
  const tickLength = Math.max(...ticks.map((tick) => formatTick(tick).length));
  const left = tickLength * fontSize * DIGIT_WIDTH + EDGE_PADDING + 2;
  const right = width - EDGE_PADDING;
  return {
    fontSize,
    height: bottom + fontSize * 2,
    plot: { left, right, top, bottom },
    ticks,
    getX: scaleLinear([0, pointCount - 1], [left, right]),
    getY,
  };
}

export function formatTick(tick: number): string {
  return tick.toLocaleString('en-GB');
}
