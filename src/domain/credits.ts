import { z } from 'zod';

import { timestampSchema } from './primitives';

/** Balances are integer tenths of a credit, so repeated 0.2 charges stay exact. */
export const TENTHS_PER_CREDIT = 10;
export const SIGNUP_GRANT_TENTHS = 30;
export const ANALYSIS_COST_TENTHS = 10;
export const CHAT_COST_TENTHS = 2;

export const creditTxSchema = z.object({
  id: z.string(),
  deltaTenths: z.int(),
  reason: z.enum(['signup', 'analysis', 'chat', 'purchase', 'refund']),
  /** The request or receipt that caused the entry. */
  ref: z.string(),
  createdAt: timestampSchema,
});
export type CreditTx = z.infer<typeof creditTxSchema>;

/** `1 credit`, `7.4 credits`. */
export function formatCredits(tenths: number): string {
  const amount = (tenths / TENTHS_PER_CREDIT).toLocaleString('en-GB');
  return tenths === TENTHS_PER_CREDIT ? `${amount} credit` : `${amount} credits`;
}
