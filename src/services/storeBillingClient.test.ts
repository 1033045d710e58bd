import * as iap from 'expo-iap';
import { Platform } from 'react-native';

import { storeBillingClient } from './storeBillingClient';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(async () => true),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
}));

const PURCHASE = {
  id: 'purchase-1',
  productId: 'credits_10',
  purchaseState: 'purchased',
  purchaseToken: 'token-1',
};

function buyProduct(purchase = PURCHASE) {
  iap.requestPurchase.mockResolvedValue(Platform.select({ ios: purchase, android: [purchase] }));
  return storeBillingClient.buyProduct('credits_10', 'account-token');
}

it("lists a product with the store's own price", async () => {
  iap.fetchProducts.mockResolvedValue([
    { id: 'credits_10', displayPrice: '3,99 €', price: 3.99, currency: 'EUR' },
  ]);

  expect(await storeBillingClient.listProducts(['credits_10'])).toEqual([
    { productId: 'credits_10', displayPrice: '3,99 €', price: 3.99, currency: 'EUR' },
  ]);
});

it('gives the account token to both stores', async () => {
  await buyProduct();

  expect(iap.requestPurchase).toHaveBeenLastCalledWith({
    type: 'in-app',
    request: {
      apple: { sku: 'credits_10', appAccountToken: 'account-token' },
      google: { skus: ['credits_10'], obfuscatedAccountId: 'account-token' },
    },
  });
});

it("returns the receipt with this platform's store", async () => {
  expect(await buyProduct()).toMatchObject({
    store: Platform.select({ ios: 'apple', android: 'google' }),
    receipt: 'token-1',
    isPending: false,
  });
});

it('marks an unpaid purchase as pending', async () => {
  expect((await buyProduct({ ...PURCHASE, purchaseState: 'pending' })).isPending).toBe(true);
});

it('finishes a purchase as a consumable', async () => {
  await (await buyProduct()).finish();

  expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: true });
});

it.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'already-owned'],
  ['billing-unavailable', 'unavailable'],
  ['purchase-error', 'failed'],
])('reports the error code %s as %s', async (code, failure) => {
  iap.requestPurchase.mockRejectedValueOnce({ code });

  await expect(buyProduct()).rejects.toMatchObject({ failure });
});

it('is unavailable when the phone forbids payments', async () => {
  iap.initConnection.mockResolvedValueOnce(false);

  await expect(buyProduct()).rejects.toMatchObject({ failure: 'unavailable' });
});

it("lists unfinished purchases through this platform's query", async () => {
  const query = Platform.select({
    ios: iap.getPendingTransactionsIOS,
    android: iap.getAvailablePurchases,
  });
  query.mockResolvedValue([PURCHASE]);

  expect(await storeBillingClient.listUnfinishedPurchases()).toMatchObject([{ id: 'purchase-1' }]);
});

it('removes the earlier listener when it sets a new one', () => {
  const subscription = { remove: jest.fn() };
  iap.purchaseUpdatedListener.mockReturnValueOnce(subscription);
  storeBillingClient.setPurchaseListener(jest.fn());

  storeBillingClient.setPurchaseListener(jest.fn());

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
