import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { ColorName } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useColors } from './ThemeProvider';
import { useFillAnimation } from './useFillAnimation';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  height?: number;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Hidden from screen readers: show its figure as text beside it. */
export function ProgressBar({
  fraction,
  height = 8,
  color = 'accent',
  trackColor = 'surfaceMuted',
}: ProgressBarProps): ReactElement {
  const colors = useColors();
  const progress = useFillAnimation(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));
  return (
    <View aria-hidden style={[styles.rounded, { backgroundColor: colors[trackColor] }]}>
      <Animated.View
        style={[styles.rounded, { height, backgroundColor: colors[color] }, widthStyle]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rounded: { borderRadius: RADII.round, overflow: 'hidden' },
});
