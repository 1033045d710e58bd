import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { GAP } from '../../constants/layout';

const DURATION_MS = 380;
const STAGGER_MS = 70;
const RISE_DISTANCE = 18;

interface EntranceProps {
  /** The section's index on the screen, which sets its delay. */
  index?: number;
  children: ReactNode;
}

export function Entrance({ index = 0, children }: EntranceProps): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    const timing = withTiming(1, { duration: DURATION_MS, easing: Easing.out(Easing.cubic) });
    progress.set(withDelay(index * STAGGER_MS, timing));
  }, [index, progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * RISE_DISTANCE }],
  }));
  return <Animated.View style={[styles.section, animatedStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  section: { gap: GAP },
});
