import { millisecondsInDay } from 'date-fns/constants';

import { ensureProfile } from '../../functions/src/profile/ensureProfile';
import { verifyPurchase } from '../../functions/src/purchases/verifyPurchase';
import { createAuthUser } from '../support/server/accounts';
import { getOutcome } from '../support/server/outcomes';
import { buildPurchaseRequest } from '../support/server/purchases';
import { advanceClock } from '../support/server/scriptedContext';
import { createIsolatedContext } from '../support/server/testContext';

let context;

beforeEach(() => {
  context = { ...createIsolatedContext(), getNow: () => Date.UTC(2027, 0, 15, 12) };
});

async function createTester() {
  const tester = await createAuthUser();
  await ensureProfile(context, tester.id);
  return tester;
}

/** A test purchase of the 100-credit pack, unless `fields` says otherwise. */
async function buyPack(tester, fields) {
  const purchase = { productId: 'credits_100', isTest: true, ...fields };
  const request = await buildPurchaseRequest(tester, purchase, context);
  return getOutcome(verifyPurchase(context, tester.id, request));
}

describe('after an account has 300 test credits in one day', () => {
  let tester;

  beforeEach(async () => {
    tester = await createTester();
    await buyPack(tester, { quantity: 3 });
  });

  it('refuses its next test purchase', async () => {
    expect(await buyPack(tester, { productId: 'credits_10' })).toBe('daily-limit-reached');
  });

  it('credits the refused purchase on the next day', async () => {
    await buyPack(tester, { transactionId: 'refused' });
    context = advanceClock(context, millisecondsInDay);

    await buyPack(tester, { transactionId: 'refused' });

    expect((await ensureProfile(context, tester.id)).balanceTenths).toBe(4030);
  });

  it('credits its paid purchase', async () => {
    expect(await buyPack(tester, { isTest: false })).toBe('succeeded');
  });

  it("credits another account's test purchase", async () => {
    expect(await buyPack(await createTester())).toBe('succeeded');
  });
});

it('refuses a test purchase after 1,000 test credits across all accounts in one day', async () => {
  for (const quantity of [3, 3, 3, 1]) await buyPack(await createTester(), { quantity });

  expect(await buyPack(await createTester())).toBe('daily-limit-reached');
});
