import { Mutex } from 'async-mutex';

import { signOutUser } from '../firebase/auth';
import { callAsUser } from '../firebase/callables';
import { getErrorReason } from '../firebase/callError';
import { isLinkedToApple } from '../firebase/socialSignIn';
import { getServices } from '../services/services';
import { storedPendingAccountDeletion } from '../storage/accountDeletionRecords';
import { getUserScope } from '../storage/keys';
import { eraseScope, listRecordNames, removeRecords } from '../storage/records';
import { createUserStore } from './createUserStore';
import { isCurrentUser } from './session';

/** `isInterrupted` is true once a deletion has failed in a way that `resumeAccountDeletion` retries. */
export const useAccountDeletionStore = createUserStore({ isInterrupted: false });

const deletionMutex = new Mutex();

/** Resolves with nothing deleted if the user cancels Apple's confirmation. */
export async function deleteAccount(userId: string): Promise<void> {
  const { isAppleAvailable, requestAppleAuthorization } = getServices().socialAuthProvider;
  const needsAppleCode = isAppleAvailable && (await isLinkedToApple());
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
    if (isCurrentUser(userId)) await completeDeletion(userId);
    else await removeSignedOutAccount(userId);
  });
}

async function completeDeletion(userId: string, appleAuthorizationCode?: string): Promise<void> {
  try {
    await callAsUser(userId, 'deleteAccount', { appleAuthorizationCode });
  } catch (error) {
    const isServerUnchanged = getErrorReason(error) === 'apple-authorization-required';
    if (isServerUnchanged) await storedPendingAccountDeletion.remove('device');
    useAccountDeletionStore.setStateFor(userId, { isInterrupted: !isServerUnchanged });
    throw error;
  }
  await eraseScope(getUserScope(userId));
  if (isCurrentUser(userId)) await signOutUser();
  await storedPendingAccountDeletion.remove('device');
}

/**
 * Firebase signs a deleted user out, so this follows a lost reply. The user may instead have signed
 * out first and may return, so the scope stays writable, which it would not after `eraseScope`.
 */
async function removeSignedOutAccount(userId: string): Promise<void> {
  const scope = getUserScope(userId);
  await removeRecords(scope, await listRecordNames(scope));
  await storedPendingAccountDeletion.remove('device');
}
