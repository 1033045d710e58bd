import { randomUUID } from 'node:crypto';

import type { StorePurchase } from '../../src/services/billingClient';

export const STORE_PRODUCTS = [
  { productId: 'credits_10', displayPrice: '£3.99', price: 3.99, currency: 'GBP' },
  { productId: 'credits_30', displayPrice: '£8.99', price: 8.99, currency: 'GBP' },
  { productId: 'credits_100', displayPrice: '£19.99', price: 19.99, currency: 'GBP' },
];

export function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return {
    id: randomUUID(),
    store: 'google',
    productId: 'credits_30',
    receipt: 'receipt-1',
    isPending: false,
    finish: jest.fn(async () => {}),
    ...overrides,
  };
}

/** A store that sells every pack, accepts every payment and holds no unfinished purchase. */
export function createFakeBillingClient() {
  return {
    listProducts: jest.fn(async () => STORE_PRODUCTS),
    buyProduct: jest.fn(async (productId: string) => buildPurchase({ productId })),
    listUnfinishedPurchases: jest.fn(async (): Promise<StorePurchase[]> => []),
    setPurchaseListener: jest.fn(),
  };
}
