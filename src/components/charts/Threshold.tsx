import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { Text } from '../ui/Text';
import { useColors } from '../ui/ThemeProvider';

const SWATCH_WIDTH = 20;

interface ThresholdLineProps {
  left: number;
  right: number;
  y: number;
}

export function ThresholdLine({ left, right, y }: ThresholdLineProps): ReactElement {
  const colors = useColors();
  return (
    <Line
      x1={left}
      x2={right}
      y1={y}
      y2={y}
      stroke={colors.info}
      strokeWidth={1.5}
      strokeDasharray="4 4"
    />
  );
}

/** Outside the plot, where no series can cross it. */
export function ThresholdLegend({ label }: { label: string }): ReactElement {
  return (
    <View style={styles.legend}>
      <Svg width={SWATCH_WIDTH} height={2}>
        <ThresholdLine left={0} right={SWATCH_WIDTH} y={1} />
      </Svg>
      <Text variant="caption" color="info" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flexShrink: 1 },
});
