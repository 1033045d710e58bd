import { useRef, useState } from 'react';

interface AsyncAction<Args extends unknown[]> {
  /** Ignored while an earlier call is running, so a double tap acts once. */
  run: (...args: Args) => void;
  isRunning: boolean;
  /** The rejection of the latest call; undefined when there is none. */
  error: unknown;
  clearError: () => void;
}

/** Tracks an action that the user starts, for a button's spinner and an error message. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): AsyncAction<Args> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState<unknown>();

  function run(...args: Args): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setError(undefined);
    action(...args)
      .catch(setError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning, error, clearError: () => setError(undefined) };
}
