import { warn } from 'firebase-functions/logger';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type CallableRequest as HttpsRequest,
  type FunctionsErrorCode,
  type HttpsFunction,
} from 'firebase-functions/v2/https';

import {
  getCallableContract,
  removeUndefinedFields,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '../../src/domain/callables';
import type { ServerErrorReason } from '../../src/domain/errorReasons';
import type { ServerContext } from './context';
import { describeFirstIssue, ServerError } from './serverError';

const ERROR_CODES: Record<ServerErrorReason, FunctionsErrorCode> = {
  'invalid-request': 'invalid-argument',
  unauthenticated: 'unauthenticated',
  'account-deleted': 'unauthenticated',
  'essay-too-short': 'invalid-argument',
  'essay-too-long': 'invalid-argument',
  'insufficient-credits': 'failed-precondition',
  'request-pending': 'aborted',
  'model-failed': 'unavailable',
  'model-refused': 'unavailable',
  'model-invalid-output': 'unavailable',
  'model-timeout': 'unavailable',
  'daily-limit-reached': 'resource-exhausted',
  'rate-limited': 'resource-exhausted',
  'word-not-found': 'not-found',
  'mail-failed': 'unavailable',
  'code-resend-too-soon': 'resource-exhausted',
  'code-incorrect': 'permission-denied',
  'code-expired': 'permission-denied',
  'code-attempts-exceeded': 'permission-denied',
  'receipt-invalid': 'invalid-argument',
  'receipt-revoked': 'failed-precondition',
  'receipt-pending': 'failed-precondition',
  'receipt-wrong-account': 'permission-denied',
  'store-unavailable': 'unavailable',
  'apple-authorization-required': 'unavailable',
};

/** `callerId` is the uid in a user callable and the IP address in a guest callable. */
type Handler<Name extends CallableName> = (
  context: ServerContext,
  callerId: string,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

type DefineCallable = <Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
) => HttpsFunction;

interface CallableSetup {
  getContext: () => ServerContext;
  getOptions: (name: CallableName) => CallableOptions;
  getCallerId: (httpsRequest: HttpsRequest<unknown>) => string;
}

/** A defined callable identifies its caller, validates its request and sends typed errors. */
export function createCallableFactory({
  getContext,
  getOptions,
  getCallerId,
}: CallableSetup): DefineCallable {
  return (name, handler) =>
    onCall<unknown>(getOptions(name), async (httpsRequest) => {
      try {
        const callerId = getCallerId(httpsRequest);
        const request = parseRequest(name, httpsRequest.data);
        return removeUndefinedFields(await handler(getContext(), callerId, request));
      } catch (error) {
        throw error instanceof ServerError ? toHttpsError(error) : error;
      }
    });
}

export function getUserId({ auth }: HttpsRequest<unknown>): string {
  if (!auth) throw new ServerError('unauthenticated', 'the call carries no ID token');
  return auth.uid;
}

/** A client can forge the start of X-Forwarded-For. Google's front end appends the last entry. */
export function getIpAddress({ rawRequest }: HttpsRequest<unknown>): string {
  return rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const parsed = getCallableContract(name).request.safeParse(data);
  if (!parsed.success) throw new ServerError('invalid-request', describeFirstIssue(parsed.error));
  return parsed.data;
}

function toHttpsError({ message, details }: ServerError): HttpsError {
  const code = ERROR_CODES[details.reason];
  if (code !== 'unavailable') return new HttpsError(code, message, details);

  // The message describes an upstream service, so it goes to the log and not to the caller.
  warn(message, { reason: details.reason });
  return new HttpsError(code, details.reason, details);
}
