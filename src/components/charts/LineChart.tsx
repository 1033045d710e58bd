import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg from 'react-native-svg';

import { CARD_PADDING, GUTTER } from '../../constants/layout';
import { MAX_FONT_SCALE } from '../../constants/typography';
import { ChartAxes } from './ChartAxes';
import { ChartSeries } from './ChartSeries';
import { calculateLayout } from './lineChartLayout';
import { PointButtons, type PointAction } from './PointButtons';
import { ThresholdLegend, ThresholdLine } from './Threshold';

const FONT_SIZE = 11;

interface Threshold {
  value: number;
  label: string;
}

interface LineChartProps {
  /** In time order. */
  points: { timestamp: number; value: number }[];
  /** The axis extends from these values to round numbers. */
  valueRange: [min: number, max: number];
  /** What a screen reader says in place of the picture. */
  summary: string;
  threshold?: Threshold;
  /** One for each point. */
  pointActions?: PointAction[];
}

export function LineChart({
  points,
  valueRange,
  summary,
  threshold,
  pointActions,
}: LineChartProps): ReactElement {
  const window = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // Assuming a full-width card until the first layout lets the chart appear in the first frame.
  const width = measuredWidth || window.width - 2 * (GUTTER + CARD_PADDING);
  const fontSize = FONT_SIZE * Math.min(window.fontScale, MAX_FONT_SCALE);
  const layout = calculateLayout({ pointCount: points.length, valueRange, width, fontSize });
  const values = points.map((point) => point.value);

  return (
    <>
      {threshold && <ThresholdLegend label={threshold.label} />}
      <View
        onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
        style={{ height: layout.height }}
      >
        <View accessible role="img" aria-label={summary} style={StyleSheet.absoluteFill}>
          <Svg width={width} height={layout.height}>
            <ChartAxes layout={layout} timestamps={points.map((point) => point.timestamp)} />
            {threshold && (
              <ThresholdLine
                left={layout.plot.left}
                right={layout.plot.right}
                y={layout.getY(threshold.value)}
              />
            )}
            <ChartSeries layout={layout} values={values} hasDots={pointActions !== undefined} />
          </Svg>
        </View>
        {pointActions && <PointButtons layout={layout} actions={pointActions} />}
      </View>
    </>
  );
}
