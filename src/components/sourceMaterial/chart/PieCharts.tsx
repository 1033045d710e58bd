import { arc, pie } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { GAP } from '../../../constants/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/ThemeProvider';
import { getPaletteColor, type ChartLayout } from './chartLayout';

const MAX_DIAMETER = 170;

/** Unsorted, so the slices run clockwise in the order of the table's rows. */
const createSlices = pie<number>().sortValues(null);
const createArcPath = arc();

/** One pie for each series, two to a row. DataTable is their legend. */
export function PieCharts({ chart, width }: ChartLayout): ReactElement {
  const colors = useColors();
  const diameter = Math.min(MAX_DIAMETER, width / Math.min(2, chart.series.length) - GAP);
  const radius = diameter / 2;
  return (
    <View style={styles.pies}>
      {chart.series.map(({ name, values }, seriesIndex) => (
        <View key={seriesIndex} style={[styles.pie, { width: diameter }]}>
          <Svg width={diameter} height={diameter}>
            <G transform={`translate(${radius} ${radius})`} stroke={colors.surface} strokeWidth={2}>
              <Circle r={radius} fill={colors.surfaceMuted} />
              {createSlices(values).map((slice, index) => (
                <Path
                  key={index}
                  d={createArcPath({ ...slice, innerRadius: 0, outerRadius: radius }) ?? ''}
                  fill={colors[getPaletteColor(index)]}
                  strokeLinejoin="round"
                />
              ))}
            </G>
          </Svg>
          <Text variant="chip" align="center">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pies: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    rowGap: GAP,
    marginBottom: 8,
  },
  pie: { gap: 6 },
});
