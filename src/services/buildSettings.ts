import Constants from 'expo-constants';

type BuildSettingName =
  | 'FIREBASE_API_KEY'
  | 'FIREBASE_APP_ID'
  | 'FIREBASE_PROJECT_ID'
  | 'GOOGLE_WEB_CLIENT_ID'
  | 'GOOGLE_IOS_CLIENT_ID';

/** Reads an environment variable that app.config.ts copied into the build. */
export function getBuildSetting(name: BuildSettingName): string {
  const value: unknown = Constants.expoConfig?.extra?.[name];
  if (typeof value !== 'string' || value === '') {
    throw new Error(`${name} must be set in the environment when the app is built`);
  }
  return value;
}
