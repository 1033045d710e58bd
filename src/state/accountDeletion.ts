import { Mutex } from 'async-mutex';

import { signOutUser } from '../firebase/auth';
import { callAsUser } from '../firebase/callables';
import { isLinkedToApple } from '../firebase/socialSignIn';
import { getServices } from '../services/services';
import { storedPendingAccountDeletion } from '../storage/accountDeletionRecords';
import { getUserScope } from '../storage/keys';
import { eraseScope, listRecordNames, removeRecords } from '../storage/records';
import { createUserStore } from './createUserStore';
import { isCurrentUser } from './session';

interface AccountDeletionState {
  /** `interrupted` lasts until the deletion is finished or cancelled. */
  step: 'idle' | 'confirming' | 'interrupted';
  isDeleting: boolean;
}

export const useAccountDeletionStore = createUserStore<AccountDeletionState>({
  step: 'idle',
  isDeleting: false,
});

const deletionMutex = new Mutex();

export function requestDeletionConfirmation(userId: string): void {
  useAccountDeletionStore.setStateFor(userId, { step: 'confirming' });
}

/** Resolves with nothing deleted if the user cancels Apple's confirmation. */
export async function deleteAccount(userId: string): Promise<void> {
  const needsAppleCode = await isAppleCodeRequired();
  const { requestAppleAuthorization } = getServices().socialAuthProvider;
  const authorization = needsAppleCode ? await requestAppleAuthorization() : undefined;
  if (needsAppleCode && !authorization) return;

  await deletionMutex.runExclusive(async () => {
    await storedPendingAccountDeletion.write('device', userId);
    await completeDeletion(userId, authorization?.authorizationCode);
  });
}

/** Finishes an interrupted deletion. Call it once the session is restored, for a guest too. */
export function resumeAccountDeletion(): Promise<void> {
  return deletionMutex.runExclusive(async () => {
    const userId = await storedPendingAccountDeletion.read('device');
    if (!userId) return;
    if (!isCurrentUser(userId)) return removeSignedOutAccount(userId);

    useAccountDeletionStore.setStateFor(userId, { step: 'interrupted' });
    // An Apple code works once, and only the user can grant a new one.
    if (!(await isAppleCodeRequired())) await completeDeletion(userId);
  });
}

export function cancelAccountDeletion(userId: string): Promise<void> {
  return deletionMutex.runExclusive(async () => {
    const { step } = useAccountDeletionStore.getState();
    if (step === 'interrupted') await storedPendingAccountDeletion.remove('device');
    useAccountDeletionStore.setStateFor(userId, { step: 'idle' });
  });
}

/** The server needs the code to revoke Apple's tokens. An Android phone cannot obtain one. */
async function isAppleCodeRequired(): Promise<boolean> {
  return getServices().socialAuthProvider.isAppleAvailable && isLinkedToApple();
}

async function completeDeletion(userId: string, appleAuthorizationCode?: string): Promise<void> {
  useAccountDeletionStore.setStateFor(userId, { isDeleting: true });
  try {
    await callAsUser(userId, 'deleteAccount', { appleAuthorizationCode });
    await eraseScope(getUserScope(userId));
    if (isCurrentUser(userId)) await signOutUser();
    await storedPendingAccountDeletion.remove('device');
  } catch (error) {
    useAccountDeletionStore.setStateFor(userId, { step: 'interrupted', isDeleting: false });
    throw error;
  }
}

/**
 * Firebase signs a deleted user out, so this follows a lost reply. It also signs out a user whose
 * tokens are revoked and who may return, so the scope stays writable, unlike after `eraseScope`.
 */
async function removeSignedOutAccount(userId: string): Promise<void> {
  const scope = getUserScope(userId);
  await removeRecords(scope, await listRecordNames(scope));
  await storedPendingAccountDeletion.remove('device');
}
