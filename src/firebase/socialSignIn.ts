import {
  getAuth,
  GoogleAuthProvider,
  OAuthProvider,
  signInWithCredential,
  type AuthCredential,
} from 'firebase/auth';
import get from 'lodash/get';

import { convertToCallError } from './callError';

const APPLE_PROVIDER_ID = 'apple.com';

/** The address has an account, and Firebase does not trust this provider to prove the address. */
export class AccountExistsError extends Error {}

export function signInWithGoogleToken(idToken: string): Promise<void> {
  return signInWithProvider(GoogleAuthProvider.credential(idToken));
}

export function signInWithAppleToken(idToken: string, rawNonce: string): Promise<void> {
  return signInWithProvider(new OAuthProvider(APPLE_PROVIDER_ID).credential({ idToken, rawNonce }));
}

export async function isLinkedToApple(): Promise<boolean> {
  const auth = getAuth();
  await auth.authStateReady();
  const providers = auth.currentUser?.providerData ?? [];
  return providers.some(({ providerId }) => providerId === APPLE_PROVIDER_ID);
}

async function signInWithProvider(credential: AuthCredential): Promise<void> {
  try {
    await signInWithCredential(getAuth(), credential);
  } catch (cause) {
    if (get(cause, 'code') === 'auth/account-exists-with-different-credential') {
      throw new AccountExistsError(`${credential.providerId} cannot be linked`, { cause });
    }
    throw convertToCallError(cause);
  }
}
