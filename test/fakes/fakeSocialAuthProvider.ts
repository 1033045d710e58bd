import { Platform } from 'react-native';

/** A user who accepts every request from Google and Apple. */
export function createFakeSocialAuthProvider() {
  return {
    isAppleAvailable: Platform.OS === 'ios',
    requestGoogleIdToken: jest.fn().mockResolvedValue('google-id-token'),
    requestAppleAuthorization: jest.fn().mockResolvedValue({
      idToken: 'apple-id-token',
      rawNonce: 'raw-nonce',
      authorizationCode: 'apple-code',
    }),
  };
}
