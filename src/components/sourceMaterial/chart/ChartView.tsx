import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GAP } from '../../../constants/layout';
import { MAX_FONT_SCALE } from '../../../constants/typography';
import { Text } from '../../ui/Text';
import { Disclosure } from '../Disclosure';
import { canFitColumns, type ChartLayout } from './chartLayout';
import { describeChart, isPercentageChart, type Chart } from './chartText';
import { ColumnChart } from './ColumnChart';
import { DataTable } from './DataTable';
import { HorizontalBarChart } from './HorizontalBarChart';
import { LineGraph } from './LineGraph';
import { PieCharts } from './PieCharts';

/** The inner width of a card on the narrowest phone, used until the first layout. */
const INITIAL_WIDTH = 248;

export function ChartView({ chart }: { chart: Chart }): ReactElement {
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const layout = { chart, width: measuredWidth || INITIAL_WIDTH, fontScale };
  const { chartType } = chart;
  return (
    <View onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}>
      {!isPercentageChart(chart) && (
        <Text variant="caption" color="textSecondary" style={styles.unit}>
          Unit: {chart.unit}
        </Text>
      )}
      {chartType !== 'table' && (
        <View accessible role="img" aria-label={describeChart(chart)} style={styles.graphic}>
          <ChartGraphic {...layout} />
        </View>
      )}
      {(chartType === 'table' || chartType === 'pie') && <DataTable {...layout} />}
      {chartType === 'line' && (
        <Disclosure contentName="figures">
          <DataTable {...layout} />
        </Disclosure>
      )}
    </View>
  );
}

function ChartGraphic(layout: ChartLayout): ReactElement {
  if (layout.chart.chartType === 'line') return <LineGraph {...layout} />;
  if (layout.chart.chartType === 'pie') return <PieCharts {...layout} />;
  return canFitColumns(layout) ? <ColumnChart {...layout} /> : <HorizontalBarChart {...layout} />;
}

const styles = StyleSheet.create({
  unit: { marginTop: 2 - GAP, marginBottom: GAP },
  graphic: { gap: GAP, marginBottom: 4 },
});
