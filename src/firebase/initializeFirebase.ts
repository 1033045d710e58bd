import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';

/** Creates the default Firebase app, which the other modules in this directory use. */
export function initializeFirebase(options: FirebaseOptions, persistence: Persistence): void {
  initializeAuth(initializeApp(options), { persistence });
}
