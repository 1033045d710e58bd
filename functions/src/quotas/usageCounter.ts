import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { Timestamp, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { countSchema } from '../../../src/domain/primitives';
import { ServerError } from '../serverError';

export const QUOTAS_COLLECTION = 'quotas';

/** Periods are aligned to the Unix epoch, so a day ends at 00:00 UTC. */
const PERIODS = {
  hour: { durationMs: millisecondsInHour, errorReason: 'rate-limited' },
  day: { durationMs: millisecondsInDay, errorReason: 'daily-limit-reached' },
} as const;

const counterSchema = z.object({ count: countSchema, expiresAt: z.instanceof(Timestamp) });

export interface UsageLimit {
  maxCount: number;
  period: keyof typeof PERIODS;
}

export interface Usage {
  remainingCount: number;
  resetsAt: number;
}

/** Adds `amount` to `counter`, which `transaction` has read. Throws if that exceeds `maxCount`. */
export function incrementCounter(
  transaction: Transaction,
  counter: DocumentSnapshot,
  { maxCount, period }: UsageLimit,
  now: number,
  amount = 1,
): Usage {
  const { durationMs, errorReason } = PERIODS[period];
  const resetsAt = (Math.floor(now / durationMs) + 1) * durationMs;
  const count = readCount(counter, resetsAt) + amount;
  if (count > maxCount) {
    const message = `the limit of ${maxCount} per ${period} is reached`;
    throw new ServerError(errorReason, message, { retryAt: resetsAt });
  }
  transaction.set(counter.ref, { count, expiresAt: Timestamp.fromMillis(resetsAt) });
  return { remainingCount: maxCount - count, resetsAt };
}

/** Reverts the increment that returned `usage`, unless a new period has replaced its count. */
export function decrementCounter(
  transaction: Transaction,
  counter: DocumentSnapshot,
  usage: Usage,
): void {
  const count = readCount(counter, usage.resetsAt);
  if (count > 0) transaction.update(counter.ref, { count: count - 1 });
}

function readCount(counter: DocumentSnapshot, resetsAt: number): number {
  const stored = counterSchema.optional().parse(counter.data());
  return stored?.expiresAt.toMillis() === resetsAt ? stored.count : 0;
}
