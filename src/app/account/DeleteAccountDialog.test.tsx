import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import uniqueId from 'lodash/uniqueId';

import {
  rejectWith,
  rejectWithNetworkError,
  setAuthUser,
  stubCallable,
} from '../../../test/fakes/fakeFirebase';
import { createFakeSocialAuthProvider } from '../../../test/fakes/fakeSocialAuthProvider';
import { buildEssay } from '../../../test/fixtures/records';
import { seedAccount } from '../../../test/support/app/account';
import { launchApp, pressButton, setIsOnline } from '../../../test/support/app/renderApp';
import { storedPendingAccountDeletion } from '../../storage/accountDeletionRecords';

let deleteAccount;
let socialAuthProvider;
let userId;

beforeEach(() => {
  // An erased scope accepts no more writes, so each test needs a user of its own.
  userId = uniqueId('deleted-user-');
  socialAuthProvider = createFakeSocialAuthProvider();
  deleteAccount = stubCallable('deleteAccount', () => ({}));
});

async function openDialog({ providerIds = [] } = {}) {
  await seedAccount({ userId, essays: [buildEssay()], profile: { balanceTenths: 74 } });
  setAuthUser(userId, providerIds);
  await launchApp({ route: 'Settings', services: { socialAuthProvider } });
  await pressButton('Delete account');
}

async function confirmDeletion(options) {
  await openDialog(options);
  await pressButton('Delete everything');
}

async function hasStoredData(ownerId) {
  return (await AsyncStorage.getAllKeys()).some((key) => key.includes(`:${ownerId}:`));
}

async function reconnect() {
  await setIsOnline(false);
  await setIsOnline(true);
}

it('names the credits that will be lost', async () => {
  await openDialog();

  expect(screen.getByRole('alert', { name: 'You will lose your 7.4 credits.' })).toBeOnTheScreen();
});

it('offers no deletion while offline', async () => {
  await openDialog();

  await setIsOnline(false);

  expect(screen.queryByRole('button', { name: 'Delete everything' })).toBeNull();
});

it("signs out and erases only that user's data", async () => {
  await seedAccount({ userId: 'other-user' });

  await confirmDeletion();

  await screen.findByText('Greenpen');
  expect(await hasStoredData(userId)).toBe(false);
  expect(await hasStoredData('other-user')).toBe(true);
});

describe('after the call fails', () => {
  beforeEach(async () => {
    deleteAccount.mockImplementationOnce(rejectWithNetworkError);
    await confirmDeletion();
    await screen.findByRole('heading', { name: 'Not deleted yet' });
  });

  it('keeps the local data', async () => {
    expect(await hasStoredData(userId)).toBe(true);
  });

  it('finishes on reconnection', async () => {
    await reconnect();

    await waitFor(async () => expect(await hasStoredData(userId)).toBe(false));
  });

  it('erases the local data when Firebase signs the deleted user out', async () => {
    await act(async () => setAuthUser(undefined));

    await waitFor(async () => expect(await hasStoredData(userId)).toBe(false));
  });

  it('does not resume once the user has stopped it', async () => {
    await pressButton('Do not delete');

    await reconnect();

    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });

  it('keeps the local data when the user stops it and signs out', async () => {
    await pressButton('Do not delete');

    await act(async () => setAuthUser(undefined));

    await screen.findByText('Greenpen');
    expect(await hasStoredData(userId)).toBe(true);
  });
});

describe('for an Apple user', () => {
  const APPLE_USER = { providerIds: ['apple.com'] };

  beforeEach(() => {
    socialAuthProvider.isAppleAvailable = true;
  });

  it('sends a new authorization code', async () => {
    await confirmDeletion(APPLE_USER);

    expect(deleteAccount.mock.calls).toEqual([[{ appleAuthorizationCode: 'apple-code' }]]);
  });

  it('sends no code where Apple sign-in is not available', async () => {
    socialAuthProvider.isAppleAvailable = false;

    await confirmDeletion(APPLE_USER);

    expect(deleteAccount.mock.calls).toEqual([[{}]]);
  });

  it("deletes nothing when the user cancels Apple's sheet", async () => {
    socialAuthProvider.requestAppleAuthorization.mockResolvedValue(undefined);
    await confirmDeletion(APPLE_USER);

    await reconnect();

    expect(deleteAccount).not.toHaveBeenCalled();
  });

  it('asks for a new code to finish a deletion that an earlier launch began', async () => {
    await seedAccount({ userId });
    setAuthUser(userId, APPLE_USER.providerIds);
    await storedPendingAccountDeletion.write('device', userId);
    await launchApp({ services: { socialAuthProvider } });

    await pressButton('Delete everything');

    expect(deleteAccount.mock.calls).toEqual([[{ appleAuthorizationCode: 'apple-code' }]]);
  });

  it('does not resume a deletion whose code Apple refused', async () => {
    deleteAccount.mockImplementation(() => rejectWith({ reason: 'apple-authorization-required' }));
    await confirmDeletion(APPLE_USER);
    await screen.findByRole('alert', { name: /confirm with Apple/ });

    await reconnect();

    expect(deleteAccount).toHaveBeenCalledTimes(1);
  });
});
