import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import Svg, { G, Line, Path } from 'react-native-svg';

import { Text } from '../../ui/Text';
import { useColors } from '../../ui/ThemeProvider';
import {
  createValueScale,
  estimateMaxTextWidth,
  getPaletteColor,
  LABEL_FONT_SIZE,
  type ChartLayout,
} from './chartLayout';
import { formatChartValue, type Chart } from './chartText';
import { Legend, Marker } from './Legend';
import { SvgLabel } from './SvgLabel';

const PLOT_HEIGHT = 190;
const TICK_COUNT = 5;
const AXIS_GAP = 6;
const MAX_TICK_LABEL_LENGTH = 13;

export function LineGraph({ chart, width, fontScale }: ChartLayout): ReactElement {
  const colors = useColors();
  const { categories, series } = chart;
  const fontSize = LABEL_FONT_SIZE * fontScale;

  const yScale = createValueScale(chart, [PLOT_HEIGHT, fontSize]).nice(TICK_COUNT);
  const ticks = yScale.ticks(TICK_COUNT);
  const tickLabels = ticks.map((tick) => formatTick(chart, tick));
  const plotLeft = estimateMaxTextWidth(tickLabels, fontSize) + 1.5 * AXIS_GAP;

  const xScale = scaleLinear([-0.5, categories.length - 0.5], [plotLeft, width]);
  const canFitCategories = estimateMaxTextWidth(categories, fontSize) < xScale(1) - xScale(0);
  const createPath = line<number>(
    (_, index) => xScale(index),
    (value) => yScale(value),
  );

  return (
    <>
      <Legend chart={chart} />
      <Svg width={width} height={PLOT_HEIGHT + fontSize + 3 * AXIS_GAP}>
        {ticks.map((tick, index) => (
          <G key={index} transform={`translate(0 ${yScale(tick)})`}>
            <Line x1={plotLeft} x2={width} stroke={colors.border} />
            <SvgLabel x={plotLeft - AXIS_GAP} y={fontSize / 3} fontSize={fontSize} textAnchor="end">
              {tickLabels[index]}
            </SvgLabel>
          </G>
        ))}
        {categories.map((category, index) => (
          <SvgLabel
            key={index}
            x={xScale(index)}
            y={PLOT_HEIGHT + fontSize + 2 * AXIS_GAP}
            fontSize={fontSize}
          >
            {canFitCategories ? category : index + 1}
          </SvgLabel>
        ))}
        {series.map(({ values }, seriesIndex) => (
          <G key={seriesIndex}>
            <Path
              d={createPath(values) ?? ''}
              fill="none"
              stroke={colors[getPaletteColor(seriesIndex)]}
              strokeWidth={2}
            />
            {values.map((value, index) => (
              <Marker key={index} seriesIndex={seriesIndex} x={xScale(index)} y={yScale(value)} />
            ))}
          </G>
        ))}
      </Svg>
      {!canFitCategories && (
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
