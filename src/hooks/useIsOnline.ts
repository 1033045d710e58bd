import { useConnectivityStore } from '../state/connectivity';

export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}
