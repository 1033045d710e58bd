import { getAuth } from 'firebase/auth';
import { getFunctions, httpsCallable } from 'firebase/functions';

import {
  getCallableContract,
  removeUndefinedFields,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '../domain/callables';
import { CallError, convertToCallError } from './callError';

const DEFAULT_TIMEOUT_MS = 30_000;

/** Longer than the functions' own timeout, so the server always settles a request first. */
const LONG_TIMEOUT_MS = 130_000;
const LONG_RUNNING_CALLABLES: CallableName[] = [
  'analyseEssay',
  'chatTutor',
  'generatePrompt',
  'defineWord',
  'deleteAccount',
];

/** Rejects only with a CallError. Use callAsUser for any callable that needs an account. */
export async function callFunction<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const timeout = LONG_RUNNING_CALLABLES.includes(name) ? LONG_TIMEOUT_MS : DEFAULT_TIMEOUT_MS;
  try {
    const callable = httpsCallable(getFunctions(), name, { timeout });
    const { data } = await callable(removeUndefinedFields(request));
    return getCallableContract(name).response.parse(data);
  } catch (error) {
    throw convertToCallError(error);
  }
}

/** Refuses unless `userId` is still signed in, so one account's request never charges another. */
export async function callAsUser<Name extends CallableName>(
  userId: string,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const auth = getAuth();
  await auth.authStateReady();
  // When a token refresh fails inside httpsCallable, the SDK silently calls with no token.
  await auth.currentUser?.getIdToken().catch((error: unknown) => {
    throw convertToCallError(error);
  });
  if (auth.currentUser?.uid !== userId) throw new CallError({ reason: 'unauthenticated' });
  return callFunction(name, request);
}
