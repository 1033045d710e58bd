import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '../../constants/layout';
import { useColors } from '../ui/ThemeProvider';
import type { LineChartLayout } from './lineChartLayout';

export interface PointAction {
  label: string;
  onPress: () => void;
}

interface PointButtonsProps {
  layout: LineChartLayout;
  actions: PointAction[];
}

/** A column over each point, as tall as the chart, so a tap need not hit the dot. */
export function PointButtons({ layout, actions }: PointButtonsProps): ReactElement {
  const colors = useColors();
  const spacing = (layout.plot.right - layout.plot.left) / Math.max(1, actions.length - 1);
  const width = Math.min(spacing, MIN_TARGET_SIZE);
  return (
    <>
      {actions.map(({ label, onPress }, index) => (
        <Pressable
          key={index}
          role="button"
          aria-label={label}
          onPress={() => onPress()}
          style={({ pressed }) => [
            styles.column,
            { width, left: layout.getX(index) - width / 2 },
            pressed && { backgroundColor: colors.accent },
          ]}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', top: 0, bottom: 0, borderRadius: 8, opacity: 0.2 },
});
