import type { ErrorReason } from '../../domain/errorReasons';

/** The model is called after the charge, so its failures are refunded. Any other comes before it. */
export function describeCharge(failureReason: ErrorReason): string {
  return failureReason.startsWith('model-') ? 'Your credit was returned' : 'You were not charged';
}
