import { useEffect, useState } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';

export interface OnlineQuery<Value> {
  /** The latest result. It stays while a newer one loads, and if that one fails. */
  value?: Value;
  hasFailed: boolean;
  retry: () => void;
}

/** Fetches while online, and again on reconnection or when `fetchValue` or `refreshKey` changes. */
export function useOnlineQuery<Value>(
  fetchValue: () => Promise<Value>,
  refreshKey?: unknown,
): OnlineQuery<Value> {
  const isOnline = useIsOnline();
  const [value, setValue] = useState<Value>();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!isOnline) return;
    let isCurrent = true;
    fetchValue().then(
      (fetchedValue) => {
        if (!isCurrent) return;
        setValue(fetchedValue);
        setHasFailed(false);
      },
      () => {
        if (isCurrent) setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [fetchValue, isOnline, refreshKey, retryCount]);

  function retry(): void {
    setHasFailed(false);
    setRetryCount(retryCount + 1);
  }

  return { value, hasFailed, retry };
}
