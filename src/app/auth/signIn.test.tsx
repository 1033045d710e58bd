import { act, fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { rejectWith, rejectWithNetworkError, stubCallable } from '../../../test/fakes/fakeFirebase';
import { buildProfile, USER_ID } from '../../../test/fixtures/records';
import { launchApp, pressButton, setIsOnline } from '../../../test/support/app/renderApp';

async function requestCode(email) {
  await launchApp();
  await pressButton('Skip');
  await userEvent.paste(screen.getByLabelText('Email address'), email);
  await pressButton('Email me a code');
}

async function enterCode(code) {
  stubCallable('requestSignInCode', () => ({}));
  await requestCode('learner@example.com');
  await fireEventAsync.changeText(await screen.findByLabelText('Sign-in code'), code);
}

it('leads from the third intro card to sign-in', async () => {
  await launchApp();

  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Get started');

  expect(screen.getByRole('heading', { name: 'Sign in or join' })).toBeOnTheScreen();
});

it('announces each intro card', async () => {
  await launchApp();

  await pressButton('Next');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    expect.stringMatching(/^Type it, or scan your own page/),
  );
});

if (Platform.OS === 'android') {
  it("returns to the previous intro card on Android's back action", async () => {
    await launchApp();
    await pressButton('Next');

    await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(screen.getByRole('heading', { name: /^See exactly what/ })).toBeOnTheScreen();
  });
}

it('sends a pasted address trimmed and in lower case', async () => {
  const requestSignInCode = stubCallable('requestSignInCode', () => ({}));

  await requestCode(' Learner@Example.com\u00a0');

  expect(requestSignInCode).toHaveBeenCalledWith({ email: 'learner@example.com' });
});

it('explains an invalid address beside the field', async () => {
  await requestCode('learner@');

  expect(screen.getByRole('alert', { name: /Enter an email address/ })).toBeOnTheScreen();
});

it('says that the user is offline when sign-in is unreachable', async () => {
  stubCallable('requestSignInCode', rejectWithNetworkError);

  await requestCode('learner@example.com');

  expect(await screen.findByRole('alert', { name: /You're offline/ })).toBeOnTheScreen();
});

it('shows one offline notice when the connection drops during a request', async () => {
  stubCallable('requestSignInCode', rejectWithNetworkError);
  await requestCode('learner@example.com');

  await setIsOnline(false);

  expect(screen.getAllByRole('alert', { name: /You're offline/ })).toHaveLength(1);
});

it('removes the error when the address is edited', async () => {
  stubCallable('requestSignInCode', () => rejectWith({ reason: 'mail-failed' }));
  await requestCode('learner@example.co');
  await screen.findByRole('alert', { name: /could not send the email/ });

  await userEvent.type(screen.getByLabelText('Email address'), 'm');

  expect(screen.queryByRole('alert')).toBeNull();
});

it('opens the code screen when a code was sent moments ago', async () => {
  stubCallable('requestSignInCode', () => rejectWith({ reason: 'code-resend-too-soon' }));

  await requestCode('learner@example.com');

  expect(await screen.findByLabelText('Sign-in code')).toBeOnTheScreen();
});

it('explains a wrong code', async () => {
  stubCallable('verifySignInCode', () => rejectWith({ reason: 'code-incorrect' }));

  await enterCode('000000');

  expect(await screen.findByRole('alert', { name: /That code is not right/ })).toBeOnTheScreen();
});

it('accepts a new code after a wrong one, with nothing to delete', async () => {
  const verifySignInCode = stubCallable('verifySignInCode', () =>
    rejectWith({ reason: 'code-incorrect' }),
  );
  await enterCode('000000');
  await screen.findByRole('alert');

  await userEvent.type(screen.getByLabelText('Sign-in code'), '123456');

  expect(verifySignInCode).toHaveBeenLastCalledWith({
    email: 'learner@example.com',
    code: '123456',
  });
});

it('opens Home with the balance after the right code', async () => {
  stubCallable('verifySignInCode', () => ({ customToken: USER_ID }));
  stubCallable('ensureProfile', () => buildProfile());

  await enterCode('123 456');

  expect(await screen.findByRole('button', { name: '3 credits' })).toBeOnTheScreen();
});
