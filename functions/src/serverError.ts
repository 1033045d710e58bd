import type { ZodError } from 'zod';

import type { ErrorDetails, ServerErrorReason } from '../../src/domain/errorReasons';

/** A failure that the app can explain. `message` may be logged, so it never holds user text. */
export class ServerError extends Error {
  override readonly name = 'ServerError';
  readonly details: ErrorDetails;

  constructor(reason: ServerErrorReason, message: string, extra?: Omit<ErrorDetails, 'reason'>) {
    super(message);
    this.details = { reason, ...extra };
  }
}

export function describeFirstIssue({ issues: [issue] }: ZodError): string {
  return `${issue?.path.join('.') || 'value'}: ${issue?.message}`;
}
