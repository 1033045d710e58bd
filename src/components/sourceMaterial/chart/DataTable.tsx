import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../../constants/layout';
import { TEXT_STYLES } from '../../../constants/typography';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/ThemeProvider';
import { estimateWrappedWidth, type ChartLayout } from './chartLayout';
import { describeCategory, formatChartValue, listValueLabels } from './chartText';
import { Swatch } from './Legend';

const CELL_GAP = 6;
const SWATCH_WIDTH = 20;

/** One row for each category. When the columns do not fit, a row lists its values vertically. */
export function DataTable(layout: ChartLayout): ReactElement {
  const { chart } = layout;
  const colors = useColors();
  const columnWidth = calculateColumnWidth(layout);
  const hasColumns = columnWidth !== undefined;
  const cellStyle = [styles.cell, { width: columnWidth }];
  return (
    <View>
      {hasColumns && (
        <View aria-hidden style={styles.header}>
          {chart.series.map(({ name }, index) => (
            <Text key={index} variant="caption" color="textSecondary" style={cellStyle}>
              {name}
            </Text>
          ))}
        </View>
      )}
      {chart.categories.map((category, categoryIndex) => (
        <View
          key={categoryIndex}
          accessible
          role="group"
          aria-label={describeCategory(chart, categoryIndex)}
          style={[styles.row, hasColumns && styles.inline, { borderTopColor: colors.border }]}
        >
          <View style={[styles.inline, styles.category, hasColumns && styles.fill]}>
            {chart.chartType === 'pie' && <Swatch index={categoryIndex} />}
            <Text variant="chip" style={styles.fill}>
              {category}
            </Text>
          </View>
          {chart.series.map(({ name, values }, index) => (
            <View key={index} style={styles.inline}>
              {!hasColumns && (
                <Text variant="caption" color="textSecondary" style={styles.seriesName}>
                  {name}
                </Text>
              )}
              <Text variant="caption" style={cellStyle}>
                {formatChartValue(chart, values[categoryIndex])}
              </Text>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

/** Returns the width of one series column, or undefined when the columns do not fit in `width`. */
function calculateColumnWidth({ chart, width, fontScale }: ChartLayout): number | undefined {
  const fontSize = TEXT_STYLES.caption.fontSize * fontScale;
  const cellTexts = [...chart.series.map(({ name }) => name), ...listValueLabels(chart)];
  const minColumnWidth = estimateWrappedWidth(cellTexts, fontSize) + CELL_GAP;
  const categoryPadding = chart.chartType === 'pie' ? SWATCH_WIDTH + CELL_GAP : CELL_GAP;
  const minCategoryWidth = estimateWrappedWidth(chart.categories, fontSize) + categoryPadding;
  const freeWidth = width - minCategoryWidth - minColumnWidth * chart.series.length;
  return freeWidth < 0 ? undefined : minColumnWidth + freeWidth / (chart.series.length + 1);
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    paddingBottom: 8,
  },
  row: { rowGap: 4, paddingVertical: 9, borderTopWidth: 1 },
  inline: { flexDirection: 'row', alignItems: 'center' },
  category: { gap: CELL_GAP },
  fill: { flex: 1 },
  seriesName: { flex: 1, minWidth: '40%', paddingRight: GAP },
  cell: { flexShrink: 1, paddingLeft: CELL_GAP, textAlign: 'right' },
});
