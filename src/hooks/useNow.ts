import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { AppState } from 'react-native';

const REFRESH_INTERVAL_MS = 60_000;

/** The time, to within about a minute, for text such as "Today". Use it on a screen only. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      // Keeping a recent value saves a second render when the screen first opens.
      const refreshNow = (): void =>
        setNow((previous) => (Math.abs(Date.now() - previous) < 1000 ? previous : Date.now()));
      refreshNow();
      const interval = setInterval(refreshNow, REFRESH_INTERVAL_MS);
      const subscription = AppState.addEventListener('change', refreshNow);
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    }, []),
  );
  return now;
}
