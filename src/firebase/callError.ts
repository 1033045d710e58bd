import { z } from 'zod';

import { errorDetailsSchema, type ErrorDetails, type ErrorReason } from '../domain/errorReasons';

type CallErrorDetails = Omit<ErrorDetails, 'reason'> & { reason: ErrorReason };

/** Every failure of a Firebase call, reduced to a typed reason. */
export class CallError extends Error {
  readonly details: CallErrorDetails;

  constructor(details: CallErrorDetails, cause?: unknown) {
    super(`call failed with reason ${details.reason}`, { cause });
    this.details = details;
  }
}

export function getErrorReason(error: unknown): ErrorReason {
  return error instanceof CallError ? error.details.reason : 'unexpected';
}

const serverErrorSchema = z.object({ details: errorDetailsSchema });

/** How the SDKs report a request that got no HTTP response. `unknown` is Firestore Lite's code. */
const networkErrorSchema = z.union([
  z.object({
    code: z.enum(['auth/network-request-failed', 'functions/deadline-exceeded', 'unknown']),
  }),
  z.object({ code: z.literal('functions/internal'), message: z.literal('internal [0]') }),
]);

export function convertToCallError(error: unknown): CallError {
  const serverError = serverErrorSchema.safeParse(error);
  if (serverError.success) return new CallError(serverError.data.details, error);
  const isNetworkError = networkErrorSchema.safeParse(error).success;
  return new CallError({ reason: isNetworkError ? 'offline' : 'unexpected' }, error);
}
