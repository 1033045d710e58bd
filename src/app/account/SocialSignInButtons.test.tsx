import { screen } from '@testing-library/react-native';

import { fakeAuthModule, setAuthUser, stubCallable } from '../../../test/fakes/fakeFirebase';
import { createFakeSocialAuthProvider } from '../../../test/fakes/fakeSocialAuthProvider';
import { buildProfile, USER_ID } from '../../../test/fixtures/records';
import { launchApp, pressButton } from '../../../test/support/app/renderApp';

// The real button gets its role and label from iOS.
jest.mock('expo-apple-authentication', () => {
  const { Pressable } = require('react-native');
  return {
    ...jest.requireActual('expo-apple-authentication'),
    AppleAuthenticationButton: ({ onPress }) => (
      <Pressable role="button" aria-label="Continue with Apple" onPress={onPress} />
    ),
  };
});

const { signInWithCredential } = fakeAuthModule;

let socialAuthProvider;

beforeEach(() => {
  socialAuthProvider = createFakeSocialAuthProvider();
  signInWithCredential.mockReset().mockImplementation(async () => setAuthUser(USER_ID));
  stubCallable('ensureProfile', () => buildProfile());
});

async function openSignIn() {
  await launchApp({ services: { socialAuthProvider } });
  await pressButton('Skip');
}

async function continueWithGoogle() {
  await openSignIn();
  await pressButton('Continue with Google');
}

it('opens Home after a Google sign-in', async () => {
  await continueWithGoogle();

  expect(await screen.findByRole('button', { name: '3 credits' })).toBeOnTheScreen();
});

it("gives Firebase Apple's token with the raw nonce", async () => {
  socialAuthProvider.isAppleAvailable = true;
  await openSignIn();

  await pressButton('Continue with Apple');

  expect(signInWithCredential).toHaveBeenCalledWith(expect.anything(), {
    providerId: 'apple.com',
    idToken: 'apple-id-token',
    rawNonce: 'raw-nonce',
  });
});

it("leaves out Apple's button where Apple sign-in is not available", async () => {
  socialAuthProvider.isAppleAvailable = false;

  await openSignIn();

  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

it('shows no error when the user cancels', async () => {
  socialAuthProvider.requestGoogleIdToken.mockResolvedValue(undefined);

  await continueWithGoogle();

  expect(signInWithCredential).not.toHaveBeenCalled();
  expect(screen.queryByRole('alert')).toBeNull();
});

it.each([
  ['auth/account-exists-with-different-credential', /already has an account/],
  ['auth/network-request-failed', /You're offline/],
])('explains the error %s', async (code, message) => {
  signInWithCredential.mockRejectedValue({ code });

  await continueWithGoogle();

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});
