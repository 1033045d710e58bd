import { arc, pie, pointRadial, type PieArcDatum } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { GAP } from '../../../constants/layout';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/ThemeProvider';
import { estimateMaxTextWidth, LABEL_FONT_SIZE, type ChartLayout } from './chartLayout';
import { formatChartValue } from './chartText';
import { SvgLabel } from './SvgLabel';
import { usePalette } from './usePalette';

const MAX_DIAMETER = 170;
const LABEL_RADIUS_RATIO = 0.66;

/** Unsorted, so the slices run clockwise in the order of the table's rows. */
const createSlices = pie<number>().sortValues(null);
const createArcPath = arc();

/** One pie for each series, two to a row. DataTable is their legend. */
export function PieCharts({ chart, width, fontScale }: ChartLayout): ReactElement {
  const colors = useColors();
  const palette = usePalette();
  const diameter = Math.min(MAX_DIAMETER, width / Math.min(2, chart.series.length) - GAP / 2);
  const radius = diameter / 2;
  return (
    <View style={styles.pies}>
      {chart.series.map(({ name, values }, seriesIndex) => (
        <View key={seriesIndex} style={[styles.pie, { width: diameter }]}>
          <Svg
            width={diameter}
            height={diameter}
            viewBox={`${-radius} ${-radius} ${diameter} ${diameter}`}
          >
            <Circle r={radius} fill={colors.surfaceMuted} />
            <G stroke={colors.surface} strokeWidth={2} strokeLinejoin="round">
              {createSlices(values).map((slice, index) => (
                <Path
                  key={index}
                  d={createArcPath({ ...slice, innerRadius: 0, outerRadius: radius }) ?? ''}
                  fill={palette[index]}
                />
              ))}
            </G>
            {createSlices(values).map((slice, index) => (
              <SliceLabel
                key={index}
                slice={slice}
                text={formatChartValue(chart, slice.value)}
                radius={radius * LABEL_RADIUS_RATIO}
                fontSize={LABEL_FONT_SIZE * fontScale}
              />
            ))}
          </Svg>
          <Text variant="chip" align="center">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface SliceLabelProps {
  slice: PieArcDatum<number>;
  text: string;
  radius: number;
  fontSize: number;
}

/** Renders nothing when the slice is narrower than `text`. */
function SliceLabel({ slice, text, radius, fontSize }: SliceLabelProps): ReactElement | null {
  const colors = useColors();
  const width = estimateMaxTextWidth([text], fontSize) + 9;
  const height = fontSize + 6;
  if (width > Math.min(1, slice.endAngle - slice.startAngle) * radius) return null;
  const [x, y] = pointRadial((slice.startAngle + slice.endAngle) / 2, radius);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={-width / 2}
        y={-height / 2}
        width={width}
        height={height}
        rx={height / 2}
        fill={colors.surface}
      />
      <SvgLabel y={fontSize / 3} fontSize={fontSize} fill={colors.text}>
        {text}
      </SvgLabel>
    </G>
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
