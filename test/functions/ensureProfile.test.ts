import { ensureProfile } from '../../functions/src/profile/ensureProfile';
import { getProfileRef } from '../../functions/src/profile/profileStore';
import { createAuthUser, createUser, listLedgerEntries } from '../support/server/accounts';
import { callFunction } from '../support/server/callables';
import { getOutcome } from '../support/server/outcomes';
import { testContext } from '../support/server/testContext';

it('creates a profile with 3 credits', async () => {
  const user = await createAuthUser();

  expect(await callFunction('ensureProfile', {}, user)).toEqual({
    id: user.id,
    authUserId: user.id,
    createdAt: expect.any(Number),
    defaultMode: 'general',
    balanceTenths: 30,
    level: 'beginner',
    purchaseAccountToken: expect.stringMatching(/^[\da-f-]{36}$/),
  });
});

it('grants the credits once to simultaneous calls', async () => {
  const user = await createAuthUser();

  await Promise.all([1, 2, 3].map(() => callFunction('ensureProfile', {}, user)));

  expect(await listLedgerEntries(user)).toMatchObject([{ reason: 'signup', deltaTenths: 30 }]);
});

it('does not refill a spent balance', async () => {
  const user = await createUser({ balanceTenths: 0 });

  expect(await ensureProfile(testContext, user.id)).toMatchObject({ balanceTenths: 0 });
});

it('creates no profile for a deleted user', async () => {
  const user = await createAuthUser();
  await testContext.auth.deleteUser(user.id);

  expect(await getOutcome(ensureProfile(testContext, user.id))).toBe('account-deleted');
  expect((await getProfileRef(testContext, user.id).get()).exists).toBe(false);
});
