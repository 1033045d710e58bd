import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface LabelledBarProps {
  label: string;
  note?: string;
  value: number;
  maxValue?: number;
}

export function LabelledBar({
  label,
  note,
  value,
  maxValue = 100,
}: LabelledBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.labels}>
        <Text variant="label" style={styles.label}>
          {label}
          {note !== undefined && <Text variant="caption" color="textSecondary">{`  ${note}`}</Text>}
        </Text>
        <Text variant="label">{value.toLocaleString('en-GB')}</Text>
      </View>
      <ProgressBar fraction={value / maxValue} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 5 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: GAP },
  label: { flex: 1 },
});
