import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withGradleProperties } from 'expo/config-plugins';

type Plugin = NonNullable<ExpoConfig['plugins']>[number];

/** The app reads these through getBuildSetting. docs/deployment.md describes every setting. */
const BUILD_SETTINGS = {
  FIREBASE_API_KEY: process.env.FIREBASE_API_KEY,
  FIREBASE_APP_ID: process.env.FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID: process.env.FIREBASE_PROJECT_ID,
  GOOGLE_IOS_CLIENT_ID: process.env.GOOGLE_IOS_CLIENT_ID,
  GOOGLE_WEB_CLIENT_ID: process.env.GOOGLE_WEB_CLIENT_ID,
};

const APP_IDENTIFIER = process.env.APP_IDENTIFIER || 'com.greenpen.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER || '1';

/** Essays are kept only on the phone, and AsyncStorage's default limit on Android is 6 MB. */
const ANDROID_STORAGE_LIMIT_MB = 500;

const CAPTURE_PERMISSIONS = {
  cameraPermission:
    'Greenpen uses the camera to turn a page of your essay into text. The photo stays on your phone.',
  microphonePermission: false,
};

const PHOTOS_PERMISSION =
  'Greenpen turns the photo that you choose into text for your essay. The photo stays on your phone.';

const SPLASH_SCREEN = {
  imageWidth: 200,
  image: './assets/splash-light.png',
  backgroundColor: '#f8fafc',
  dark: { image: './assets/splash-dark.png', backgroundColor: '#0b1412' },
};

/** The plugin rejects an absent URL scheme, and only an iOS build needs one. */
function listGoogleSignInPlugins(): Plugin[] {
  const iosUrlScheme = BUILD_SETTINGS.GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');
  if (!iosUrlScheme) return [];
  return [['@react-native-google-signin/google-signin', { iosUrlScheme }]];
}

function withAndroidStorageLimit(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ANDROID_STORAGE_LIMIT_MB),
    ),
  }));
}

/** The app and its essays are in English, so a right-to-left phone language must not mirror them. */
function withoutAndroidMirroring(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}

const BASE_CONFIG: ExpoConfig = {
  name: 'Greenpen',
  slug: 'greenpen',
  description: 'Essay Writing Coach',
  version: '1.0.0',
  scheme: 'greenpen',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: '#007a52',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: BUILD_NUMBER,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      RCTAsyncStorageExcludeFromBackup: false,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: Number(BUILD_NUMBER),
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#007a52',
    },
    permissions: ['android.permission.ACCESS_NETWORK_STATE'],
    // Libraries and Expo's template add these, and the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    [
      'expo-camera',
      { ...CAPTURE_PERMISSIONS, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    'expo-iap',
    ['expo-image-picker', { ...CAPTURE_PERMISSIONS, photosPermission: PHOTOS_PERMISSION }],
    ['expo-splash-screen', SPLASH_SCREEN],
    ...listGoogleSignInPlugins(),
  ],
  extra: BUILD_SETTINGS,
};

export default withoutAndroidMirroring(withAndroidStorageLimit(BASE_CONFIG));
