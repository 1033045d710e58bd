import { signInWithAppleToken, signInWithGoogleToken } from '../firebase/socialSignIn';
import { getServices } from '../services/services';

// Cancelling is not an error: each function then resolves with the user still signed out.

export async function signInWithGoogle(): Promise<void> {
  const idToken = await getServices().socialAuthProvider.requestGoogleIdToken();
  if (idToken) await signInWithGoogleToken(idToken);
}

export async function signInWithApple(): Promise<void> {
  const authorization = await getServices().socialAuthProvider.requestAppleAuthorization();
  if (authorization) await signInWithAppleToken(authorization.idToken, authorization.rawNonce);
}
