import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 250;

function subscribeToClock(onTick: () => void): () => void {
  const interval = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Whole seconds until `deadline`, and 0 after it. It reads the clock, so backgrounding loses no time. */
export function useSecondsUntil(deadline: number): number {
  return useSyncExternalStore(subscribeToClock, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  );
}
