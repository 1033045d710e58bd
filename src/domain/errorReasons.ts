import { z } from 'zod';

import { countSchema, timestampSchema } from './primitives';

const serverErrorReasonSchema = z.enum([
  'invalid-request',
  'unauthenticated',
  'account-deleted',
  'essay-too-short',
  'essay-too-long',
  'insufficient-credits',
  'request-pending',
  'model-failed',
  'model-refused',
  'model-invalid-output',
  'model-timeout',
  'daily-limit-reached',
  'rate-limited',
  'word-not-found',
  'mail-failed',
  'code-resend-too-soon',
  'code-incorrect',
  'code-expired',
  'code-attempts-exceeded',
  'receipt-invalid',
  'receipt-revoked',
  'receipt-pending',
  'receipt-wrong-account',
  'store-unavailable',
  'apple-authorization-required',
]);
export type ServerErrorReason = z.infer<typeof serverErrorReasonSchema>;

/** The `details` of every error that a callable throws on purpose. */
export const errorDetailsSchema = z.object({
  reason: serverErrorReasonSchema,
  /** Present when the call refunded a charge or found the balance too low. */
  balanceTenths: countSchema.optional(),
  /** When a limit resets. */
  retryAt: timestampSchema.optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** The app adds `offline` for a call with no reply, and `unexpected` for a reply with no reason. */
export const errorReasonSchema = z.enum([
  ...serverErrorReasonSchema.options,
  'offline',
  'unexpected',
]);
export type ErrorReason = z.infer<typeof errorReasonSchema>;
