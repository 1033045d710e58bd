import { once } from 'node:events';

import type { ZodType } from 'zod';

import { describeFirstIssue, ServerError } from '../serverError';

type ModelCall = (signal: AbortSignal) => Promise<unknown>;

/** Resolves to valid output within `timeoutMs`, or rejects with a ServerError. */
export async function callModel<Output>(
  call: ModelCall,
  outputSchema: ZodType<Output>,
  timeoutMs: number,
): Promise<Output> {
  const parsed = outputSchema.safeParse(await callWithTimeout(call, timeoutMs));
  if (!parsed.success) {
    throw new ServerError('model-invalid-output', describeFirstIssue(parsed.error));
  }
  return parsed.data;
}

async function callWithTimeout(call: ModelCall, timeoutMs: number): Promise<unknown> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    // The race enforces the timeout on a client that ignores its signal.
    const output = await Promise.race([call(signal), once(signal, 'abort')]);
    signal.throwIfAborted();
    return output;
  } catch (error) {
    if (signal.aborted) {
      throw new ServerError('model-timeout', `the model did not answer within ${timeoutMs} ms`);
    }
    throw toModelError(error);
  } finally {
    clearTimeout(timer);
  }
}

/** Keeps an unexpected error's stack but not its message, which can quote the essay. */
export function toModelError(error: unknown): ServerError {
  if (error instanceof ServerError) return error;
  const stack = error instanceof Error && error.stack?.replace(error.message, '<redacted>');
  return new ServerError('model-failed', stack || `a value of type ${typeof error} was thrown`);
}
