import type { ServerContext } from '../context';
import { getProfileRef, runProfileTransaction } from '../profile/profileStore';
import {
  decrementCounter,
  incrementCounter,
  QUOTAS_COLLECTION,
  type Usage,
  type UsageLimit,
} from './usageCounter';

interface Quota extends UsageLimit {
  name: 'prompts' | 'definitions' | 'reports';
}

/**
 * Counts the use before `run` starts, so simultaneous calls cannot exceed the quota, and reverts
 * it when `run` fails.
 */
export async function runWithQuota<Result>(
  context: ServerContext,
  userId: string,
  quota: Quota,
  run: (usage: Usage) => Promise<Result>,
): Promise<Result> {
  const counterRef = getProfileRef(context, userId).collection(QUOTAS_COLLECTION).doc(quota.name);
  const usage = await runProfileTransaction(context, userId, async (transaction) =>
    incrementCounter(transaction, await transaction.get(counterRef), quota, context.getNow()),
  );
  try {
    return await run(usage);
  } catch (error) {
    await runProfileTransaction(context, userId, async (transaction) =>
      decrementCounter(transaction, await transaction.get(counterRef), usage),
    );
    throw error;
  }
}
