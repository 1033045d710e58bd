import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DOUBLE_TAP_INTERVAL_MS = 350;

interface DoubleTapGuardProps {
  /** Each change of this value starts the interval again. */
  resetKey?: unknown;
  children: ReactNode;
}

/**
 * Ignores touches for a moment after it mounts. Put it around a button that replaces another in the
 * same position, so that the second tap of a double tap does not press it.
 */
export function DoubleTapGuard({ resetKey, children }: DoubleTapGuardProps): ReactElement {
  const interval = useMemo(() => ({ resetKey }), [resetKey]);
  const [elapsedInterval, setElapsedInterval] = useState<typeof interval>();
  const isBlocking = elapsedInterval !== interval;

  useEffect(() => {
    const timeout = setTimeout(() => setElapsedInterval(interval), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [interval]);

  return (
    <View collapsable={false} style={isBlocking && styles.blocking}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  blocking: { pointerEvents: 'none' },
});
