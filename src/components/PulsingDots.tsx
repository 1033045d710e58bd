import range from 'lodash/range';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RADII } from '../constants/layout';
import { useColors } from './ui/ThemeProvider';

const DOT_COUNT = 3;
const PULSE_DURATION_MS = 700;
const STAGGER_MS = 220;
const MIN_SCALE = 0.55;

/** Shows that work of unknown length is going on. `label` names it for screen readers. */
export function PulsingDots({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.row}>
      {range(DOT_COUNT).map((index) => (
        <PulsingDot key={index} delayMs={index * STAGGER_MS} />
      ))}
    </View>
  );
}

function PulsingDot({ delayMs }: { delayMs: number }): ReactElement {
  const colors = useColors();
  const scale = useSharedValue(1);
  useEffect(() => {
    const pulse = withRepeat(withTiming(MIN_SCALE, { duration: PULSE_DURATION_MS }), -1, true);
    scale.set(withDelay(delayMs, pulse));
  }, [delayMs, scale]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: scale.get(),
    transform: [{ scale: scale.get() }],
  }));
  return <Animated.View style={[styles.dot, { backgroundColor: colors.accent }, animatedStyle]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingVertical: 6 },
  dot: { width: 9, height: 9, borderRadius: RADII.round },
});
