import type { ErrorReason } from './errorReasons';

/** The model is called after the charge, so its failures are refunded. Any other comes before it. */
export function isRefundedFailure(reason: ErrorReason): boolean {
  return reason.startsWith('model-');
}
