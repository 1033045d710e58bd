import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

const FILL_DURATION_MS = 700;

/** Animates from 0 to `fraction`. Reanimated skips the animation under reduced motion. */
export function useFillAnimation(fraction: number): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    const target = Math.min(1, Math.max(0, fraction));
    progress.set(
      withTiming(target, { duration: FILL_DURATION_MS, easing: Easing.out(Easing.cubic) }),
    );
  }, [fraction, progress]);
  return progress;
}
