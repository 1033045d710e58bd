import { randomUUID } from 'node:crypto';

import { writeLedgerEntry } from '../../../functions/src/credits/ledger';
import { ensureProfile } from '../../../functions/src/profile/ensureProfile';
import { getProfileRef, runProfileTransaction } from '../../../functions/src/profile/profileStore';
import { runWithQuota } from '../../../functions/src/quotas/runWithQuota';
import { creditTxSchema } from '../../../src/domain/credits';
import { LEDGER_COLLECTION, profileSchema, type Level } from '../../../src/domain/profile';
import { testContext } from './testContext';

export interface TestUser {
  id: string;
  email: string;
}

/** Each function takes a user or an email address. */
type Account = TestUser | string;

export function createEmail() {
  return `learner-${randomUUID()}@example.com`;
}

/** A user who has signed in but has no profile yet. */
export async function createAuthUser(email = createEmail()): Promise<TestUser> {
  const { uid } = await testContext.auth.createUser({ email, emailVerified: true });
  return { id: uid, email };
}

export async function createUser(options: { email?: string; balanceTenths?: number } = {}) {
  const user = await createAuthUser(options.email);
  await ensureProfile(testContext, user.id);
  if (options.balanceTenths !== undefined) await setBalanceTenths(user, options.balanceTenths);
  return user;
}

export async function getUserId(account: Account) {
  if (typeof account !== 'string') return account.id;
  return (await testContext.auth.getUserByEmail(account)).uid;
}

export async function getProfile(account: Account, context = testContext) {
  const snapshot = await getProfileRef(context, await getUserId(account)).get();
  return profileSchema.parse(snapshot.data());
}

export async function getBalanceTenths(account: Account, context = testContext) {
  return (await getProfile(account, context)).balanceTenths;
}

/** Writes the difference to the ledger, so the ledger still sums to the balance. */
export async function setBalanceTenths(account: Account, tenths: number, context = testContext) {
  await runProfileTransaction(context, await getUserId(account), async (transaction, profile) => {
    const deltaTenths = tenths - profile.balanceTenths;
    if (deltaTenths === 0) return;
    const reason = deltaTenths > 0 ? 'purchase' : 'analysis';
    writeLedgerEntry(context, transaction, profile, { deltaTenths, reason, ref: randomUUID() });
  });
}

export async function setLevel(account: Account, level: Level) {
  await getProfileRef(testContext, await getUserId(account)).update({ level });
}

/** Uses `count` of today's generated prompts. */
export async function consumePromptQuota(account: Account, count: number) {
  const userId = await getUserId(account);
  const quota = { name: 'prompts', maxCount: Infinity, period: 'day' } as const;
  for (let index = 0; index < count; index += 1) {
    await runWithQuota(testContext, userId, quota, async () => {});
  }
}

/** Oldest first. */
export async function listLedgerEntries(account: Account, context = testContext) {
  const ledgerRef = getProfileRef(context, await getUserId(account)).collection(LEDGER_COLLECTION);
  const { docs } = await ledgerRef.orderBy('createdAt').get();
  return docs.map((document) => creditTxSchema.parse(document.data()));
}
