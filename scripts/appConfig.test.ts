import { execFileSync } from 'node:child_process';

import partition from 'lodash/partition';

/** Runs the config plugins with only `settings` set, and returns the native files they produce. */
function introspectConfig(settings = {}) {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_DOTENV: '1',
      ...settings,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output)._internal.modResults;
}

describe('with no settings', () => {
  let android;
  let ios;

  beforeAll(() => {
    ({ android, ios } = introspectConfig());
  });

  function listAndroidPermissions() {
    const attributes = android.manifest.manifest['uses-permission'].map((element) => element.$);
    const [blocked, requested] = partition(attributes, { 'tools:node': 'remove' }).map((group) =>
      group.map((permission) => permission['android:name']).sort(),
    );
    return { blocked, requested };
  }

  it('requests five Android permissions', () => {
    expect(listAndroidPermissions().requested).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  it('blocks the Android permissions that libraries add', () => {
    expect(listAndroidPermissions().blocked).toEqual([
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('asks iOS only for the camera and photos', () => {
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      // expo-dev-client adds this key, and a build phase that removes it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has Sign in with Apple as its only entitlement', () => {
    expect(ios.entitlements).toEqual({ 'com.apple.developer.applesignin': ['Default'] });
  });

  it('includes the stored essays in the system backup on both platforms', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  it('does not mirror the layout on a right-to-left Android phone', () => {
    expect(android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('false');
  });

  it("raises Android's storage limit", () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '500',
    });
  });
});

it('registers the URL scheme of GOOGLE_IOS_CLIENT_ID', () => {
  const { ios } = introspectConfig({ GOOGLE_IOS_CLIENT_ID: '123-abc.apps.googleusercontent.com' });

  expect(ios.infoPlist.CFBundleURLTypes).toContainEqual({
    CFBundleURLSchemes: ['com.googleusercontent.apps.123-abc'],
  });
});
