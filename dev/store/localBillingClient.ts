import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { VerifiedPurchase } from '../../functions/src/purchases/receiptVerifier';
import {
  BillingError,
  type BillingClient,
  type StorePurchase,
} from '../../src/services/billingClient';
import { defineCollection } from '../../src/storage/defineCollection';
import { createDialogRequests } from '../createDialogRequests';

export type PaymentOutcome =
  'paid' | 'pending' | 'interrupted' | 'refunded' | 'forged' | 'failed' | 'unavailable';

const PRODUCTS = [
  { productId: 'credits_10', displayPrice: '£3.99', price: 3.99, currency: 'GBP' },
  { productId: 'credits_30', displayPrice: '£8.99', price: 8.99, currency: 'GBP' },
  { productId: 'credits_100', displayPrice: '£19.99', price: 19.99, currency: 'GBP' },
];

const transactionSchema = z.object({ id: z.string(), productId: z.string(), receipt: z.string() });
const unfinishedTransactions = defineCollection('localStoreTransaction', transactionSchema);

// Held in memory, so after a restart each pending payment is complete and the store is available.
const pendingTransactionIds = new Set<string>();
let isAvailable = true;

export const paymentRequests = createDialogRequests<PaymentOutcome>();

export const localBillingClient: BillingClient = {
  listProducts: async () => (isAvailable ? PRODUCTS : []),
  buyProduct,
  listUnfinishedPurchases: async () =>
    (await unfinishedTransactions.readAll('device')).map(createPurchase),
  // No purchase changes its state while the app runs.
  setPurchaseListener: () => {},
};

async function buyProduct(productId: string, accountToken: string): Promise<StorePurchase> {
  const outcome = await paymentRequests.requestResponse(productId);
  isAvailable = outcome !== 'unavailable';
  if (outcome === undefined) throw new BillingError('cancelled');
  if (outcome === 'failed' || outcome === 'unavailable') throw new BillingError(outcome);

  const id = randomUUID();
  if (outcome === 'forged') return createPurchase({ id, productId, receipt: 'forged' });

  const state = outcome === 'refunded' ? 'revoked' : 'purchased';
  const record: VerifiedPurchase = {
    transactionId: id,
    productId,
    quantity: 1,
    state,
    isTest: false,
    accountToken,
  };
  const transaction = { id, productId, receipt: JSON.stringify(record) };
  if (outcome === 'pending') pendingTransactionIds.add(id);
  await unfinishedTransactions.write('device', id, transaction);

  // A killed app never receives the result.
  if (outcome === 'interrupted') return new Promise(() => {});
  return createPurchase(transaction);
}

function createPurchase(transaction: z.infer<typeof transactionSchema>): StorePurchase {
  return {
    ...transaction,
    store: 'google',
    isPending: pendingTransactionIds.has(transaction.id),
    finish: () => unfinishedTransactions.remove('device', transaction.id),
  };
}
