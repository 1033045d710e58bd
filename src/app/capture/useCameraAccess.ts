import { useCameraPermissions, type PermissionResponse } from 'expo-camera';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { runInBackground } from '../../state/runInBackground';

interface CameraAccess {
  /** Null until the first query returns. */
  permission: PermissionResponse | null;
  requestPermission: () => void;
}

export function useCameraAccess(): CameraAccess {
  const [permission, requestPermission, refreshPermission] = useCameraPermissions();

  // The hook does not notice a change made in the phone's Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') runInBackground(refreshPermission());
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  return { permission, requestPermission: () => runInBackground(requestPermission()) };
}
