import { getAuth } from 'firebase/auth';
import { Platform } from 'react-native';

import type { SocialAuthProvider } from '../../src/services/socialAuthProvider';
import { createDialogRequests } from '../createDialogRequests';

export const emailRequests = createDialogRequests<string>();

export const emulatorSocialAuthProvider: SocialAuthProvider = {
  isAppleAvailable: Platform.OS !== 'android',
  requestGoogleIdToken: () => requestIdToken('Google'),
  requestAppleAuthorization: async () => {
    const idToken = await requestIdToken('Apple');
    return idToken
      ? { idToken, rawNonce: 'test-nonce', authorizationCode: 'test-code' }
      : undefined;
  },
};

/** The Auth emulator accepts a token's claims as plain JSON. */
async function requestIdToken(providerName: string): Promise<string | undefined> {
  // A signed-in user is confirming a deletion, and iOS cannot show a second dialog above that one.
  const email = getAuth().currentUser?.email ?? (await emailRequests.requestResponse(providerName));
  return email && JSON.stringify({ sub: `${providerName}:${email}`, email, email_verified: true });
}
