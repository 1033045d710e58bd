import {
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  initConnection,
  purchaseUpdatedListener,
  requestPurchase,
  type Purchase,
} from 'expo-iap';
import get from 'lodash/get';
import { Platform } from 'react-native';

import {
  BillingError,
  type BillingClient,
  type BillingFailure,
  type StorePurchase,
} from './billingClient';

const FAILURES_BY_CODE = new Map<unknown, BillingFailure>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.AlreadyOwned, 'already-owned'],
  [ErrorCode.DuplicatePurchase, 'already-owned'],
  [ErrorCode.BillingUnavailable, 'unavailable'],
  [ErrorCode.IapNotAvailable, 'unavailable'],
  [ErrorCode.InitConnection, 'unavailable'],
  [ErrorCode.ItemUnavailable, 'unavailable'],
  [ErrorCode.NetworkError, 'unavailable'],
  [ErrorCode.ServiceDisconnected, 'unavailable'],
  [ErrorCode.ServiceError, 'unavailable'],
  [ErrorCode.ServiceTimeout, 'unavailable'],
]);

let purchaseSubscription: { remove: () => void } | undefined;

export const storeBillingClient: BillingClient = {
  listProducts: async (skus) => {
    const products = await callStore(() => fetchProducts({ skus, type: 'in-app' }));
    return (products ?? []).map(({ id, displayPrice, price, currency }) => ({
      productId: id,
      displayPrice,
      price: price ?? undefined,
      currency,
    }));
  },

  buyProduct: async (sku, accountToken) => {
    const request = {
      apple: { sku, appAccountToken: accountToken },
      google: { skus: [sku], obfuscatedAccountId: accountToken },
    };
    const result = await callStore(() => requestPurchase({ type: 'in-app', request }));
    // iOS resolves with one purchase and Android with a list.
    const purchase = [result].flat().find((candidate) => candidate?.productId === sku);
    if (!purchase) throw new BillingError('failed');
    return convertPurchase(purchase);
  },

  listUnfinishedPurchases: async () => {
    const purchases = await callStore(() =>
      Platform.OS === 'ios' ? getPendingTransactionsIOS() : getAvailablePurchases(),
    );
    return purchases.map(convertPurchase);
  },

  setPurchaseListener: (listener) => {
    purchaseSubscription?.remove();
    purchaseSubscription = purchaseUpdatedListener((purchase) =>
      listener(convertPurchase(purchase)),
    );
  },
};

/** Connects before each request: an open connection is reused, and Play can drop one at any time. */
async function callStore<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  try {
    if (await initConnection()) return await sendRequest();
  } catch (error) {
    throw new BillingError(FAILURES_BY_CODE.get(get(error, 'code')) ?? 'failed', error);
  }
  // iOS answers false when Screen Time or a device profile forbids payments.
  throw new BillingError('unavailable');
}

function convertPurchase(purchase: Purchase): StorePurchase {
  return {
    id: purchase.id,
    store: Platform.OS === 'ios' ? 'apple' : 'google',
    productId: purchase.productId,
    receipt: purchase.purchaseToken ?? '',
    isPending: purchase.purchaseState === 'pending',
    // Without isConsumable, Play only acknowledges the purchase and never sells the pack again.
    finish: () => callStore(() => finishTransaction({ purchase, isConsumable: true })),
  };
}
