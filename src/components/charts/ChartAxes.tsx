import { differenceInMonths } from 'date-fns/differenceInMonths';
import { format } from 'date-fns/format';
import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { G, Line, type TextAnchor } from 'react-native-svg';

import { SvgLabel } from '../sourceMaterial/chart/SvgLabel';
import { useColors } from '../ui/ThemeProvider';
import { formatTick, type LineChartLayout } from './lineChartLayout';

const TICK_GAP = 9;
/** The plot width that three dates need, in multiples of the font size. */
const THREE_DATES_WIDTH = 17;
const MIN_MONTHS_FOR_YEAR_LABELS = 10;

interface ChartAxesProps {
  layout: LineChartLayout;
  timestamps: number[];
}

export function ChartAxes({ layout, timestamps }: ChartAxesProps): ReactElement {
  const colors = useColors();
  const { plot, ticks, fontSize, getX, getY } = layout;
  return (
    <>
      {ticks.map((tick) => (
        <G key={tick}>
          <Line
            x1={plot.left}
            x2={plot.right}
            y1={getY(tick)}
            y2={getY(tick)}
            stroke={colors.border}
          />
          <SvgLabel
            x={plot.left - TICK_GAP}
            y={getY(tick) + fontSize / 3}
            fontSize={fontSize}
            textAnchor="end"
          >
            {formatTick(tick)}
          </SvgLabel>
        </G>
      ))}
      {listDateLabels(timestamps, layout).map(({ text, pointIndex, anchor }) => (
        <SvgLabel
          key={text}
          x={getX(pointIndex)}
          y={plot.bottom + fontSize * 1.7}
          fontSize={fontSize}
          textAnchor={anchor}
        >
          {text}
        </SvgLabel>
      ))}
    </>
  );
}

interface DateLabel {
  text: string;
  pointIndex: number;
  anchor: TextAnchor;
}

/** Labels the last, first and middle points, without repeating a date. */
function listDateLabels(timestamps: number[], { plot, fontSize }: LineChartLayout): DateLabel[] {
  const lastIndex = timestamps.length - 1;
  const monthCount = differenceInMonths(timestamps[lastIndex] ?? 0, timestamps[0] ?? 0);
  const pattern = monthCount >= MIN_MONTHS_FOR_YEAR_LABELS ? 'MMM yyyy' : 'd MMM';
  const createLabel = (pointIndex: number, anchor: TextAnchor): DateLabel => ({
    text: format(timestamps[pointIndex] ?? 0, pattern),
    pointIndex,
    anchor,
  });

  if (timestamps.length < 2) return timestamps.map(() => createLabel(0, 'middle'));
  const labels = [createLabel(lastIndex, 'end'), createLabel(0, 'start')];
  if (plot.right - plot.left >= fontSize * THREE_DATES_WIDTH) {
    labels.push(createLabel(Math.floor(lastIndex / 2), 'middle'));
  }
  return uniqBy(labels, 'text');
}
