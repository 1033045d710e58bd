import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { PROFILES_COLLECTION, profileSchema, type Profile } from '../../../src/domain/profile';
import type { ServerContext } from '../context';
import { ServerError } from '../serverError';

/** Every record of a user is this document or lies beneath it. */
export function getProfileRef({ firestore }: ServerContext, userId: string): DocumentReference {
  return firestore.collection(PROFILES_COLLECTION).doc(userId);
}

/**
 * Every write beneath a profile goes through here. It rejects with `account-deleted` once the
 * profile is gone, so a call in flight cannot leave records behind a deleted account.
 */
export function runProfileTransaction<Result>(
  context: ServerContext,
  userId: string,
  update: (transaction: Transaction, profile: Profile) => Promise<Result>,
): Promise<Result> {
  return context.firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getProfileRef(context, userId));
    if (!snapshot.exists) throw new ServerError('account-deleted', 'the caller has no profile');
    return update(transaction, profileSchema.parse(snapshot.data()));
  });
}
