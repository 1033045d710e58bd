import { createHash } from 'node:crypto';

import type { DocumentReference } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import { CREDIT_PACKS } from '../../../src/domain/creditPacks';
import { PROFILES_COLLECTION, type Profile } from '../../../src/domain/profile';
import type { ServerContext } from '../context';
import { writeLedgerEntry } from '../credits/ledger';
import { runProfileTransaction } from '../profile/profileStore';
import { ServerError } from '../serverError';
import { countTestCredits } from './countTestCredits';
import type { StoreName, VerifiedPurchase } from './receiptVerifier';

export async function verifyPurchase(
  context: ServerContext,
  userId: string,
  { store, productId, receipt }: CallableRequest<'verifyPurchase'>,
): Promise<CallableResponse<'verifyPurchase'>> {
  const pack = CREDIT_PACKS.find((candidate) => candidate.productId === productId);
  if (!pack) throw new ServerError('receipt-invalid', 'productId is not a credit pack');

  const verifier = await context.loadReceiptVerifier(store);
  const purchase = await verifier.verifyReceipt(receipt, productId);
  assertPaid(purchase, productId);

  const receiptRef = getReceiptRef(context, store, purchase.transactionId);
  return runProfileTransaction(context, userId, async (transaction, profile) => {
    if ((await transaction.get(receiptRef)).exists) {
      return { outcome: 'duplicate', creditedTenths: 0, balanceTenths: profile.balanceTenths };
    }
    await assertNoOtherBuyer(context, purchase, profile);

    const creditedTenths = pack.creditTenths * purchase.quantity;
    if (purchase.isTest) await countTestCredits(context, transaction, userId, creditedTenths);
    transaction.create(receiptRef, { store, productId, createdAt: context.getNow() });
    const { balanceTenths } = writeLedgerEntry(context, transaction, profile, {
      deltaTenths: creditedTenths,
      reason: 'purchase',
      ref: receiptRef.id,
    });
    return { outcome: 'credited', creditedTenths, balanceTenths };
  });
}

/** The record names no user, so it can outlive the account and still block a second credit. */
function getReceiptRef(
  { firestore }: ServerContext,
  store: StoreName,
  transactionId: string,
): DocumentReference {
  const receiptId = createHash('sha256').update(`${store}:${transactionId}`).digest('hex');
  return firestore.collection('receipts').doc(receiptId);
}

function assertPaid({ productId, state }: VerifiedPurchase, expectedProductId: string): void {
  if (productId !== expectedProductId) {
    throw new ServerError(
      'receipt-invalid',
      `productId must be ${expectedProductId}, got ${productId}`,
    );
  }
  if (state === 'pending') throw new ServerError('receipt-pending', 'the payment is not complete');
  if (state === 'revoked') throw new ServerError('receipt-revoked', 'the purchase was revoked');
}

/** A promo code, or a payment whose account is deleted, goes to the first account that sends it. */
async function assertNoOtherBuyer(
  { firestore }: ServerContext,
  { accountToken }: VerifiedPurchase,
  profile: Profile,
): Promise<void> {
  if (!accountToken || accountToken === profile.purchaseAccountToken) return;

  const buyers = await firestore
    .collection(PROFILES_COLLECTION)
    .where('purchaseAccountToken', '==', accountToken)
    .get();
  if (!buyers.empty) {
    throw new ServerError('receipt-wrong-account', 'accountToken belongs to another account');
  }
}
