import type { CallableRequest, CallableResponse } from '../domain/callables';
import { callAndCacheBalance } from './profile';
import { retryUntilSettled } from './retry';

/**
 * Sends a paid request, whose `requestId` the caller has already stored, and updates the balance.
 *
 * - Resolves with the response: store it, then call queueAcknowledgement.
 * - Rejects with a CallError: nothing stays charged, and a retry needs a new `requestId`.
 * - Resolves with undefined after a sign-out or an abort: the outcome is unknown, so keep the id.
 */
export function sendChargedRequest<Name extends 'analyseEssay' | 'chatTutor'>(
  userId: string,
  name: Name,
  request: CallableRequest<Name>,
  signal: AbortSignal,
): Promise<CallableResponse<Name> | undefined> {
  return retryUntilSettled(userId, () => callAndCacheBalance(userId, name, request), signal);
}
