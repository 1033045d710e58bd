import type { ExpoConfig } from 'expo/config';

const { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID } = process.env;

const config: ExpoConfig = {
  name: 'Greenpen',
  slug: 'greenpen',
  description: 'Essay Writing Coach',
  version: '1.0.0',
  scheme: 'greenpen',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  extra: { FIREBASE_API_KEY, FIREBASE_APP_ID, FIREBASE_PROJECT_ID },
};

export default config;
