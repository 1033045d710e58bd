import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './src/app/App';
import { initializeFirebase } from './src/firebase/initializeFirebase';
import { getBuildSetting } from './src/services/buildSettings';
import { mlKitTextRecognizer } from './src/services/mlKitTextRecognizer';
import { phoneFileTransfer } from './src/services/phoneFileTransfer';
import { phonePdfExporter } from './src/services/phonePdfExporter';
import { phoneSocialAuthProvider } from './src/services/phoneSocialAuthProvider';
import { provideServices } from './src/services/services';
import { storeBillingClient } from './src/services/storeBillingClient';

void preventAutoHideAsync();

initializeFirebase(
  {
    apiKey: getBuildSetting('FIREBASE_API_KEY'),
    appId: getBuildSetting('FIREBASE_APP_ID'),
    projectId: getBuildSetting('FIREBASE_PROJECT_ID'),
  },
  getReactNativePersistence(AsyncStorage),
);

provideServices({
  billingClient: storeBillingClient,
  fileTransfer: phoneFileTransfer,
  pdfExporter: phonePdfExporter,
  socialAuthProvider: phoneSocialAuthProvider,
  textRecognizer: mlKitTextRecognizer,
});

registerRootComponent(() => createElement(App));
