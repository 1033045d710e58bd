import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';

import { Text } from '../../ui/Text';
import { useColors } from '../../ui/ThemeProvider';
import { createCategoryAxis } from './categoryAxis';
import {
  createValueScale,
  estimateMaxTextWidth,
  LABEL_FONT_SIZE,
  type ChartLayout,
} from './chartLayout';
import { formatChartValue, type Chart } from './chartText';
import { Legend, Marker } from './Legend';
import { SvgLabel } from './SvgLabel';
import { usePalette } from './usePalette';

const PLOT_HEIGHT = 190;
const TICK_COUNT = 5;
const AXIS_GAP = 6;
const MAX_TICK_LABEL_LENGTH = 13;

export function LineGraph({ chart, width, fontScale }: ChartLayout): ReactElement {
  const colors = useColors();
  const palette = usePalette();
  const { categories, series } = chart;
  const fontSize = LABEL_FONT_SIZE * fontScale;

  const yScale = createValueScale(chart, [PLOT_HEIGHT, fontSize]).nice(TICK_COUNT);
  const ticks = yScale.ticks(TICK_COUNT);
  const tickLabels = ticks.map((tick) => formatTick(chart, tick));
  const plotLeft = estimateMaxTextWidth(tickLabels, fontSize) + 1.5 * AXIS_GAP;

  const { labels, xScale, rowCount } = createCategoryAxis(categories, {
    left: plotLeft,
    right: width,
    fontSize,
  });
  const rowHeight = fontSize + AXIS_GAP;
  const createPath = line<number>(
    (_, index) => xScale(index),
    (value) => yScale(value),
  );

  return (
    <>
      <Legend chart={chart} />
      <Svg width={width} height={PLOT_HEIGHT + 2 * AXIS_GAP + rowCount * rowHeight}>
        {ticks.map((tick, index) => (
          <G key={index} transform={`translate(0 ${yScale(tick)})`}>
            <Line x1={plotLeft} x2={width} stroke={colors.border} />
            <SvgLabel x={plotLeft - AXIS_GAP} y={fontSize / 3} fontSize={fontSize} textAnchor="end">
              {tickLabels[index]}
            </SvgLabel>
          </G>
        ))}
        {labels.map((label, index) => (
          <SvgLabel
            key={index}
            x={xScale(index)}
            y={PLOT_HEIGHT + AXIS_GAP + ((index % rowCount) + 1) * rowHeight}
            fontSize={fontSize}
          >
            {label}
          </SvgLabel>
        ))}
        {series.map(({ values }, seriesIndex) => (
          <G key={seriesIndex}>
            <Path
              d={createPath(values) ?? ''}
              fill="none"
              stroke={palette[seriesIndex]}
              strokeWidth={2}
            />
            {values.map((value, index) => (
              <Marker key={index} seriesIndex={seriesIndex} x={xScale(index)} y={yScale(value)} />
            ))}
          </G>
        ))}
      </Svg>
      {labels !== categories && (
        <Text variant="caption" color="textSecondary">
          {categories.map((category, index) => `${index + 1} = ${category}`).join('\n')}
        </Text>
      )}
    </>
  );
}

function formatTick(chart: Chart, tick: number): string {
  const label = formatChartValue(chart, tick);
  return label.length > MAX_TICK_LABEL_LENGTH ? tick.toExponential(1) : label;
}
