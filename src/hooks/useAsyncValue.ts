import { useEffect, useMemo, useState } from 'react';

interface AsyncValue<Value> {
  value?: Value;
  /** The rejection of the latest load; undefined when there is none. */
  error?: unknown;
  isLoading: boolean;
  reload: () => void;
}

/** Calls `load` on mount and whenever it changes, so wrap it in useCallback. */
export function useAsyncValue<Value>(load: () => Promise<Value>): AsyncValue<Value> {
  const [reloadCount, setReloadCount] = useState(0);
  const request = useMemo(() => ({ load, reloadCount }), [load, reloadCount]);
  const [outcome, setOutcome] = useState<{ request: object; value?: Value; error?: unknown }>();

  useEffect(() => {
    let isCurrent = true;
    request.load().then(
      (value) => isCurrent && setOutcome({ request, value }),
      (error: unknown) => isCurrent && setOutcome({ request, error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [request]);

  const reload = (): void => setReloadCount(reloadCount + 1);
  if (outcome?.request !== request) return { isLoading: true, reload };
  return { value: outcome.value, error: outcome.error, isLoading: false, reload };
}
