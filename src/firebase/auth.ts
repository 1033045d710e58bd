import { getAuth, onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import { callFunction } from './callables';
import { convertToCallError } from './callError';

export interface AuthUser {
  userId: string;
  email?: string;
}

export async function signInWithEmailCode(email: string, code: string): Promise<void> {
  const { customToken } = await callFunction('verifySignInCode', { email, code });
  await signInWithCustomToken(getAuth(), customToken).catch((error: unknown) => {
    throw convertToCallError(error);
  });
}

export function signOutUser(): Promise<void> {
  return signOut(getAuth());
}

/** Returns a function that unsubscribes. */
export function subscribeToAuthUser(listener: (user: AuthUser | undefined) => void): () => void {
  return onAuthStateChanged(getAuth(), (user) =>
    listener(user ? { userId: user.uid, email: user.email ?? undefined } : undefined),
  );
}
