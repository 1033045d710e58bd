import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { getReactNativePersistence } from 'firebase/auth';
import { createElement } from 'react';

import { App } from './src/app/App';
import { initializeFirebase } from './src/firebase/initializeFirebase';
import { getBuildSetting } from './src/services/buildSettings';
import { phoneServices } from './src/services/phoneServices';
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
  ...phoneServices,
  billingClient: storeBillingClient,
  socialAuthProvider: phoneSocialAuthProvider,
});

registerRootComponent(() => createElement(App));
