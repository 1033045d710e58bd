import { randomUUID } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { SIGNUP_GRANT_TENTHS } from '../../../src/domain/credits';
import { profileSchema, type Profile } from '../../../src/domain/profile';
import type { ServerContext } from '../context';
import { writeLedgerEntry } from '../credits/ledger';
import { refundOverdueRequests } from '../credits/refundOverdueRequests';
import { ServerError } from '../serverError';
import { getProfileRef } from './profileStore';

export async function ensureProfile(context: ServerContext, userId: string): Promise<Profile> {
  await refundOverdueRequests(context, userId);

  // The app calls this at every foreground, so the usual case takes no lock on the profile.
  const snapshot = await getProfileRef(context, userId).get();
  if (snapshot.exists) return profileSchema.parse(snapshot.data());

  return context.firestore.runTransaction((transaction) =>
    createProfileIfAbsent(context, transaction, userId),
  );
}

async function createProfileIfAbsent(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<Profile> {
  const snapshot = await transaction.get(getProfileRef(context, userId));
  if (snapshot.exists) return profileSchema.parse(snapshot.data());

  // A deleted user's ID token stays valid for up to an hour. Checking while the profile is locked
  // makes a concurrent deletion wait for this transaction and then remove what it wrote.
  const { users } = await context.auth.getUsers([{ uid: userId }]);
  if (users.length === 0) throw new ServerError('account-deleted', 'the auth user does not exist');

  const profile: Profile = {
    id: userId,
    authUserId: userId,
    createdAt: context.getNow(),
    defaultMode: 'general',
    balanceTenths: 0,
    level: 'beginner',
    purchaseAccountToken: randomUUID(),
  };
  transaction.create(snapshot.ref, profile);
  return writeLedgerEntry(context, transaction, profile, {
    deltaTenths: SIGNUP_GRANT_TENTHS,
    reason: 'signup',
    ref: userId,
  });
}
