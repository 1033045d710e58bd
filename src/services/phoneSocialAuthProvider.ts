import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import get from 'lodash/get';
import { Platform } from 'react-native';

import { getBuildSetting } from './buildSettings';
import type { AppleAuthorization, SocialAuthProvider } from './socialAuthProvider';

export const phoneSocialAuthProvider: SocialAuthProvider = {
  isAppleAvailable: Platform.OS === 'ios',
  requestGoogleIdToken,
  requestAppleAuthorization,
};

async function requestGoogleIdToken(): Promise<string | undefined> {
  GoogleSignin.configure({
    webClientId: getBuildSetting('GOOGLE_WEB_CLIENT_ID'),
    iosClientId: Platform.OS === 'ios' ? getBuildSetting('GOOGLE_IOS_CLIENT_ID') : undefined,
  });
  await GoogleSignin.hasPlayServices();
  const response = await GoogleSignin.signIn();
  if (response.type === 'cancelled') return undefined;

  // Firebase keeps the session. Google's own would skip the account chooser at the next sign-in.
  await GoogleSignin.signOut();
  const { idToken } = response.data;
  if (!idToken) throw new Error('Google returned no idToken for GOOGLE_WEB_CLIENT_ID');
  return idToken;
}

async function requestAppleAuthorization(): Promise<AppleAuthorization | undefined> {
  const rawNonce = randomUUID();
  try {
    const { identityToken, authorizationCode } = await signInAsync({
      requestedScopes: [AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce),
    });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or no authorizationCode');
    }
    return { idToken: identityToken, rawNonce, authorizationCode };
  } catch (error) {
    if (get(error, 'code') === 'ERR_REQUEST_CANCELED') return undefined;
    throw error;
  }
}
