import { symbol, symbolCircle, symbolDiamond, symbolSquare, symbolTriangle } from 'd3-shape';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { CARD_PADDING } from '../../../constants/layout';
import { Text } from '../../ui/Text';
import type { Chart } from './chartText';
import { usePalette } from './usePalette';

const MARKER_TYPES = [symbolCircle, symbolSquare, symbolTriangle, symbolDiamond];
const MARKER_AREA = 48;

export function Legend({ chart }: { chart: Chart }): ReactElement {
  return (
    <View style={styles.legend}>
      {chart.series.map(({ name }, index) => (
        <View key={index} style={styles.entry}>
          <Swatch index={index} isMarker={chart.chartType === 'line'} />
          <Text variant="caption" color="textSecondary" style={styles.name}>
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
}

interface SwatchProps {
  index: number;
  isMarker?: boolean;
}

export function Swatch({ index, isMarker = false }: SwatchProps): ReactElement {
  const palette = usePalette();
  return (
    <Svg width={14} height={14} style={styles.swatch}>
      {isMarker ? (
        <Marker seriesIndex={index} x={7} y={7} />
      ) : (
        <Rect x={1} y={1} width={12} height={12} rx={4} fill={palette[index]} />
      )}
    </Svg>
  );
}

interface MarkerProps {
  seriesIndex: number;
  x: number;
  y: number;
}

/** Each series has its own shape, so lines differ by more than colour. */
export function Marker({ seriesIndex, x, y }: MarkerProps): ReactElement {
  const palette = usePalette();
  const path = symbol(MARKER_TYPES[seriesIndex], MARKER_AREA)() ?? '';
  return <Path d={path} transform={`translate(${x} ${y})`} fill={palette[seriesIndex]} />;
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CARD_PADDING, rowGap: 4 },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 5 },
  name: { flexShrink: 1 },
  swatch: { flexShrink: 0 },
});
