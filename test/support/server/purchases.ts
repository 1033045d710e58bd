import { randomUUID } from 'node:crypto';

import type { VerifiedPurchase } from '../../../functions/src/purchases/receiptVerifier';
import { getProfile, type TestUser } from './accounts';
import { testContext } from './testContext';

/** A verifyPurchase request with a new receipt from the local store, for 10 credits by default. */
export async function buildPurchaseRequest(
  buyer: TestUser,
  fields: Partial<VerifiedPurchase> = {},
  context = testContext,
) {
  const purchase: VerifiedPurchase = {
    transactionId: randomUUID(),
    productId: 'credits_10',
    quantity: 1,
    state: 'purchased',
    isTest: false,
    accountToken: (await getProfile(buyer, context)).purchaseAccountToken,
    ...fields,
  };
  return {
    store: 'google' as const,
    productId: purchase.productId,
    receipt: JSON.stringify(purchase),
  };
}
