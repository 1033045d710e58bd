import type { CallableName } from '../../src/domain/callables';
import type { ErrorDetails } from '../../src/domain/errorReasons';

/** The parts of the firebase package that the app calls, in memory, for screen and state tests. */

const authListeners = new Set<(user: unknown) => void>();
const callableStubs = new Map<string, jest.Mock>();
const auth = { currentUser: null as unknown, authStateReady: async () => {} };

export function setAuthUser(userId: string | undefined, providerIds: string[] = []) {
  auth.currentUser = userId
    ? {
        uid: userId,
        email: `${userId}@example.com`,
        providerData: providerIds.map((providerId) => ({ providerId })),
        getIdToken: async () => 'token',
      }
    : null;
  authListeners.forEach((listener) => listener(auth.currentUser));
}

/** Returns the mock, whose calls are the requests that the app sent. */
export function stubCallable(name: CallableName, handler: (request: never) => unknown) {
  const stub = jest.fn(handler);
  callableStubs.set(name, stub);
  return stub;
}

export function rejectWith(details: ErrorDetails) {
  return Promise.reject({ code: 'functions/failed-precondition', details });
}

export function rejectWithNetworkError() {
  return Promise.reject({ code: 'functions/internal', message: 'internal [0]' });
}

export function resetFakeFirebase() {
  callableStubs.clear();
  authListeners.clear();
  auth.currentUser = null;
}

export const fakeAuthModule = {
  getAuth: () => auth,
  onAuthStateChanged(_auth: unknown, listener: (user: unknown) => void) {
    authListeners.add(listener);
    listener(auth.currentUser);
    return () => authListeners.delete(listener);
  },
  /** The token is the user id. */
  signInWithCustomToken: async (_auth: unknown, token: string) => setAuthUser(token),
  signInWithCredential: jest.fn(),
  signOut: async () => setAuthUser(undefined),
  GoogleAuthProvider: { credential: (idToken: string) => ({ providerId: 'google.com', idToken }) },
  OAuthProvider: function (providerId: string) {
    return { credential: (tokens: object) => ({ providerId, ...tokens }) };
  },
};

export const fakeFunctionsModule = {
  getFunctions: () => ({}),
  httpsCallable: (_functions: unknown, name: string) => async (request: unknown) => ({
    data: await (callableStubs.get(name) ?? rejectWithNetworkError)(request),
  }),
};

export const fakeFirestoreModule = Object.fromEntries(
  [
    'collection',
    'doc',
    'getDocs',
    'getFirestore',
    'limit',
    'orderBy',
    'query',
    'startAfter',
    'updateDoc',
  ].map((name) => [name, jest.fn()]),
);
