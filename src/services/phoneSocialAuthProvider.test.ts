import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { signInAsync } from 'expo-apple-authentication';

import { phoneSocialAuthProvider } from './phoneSocialAuthProvider';

jest.mock('@react-native-google-signin/google-signin', () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication'),
  signInAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => 'raw-nonce',
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('./buildSettings', () => ({ getBuildSetting: (name) => name }));

const { requestAppleAuthorization, requestGoogleIdToken } = phoneSocialAuthProvider;

it("returns Google's ID token", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'success', data: { idToken: 'id-token' } });

  expect(await requestGoogleIdToken()).toBe('id-token');
});

it("returns undefined when the user cancels Google's sheet", async () => {
  GoogleSignin.signIn.mockResolvedValue({ type: 'cancelled', data: null });

  expect(await requestGoogleIdToken()).toBeUndefined();
});

it('sends Apple the hash of the nonce that it returns', async () => {
  signInAsync.mockImplementation(async ({ nonce }) => ({
    identityToken: `token with ${nonce}`,
    authorizationCode: 'code',
  }));

  expect(await requestAppleAuthorization()).toEqual({
    idToken: 'token with SHA-256(raw-nonce)',
    rawNonce: 'raw-nonce',
    authorizationCode: 'code',
  });
});

it("returns undefined when the user cancels Apple's sheet", async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

  expect(await requestAppleAuthorization()).toBeUndefined();
});

it('rejects with any other error from Apple', async () => {
  signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

  await expect(requestAppleAuthorization()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
});
