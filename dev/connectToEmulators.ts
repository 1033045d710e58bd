import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  browserLocalPersistence,
  connectAuthEmulator,
  getAuth,
  getReactNativePersistence,
} from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore/lite';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import { Platform } from 'react-native';

import { initializeFirebase } from '../src/firebase/initializeFirebase';
import { DEV_PORTS, DEV_PROJECT_ID, LOOPBACK_HOST } from './addresses';

export function connectToEmulators(): void {
  const host = process.env.EXPO_PUBLIC_DEV_HOST ?? LOOPBACK_HOST;
  initializeFirebase(
    { projectId: DEV_PROJECT_ID, apiKey: 'emulator' },
    Platform.OS === 'web' ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  );
  connectAuthEmulator(getAuth(), `http://${host}:${DEV_PORTS.auth}`, { disableWarnings: true });
  connectFunctionsEmulator(getFunctions(), host, DEV_PORTS.functions);
  connectFirestoreEmulator(getFirestore(), host, DEV_PORTS.firestore);
}
