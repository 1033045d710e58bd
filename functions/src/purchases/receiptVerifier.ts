import { z } from 'zod';

import type { CallableRequest } from '../../../src/domain/callables';
import { describeFirstIssue, ServerError } from '../serverError';

export type StoreName = CallableRequest<'verifyPurchase'>['store'];

const verifiedPurchaseSchema = z.object({
  /** Unique within its store. */
  transactionId: z.string().min(1),
  productId: z.string(),
  quantity: z.int().min(1),
  state: z.enum(['purchased', 'pending', 'revoked']),
  /** True in Apple's sandbox and for a Play licence tester, where no money is paid. */
  isTest: z.boolean(),
  /** Absent when the purchase began outside the app, as a promo code does. */
  accountToken: z.string().toLowerCase().nullish(),
});
export type VerifiedPurchase = z.infer<typeof verifiedPurchaseSchema>;

export interface ReceiptVerifier {
  /**
   * Returns the store's own record of a purchase in this app. Rejects with `receipt-invalid` when
   * there is none, and with `store-unavailable` when the store cannot answer.
   */
  verifyReceipt: (receipt: string, productId: string) => Promise<VerifiedPurchase>;
}

export function parseVerifiedPurchase(fields: unknown): VerifiedPurchase {
  const parsed = verifiedPurchaseSchema.safeParse(fields);
  if (!parsed.success) throw new ServerError('receipt-invalid', describeFirstIssue(parsed.error));
  return parsed.data;
}
