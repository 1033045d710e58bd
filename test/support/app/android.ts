import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** Defines the tests on the Android preset only. */
export function describeOnAndroid(name: string, defineTests: () => void) {
  if (Platform.OS === 'android') describe(name, defineTests);
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
