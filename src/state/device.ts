import { create } from 'zustand';

import type { Appearance } from '../domain/preferences';
import { storedAppearance, storedHasSignedIn } from '../storage/deviceRecords';

interface DeviceState {
  appearance: Appearance;
  /** True once any account has signed in on this phone; onboarding is then skipped. */
  hasSignedIn: boolean;
}

export const useDeviceStore = create<DeviceState>(() => ({
  appearance: 'system',
  hasSignedIn: false,
}));

export async function loadDeviceSettings(): Promise<void> {
  const [appearance = 'system', hasSignedIn = false] = await Promise.all([
    storedAppearance.read('device'),
    storedHasSignedIn.read('device'),
  ]);
  useDeviceStore.setState({ appearance, hasSignedIn });
}

export function setAppearance(appearance: Appearance): Promise<void> {
  useDeviceStore.setState({ appearance });
  return storedAppearance.write('device', appearance);
}

export function recordSignIn(): Promise<void> {
  useDeviceStore.setState({ hasSignedIn: true });
  return storedHasSignedIn.write('device', true);
}
