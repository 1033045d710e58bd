import AsyncStorage from '@react-native-async-storage/async-storage';

/** Runs `action` and returns the storage keys that it read. */
export async function listReadKeys(action: () => Promise<unknown>) {
  AsyncStorage.multiGet.mockClear();
  await action();
  return AsyncStorage.multiGet.mock.calls.flatMap(([keys]) => keys);
}
