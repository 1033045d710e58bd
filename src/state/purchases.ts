import { listCreditOffers, type CreditOffer } from '../domain/creditOffers';
import { CREDIT_PACKS } from '../domain/creditPacks';
import { callAsUser } from '../firebase/callables';
import { getErrorReason } from '../firebase/callError';
import { BillingError, type BillingFailure, type StorePurchase } from '../services/billingClient';
import { getServices } from '../services/services';
import { createUserStore } from './createUserStore';
import { callAndCacheBalance } from './profile';
import { runInBackground } from './runInBackground';

const REFUSAL_REASONS = [
  'receipt-invalid',
  'receipt-revoked',
  'receipt-pending',
  'receipt-wrong-account',
] as const;

/** `unconfirmed` means that the store has the payment and the server has not yet answered. */
export type PurchaseOutcome =
  BillingFailure | (typeof REFUSAL_REASONS)[number] | 'unconfirmed' | 'credited' | 'duplicate';

const FINAL_OUTCOMES: PurchaseOutcome[] = ['credited', 'duplicate', 'receipt-revoked'];

export interface PurchaseResult {
  outcome: PurchaseOutcome;
  creditedTenths?: number;
}

interface PurchaseState {
  step: 'idle' | 'paying' | 'confirming';
  latestResult?: PurchaseResult;
}

export const usePurchaseStore = createUserStore<PurchaseState>({ step: 'idle' });

/** One purchase can arrive from the payment sheet, the listener and a replay at the same time. */
const confirmationsByPurchaseId = new Map<string, Promise<void>>();

export async function fetchCreditOffers(): Promise<CreditOffer[]> {
  const productIds = CREDIT_PACKS.map((pack) => pack.productId);
  const offers = listCreditOffers(await getServices().billingClient.listProducts(productIds));
  if (offers.length === 0) throw new BillingError('unavailable');
  return offers;
}

/** Rejects, before any payment, if the server is unreachable. Otherwise sets `latestResult`. */
export async function buyCredits(userId: string, productId: string): Promise<void> {
  usePurchaseStore.setStateFor(userId, { step: 'paying', latestResult: undefined });
  try {
    // The cached token is not used, so nobody pays for an account deleted on another phone.
    const { purchaseAccountToken } = await callAsUser(userId, 'ensureProfile', {});
    const purchase = await getServices().billingClient.buyProduct(productId, purchaseAccountToken);
    usePurchaseStore.setStateFor(userId, { step: 'confirming' });
    await confirmPurchaseOnce(userId, purchase);
  } catch (error) {
    if (!(error instanceof BillingError)) throw error;
    setLatestResult(userId, { outcome: error.failure });
    if (error.failure === 'already-owned') await replayUnfinishedPurchases(userId);
  } finally {
    usePurchaseStore.setStateFor(userId, { step: 'idle' });
  }
}

/** Confirms each purchase that the store holds unfinished, and each that it reports later. */
export async function replayUnfinishedPurchases(userId: string): Promise<void> {
  const { billingClient } = getServices();
  billingClient.setPurchaseListener((purchase) =>
    runInBackground(confirmPurchaseOnce(userId, purchase)),
  );
  const purchases = await billingClient.listUnfinishedPurchases().catch(ignoreBillingError);
  for (const purchase of purchases ?? []) await confirmPurchaseOnce(userId, purchase);
}

export function dismissPurchaseResult(userId: string): void {
  setLatestResult(userId, undefined);
}

async function confirmPurchaseOnce(userId: string, purchase: StorePurchase): Promise<void> {
  if (purchase.isPending) {
    setLatestResult(userId, { outcome: 'pending' });
    return;
  }
  if (!confirmationsByPurchaseId.has(purchase.id)) {
    const confirmation = confirmPurchase(userId, purchase).finally(() =>
      confirmationsByPurchaseId.delete(purchase.id),
    );
    confirmationsByPurchaseId.set(purchase.id, confirmation);
  }
  await confirmationsByPurchaseId.get(purchase.id);
}

/** A purchase that any account might still be credited for stays unfinished, and is replayed. */
async function confirmPurchase(userId: string, purchase: StorePurchase): Promise<void> {
  const result = await verifyPurchase(userId, purchase);
  setLatestResult(userId, result);
  if (FINAL_OUTCOMES.includes(result.outcome)) await purchase.finish().catch(ignoreBillingError);
}

async function verifyPurchase(
  userId: string,
  { store, productId, receipt }: StorePurchase,
): Promise<PurchaseResult> {
  try {
    return await callAndCacheBalance(userId, 'verifyPurchase', { store, productId, receipt });
  } catch (error) {
    const refusal = REFUSAL_REASONS.find((reason) => reason === getErrorReason(error));
    return { outcome: refusal ?? 'unconfirmed' };
  }
}

function setLatestResult(userId: string, latestResult: PurchaseResult | undefined): void {
  usePurchaseStore.setStateFor(userId, { latestResult });
}

/** For a store request that the next replay repeats. */
function ignoreBillingError(error: unknown): undefined {
  if (!(error instanceof BillingError)) throw error;
}
