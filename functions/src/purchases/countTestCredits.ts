import type { Transaction } from 'firebase-admin/firestore';

import { TENTHS_PER_CREDIT } from '../../../src/domain/credits';
import type { ServerContext } from '../context';
import { getProfileRef } from '../profile/profileStore';
import { incrementCounter, QUOTAS_COLLECTION } from '../quotas/usageCounter';

/**
 * App Review needs test purchases to work in production, and testers pay nothing for them, so their
 * credits have two daily limits. Rejects with `daily-limit-reached` when either is exceeded.
 */
export async function countTestCredits(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  creditedTenths: number,
): Promise<void> {
  const { testCreditsPerAccountPerDay, testCreditsPerProjectPerDay } = context.rateLimits;
  const accountLimit = { maxCount: testCreditsPerAccountPerDay, period: 'day' } as const;
  const projectLimit = { maxCount: testCreditsPerProjectPerDay, period: 'day' } as const;

  const accountQuotas = getProfileRef(context, userId).collection(QUOTAS_COLLECTION);
  const projectQuotas = context.firestore.collection(QUOTAS_COLLECTION);
  const accountCounter = await transaction.get(accountQuotas.doc('testCredits'));
  const projectCounter = await transaction.get(projectQuotas.doc('testCredits'));

  const creditCount = creditedTenths / TENTHS_PER_CREDIT;
  incrementCounter(transaction, accountCounter, accountLimit, context.getNow(), creditCount);
  incrementCounter(transaction, projectCounter, projectLimit, context.getNow(), creditCount);
}
