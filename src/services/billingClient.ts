import type { CallableRequest } from '../domain/callables';
import type { StoreProduct } from '../domain/creditOffers';

export interface StorePurchase extends CallableRequest<'verifyPurchase'> {
  id: string;
  /** True until the buyer has paid, for example in cash at a shop. */
  isPending: boolean;
  /** Tells the store that the credits are delivered. It then stops reporting the purchase. */
  finish: () => Promise<void>;
}

/** `already-owned` means that an earlier purchase of the same product is unfinished. */
export type BillingFailure = 'cancelled' | 'pending' | 'already-owned' | 'unavailable' | 'failed';

export class BillingError extends Error {
  readonly failure: BillingFailure;

  constructor(failure: BillingFailure, cause?: unknown) {
    super(`billing request ended with failure ${failure}`, { cause });
    this.failure = failure;
  }
}

/** Every promise, including that of `finish`, rejects only with a BillingError. */
export interface BillingClient {
  listProducts: (productIds: string[]) => Promise<StoreProduct[]>;
  /** Opens the store's payment sheet. `accountToken` must be a UUID. */
  buyProduct: (productId: string, accountToken: string) => Promise<StorePurchase>;
  listUnfinishedPurchases: () => Promise<StorePurchase[]>;
  /** Replaces any earlier listener. It also receives the purchases that `buyProduct` returns. */
  setPurchaseListener: (listener: (purchase: StorePurchase) => void) => void;
}
