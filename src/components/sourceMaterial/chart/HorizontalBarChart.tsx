import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { TEXT_STYLES } from '../../../constants/typography';
import { Text } from '../../ui/Text';
import { createValueScale, estimateMaxTextWidth, type ChartLayout } from './chartLayout';
import { formatChartValue, listValueLabels } from './chartText';
import { Legend } from './Legend';
import { usePalette } from './usePalette';

const BAR_HEIGHT = 14;
const LABEL_GAP = 6;

/** Keeps the colour of a series visible when its value is 0. */
const MIN_BAR_WIDTH = 2;

/** The bar chart for data whose labels or number of bars do not fit in columns. */
export function HorizontalBarChart({ chart, width, fontScale }: ChartLayout): ReactElement {
  const palette = usePalette();
  const labelWidth = estimateMaxTextWidth(
    listValueLabels(chart),
    TEXT_STYLES.caption.fontSize * fontScale,
  );
  const maxBarWidth = Math.max(width / 3, width - labelWidth - 2 * LABEL_GAP);
  const widthScale = createValueScale(chart, [MIN_BAR_WIDTH, maxBarWidth]);
  return (
    <>
      <Legend chart={chart} />
      {chart.categories.map((category, categoryIndex) => (
        <View key={categoryIndex}>
          <Text variant="chip">{category}</Text>
          {chart.series.map(({ values }, seriesIndex) => {
            const value = values[categoryIndex] ?? 0;
            const size = { width: widthScale(value), height: BAR_HEIGHT };
            return (
              <View key={seriesIndex} style={styles.bar}>
                <Svg {...size}>
                  <Rect {...size} rx={4} fill={palette[seriesIndex]} />
                </Svg>
                <Text variant="caption" color="textSecondary" style={styles.value}>
                  {formatChartValue(chart, value)}
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: LABEL_GAP },
  value: { flex: 1 },
});
