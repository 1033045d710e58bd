import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOnline: true }));

/** Returns a function that stops watching. */
export function watchConnectivity(onReconnect: () => void): () => void {
  // NetInfo's reachability test would poll a Google address, which the app has no reason to contact.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = useConnectivityStore.getState().isOnline;
    const isOnline = isConnected !== false;
    useConnectivityStore.setState({ isOnline });
    if (isOnline && !wasOnline) onReconnect();
  });
}
