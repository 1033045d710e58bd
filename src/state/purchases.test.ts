import { waitFor } from '@testing-library/react-native';

import { buildPurchase, createFakeBillingClient } from '../../test/fakes/fakeBillingClient';
import { rejectWith, rejectWithNetworkError, stubCallable } from '../../test/fakes/fakeFirebase';
import { USER_ID } from '../../test/fixtures/records';
import { openAccount } from '../../test/support/app/account';
import { BillingError } from '../services/billingClient';
import { provideServices } from '../services/services';
import { useProfileStore } from './profile';
import { buyCredits, replayUnfinishedPurchases, usePurchaseStore } from './purchases';

const CREDITED = { outcome: 'credited', creditedTenths: 300, balanceTenths: 330 };

let billingClient;
let purchase;
let verifyPurchase;

beforeEach(async () => {
  purchase = buildPurchase();
  billingClient = createFakeBillingClient();
  billingClient.buyProduct.mockResolvedValue(purchase);
  billingClient.listUnfinishedPurchases.mockResolvedValue([purchase]);
  provideServices({ billingClient });
  await openAccount();
  verifyPurchase = stubCallable('verifyPurchase', () => CREDITED);
});

function getBalanceTenths() {
  return useProfileStore.getState().profile.balanceTenths;
}

it.each([
  ['credited', () => CREDITED],
  ['duplicate', () => ({ ...CREDITED, outcome: 'duplicate', creditedTenths: 0 })],
  ['receipt-revoked', () => rejectWith({ reason: 'receipt-revoked' })],
])('finishes a purchase when the server answers %s', async (_answer, respond) => {
  verifyPurchase.mockImplementation(respond);

  await buyCredits(USER_ID, 'credits_30');

  expect(purchase.finish).toHaveBeenCalledTimes(1);
});

it.each([
  'receipt-invalid',
  'receipt-pending',
  'receipt-wrong-account',
  'store-unavailable',
  'daily-limit-reached',
])('leaves a purchase unfinished when the server answers %s', async (reason) => {
  verifyPurchase.mockImplementation(() => rejectWith({ reason }));

  await buyCredits(USER_ID, 'credits_30');

  expect(purchase.finish).not.toHaveBeenCalled();
});

it('takes no payment while the server is unreachable', async () => {
  stubCallable('ensureProfile', rejectWithNetworkError);

  await expect(buyCredits(USER_ID, 'credits_30')).rejects.toMatchObject({
    details: { reason: 'offline' },
  });

  expect(billingClient.buyProduct).not.toHaveBeenCalled();
});

it('does not send a pending purchase to the server', async () => {
  purchase.isPending = true;

  await replayUnfinishedPurchases(USER_ID);

  expect(verifyPurchase).not.toHaveBeenCalled();
});

it('verifies a purchase once when two replays find it together', async () => {
  await Promise.all([replayUnfinishedPurchases(USER_ID), replayUnfinishedPurchases(USER_ID)]);

  expect(verifyPurchase.mock.calls).toEqual([
    [{ store: 'google', productId: 'credits_30', receipt: 'receipt-1' }],
  ]);
});

it('credits a purchase that the store reports later', async () => {
  billingClient.listUnfinishedPurchases.mockResolvedValue([]);
  await replayUnfinishedPurchases(USER_ID);
  const [listener] = billingClient.setPurchaseListener.mock.lastCall;

  listener(purchase);

  await waitFor(() => expect(getBalanceTenths()).toBe(330));
});

it('credits the earlier purchase when the store says that the pack is already owned', async () => {
  billingClient.buyProduct.mockRejectedValue(new BillingError('already-owned'));

  await buyCredits(USER_ID, 'credits_30');

  expect(getBalanceTenths()).toBe(330);
});

it('reports the credit even when the store fails to finish the purchase', async () => {
  purchase.finish.mockRejectedValue(new BillingError('unavailable'));

  await buyCredits(USER_ID, 'credits_30');

  expect(usePurchaseStore.getState().latestResult.outcome).toBe('credited');
});

it("does not send one user's purchase after another has signed in", async () => {
  await openAccount({ userId: 'user-2' });

  await replayUnfinishedPurchases(USER_ID);

  expect(verifyPurchase).not.toHaveBeenCalled();
});
