import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { Text } from '../../ui/Text';
import {
  createColumnScale,
  createValueScale,
  LABEL_FONT_SIZE,
  type ChartLayout,
} from './chartLayout';
import { formatChartValue } from './chartText';
import { Legend } from './Legend';
import { SvgLabel } from './SvgLabel';
import { usePalette } from './usePalette';

const HEIGHT = 160;
const LABEL_GAP = 5;

export function ColumnChart(layout: ChartLayout): ReactElement {
  const { chart, width, fontScale } = layout;
  const palette = usePalette();
  const fontSize = LABEL_FONT_SIZE * fontScale;
  const categoryWidth = width / chart.categories.length;
  const columnScale = createColumnScale(layout);
  const columnWidth = columnScale.bandwidth();
  const yScale = createValueScale(chart, [HEIGHT, fontSize + LABEL_GAP]);
  return (
    <>
      <Legend chart={chart} />
      <Svg width={width} height={HEIGHT}>
        {chart.series.map(({ values }, seriesIndex) => (
          <G key={seriesIndex} transform={`translate(${columnScale(seriesIndex)} 0)`}>
            {values.map((value, index) => (
              <G key={index} transform={`translate(${index * categoryWidth} ${yScale(value)})`}>
                <Rect
                  width={columnWidth}
                  height={HEIGHT - yScale(value)}
                  rx={5}
                  fill={palette[seriesIndex]}
                />
                <SvgLabel x={columnWidth / 2} y={-LABEL_GAP} fontSize={fontSize}>
                  {formatChartValue(chart, value)}
                </SvgLabel>
              </G>
            ))}
          </G>
        ))}
      </Svg>
      <View style={styles.categories}>
        {chart.categories.map((category, index) => (
          <Text key={index} variant="caption" align="center" style={styles.category}>
            {category}
          </Text>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  categories: { flexDirection: 'row', marginTop: -6 },
  category: { flex: 1, fontSize: LABEL_FONT_SIZE + 1, lineHeight: 16 },
});
