import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { useUserId } from '../../hooks/useUserId';
import { runInBackground } from '../../state/runInBackground';
import { endScan, restoreScan, saveScan } from '../../state/scan';

/**
 * Keeps the scan for as long as the caller is mounted, even if the system kills the app in the
 * background. `onRestore` is called when pages from before such a kill have been restored.
 */
export function useScanSession(onRestore: () => void): void {
  const userId = useUserId();
  const handleRestore = useEffectEvent(onRestore);

  useEffect(() => {
    async function restorePages(): Promise<void> {
      const restoredPageCount = await restoreScan(userId);
      if (restoredPageCount > 0) handleRestore();
    }
    runInBackground(restorePages());
    const subscription = AppState.addEventListener('change', () =>
      runInBackground(saveScan(userId)),
    );

    return () => {
      subscription.remove();
      endScan(userId);
    };
  }, [userId]);
}
