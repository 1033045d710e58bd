import { getBuildSetting } from './buildSettings';

jest.mock('expo-constants', () => ({
  expoConfig: { extra: { FIREBASE_APP_ID: 'app-1', FIREBASE_API_KEY: '' } },
}));

it('returns a setting that the build has', () => {
  expect(getBuildSetting('FIREBASE_APP_ID')).toBe('app-1');
});

it.each(['FIREBASE_API_KEY', 'GOOGLE_WEB_CLIENT_ID'])('names the missing setting %s', (name) => {
  expect(() => getBuildSetting(name)).toThrow(name);
});
