import type { ErrorReason } from '../domain/errorReasons';
import { getErrorReason } from '../firebase/callError';
import { useConnectivityStore } from './connectivity';
import { isCurrentUser, useSessionStore } from './session';

const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;
const POLL_INTERVAL_MS = 2000;

/** After any of these, the server may still have accepted the request. */
const UNSETTLED_REASONS: ErrorReason[] = [
  'offline',
  'request-pending',
  'unauthenticated',
  'unexpected',
];

/**
 * Repeats an idempotent call until the server returns a result or a definite refusal. Resolves with
 * undefined if `userId` signs out or `signal` aborts first.
 */
export async function retryUntilSettled<Result>(
  userId: string,
  call: () => Promise<Result>,
  signal?: AbortSignal,
): Promise<Result | undefined> {
  for (let attempt = 0; isCurrentUser(userId) && !signal?.aborted; attempt += 1) {
    try {
      return await call();
    } catch (error) {
      const reason = getErrorReason(error);
      if (!UNSETTLED_REASONS.includes(reason)) throw error;
      const backoffMs = Math.min(FIRST_DELAY_MS * 2 ** attempt, MAX_DELAY_MS);
      const delayMs = reason === 'request-pending' ? POLL_INTERVAL_MS : backoffMs;
      if (isCurrentUser(userId)) await waitForRetry(delayMs);
    }
  }
  return undefined;
}

/** Resolves after `delayMs`, or sooner when the connection or the session changes. */
function waitForRetry(delayMs: number): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(stopWaiting, delayMs);
    const subscriptions = [
      useConnectivityStore.subscribe(stopWaiting),
      useSessionStore.subscribe(stopWaiting),
    ];
    function stopWaiting(): void {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      resolve();
    }
  });
}
