import { z } from 'zod';

import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import type { ServerContext } from '../context';
import { getProfileRef } from '../profile/profileStore';
import { ServerError } from '../serverError';

const userNotFoundErrorSchema = z.object({ code: z.literal('auth/user-not-found') });

/**
 * Safe to repeat after a failure at any step. `appleAuthorizationCode` is optional even for an
 * Apple user, because an Android phone cannot obtain one and Apple still requires the deletion.
 */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  { appleAuthorizationCode }: CallableRequest<'deleteAccount'>,
): Promise<CallableResponse<'deleteAccount'>> {
  if (appleAuthorizationCode) await revokeAppleTokens(context, appleAuthorizationCode);

  // The records go first: while the auth user exists, the app can repeat a failed call.
  await deleteRecords(context, userId);
  await deleteAuthUser(context, userId);
  // A concurrent ensureProfile may have created a profile before the auth user was deleted.
  await deleteRecords(context, userId);
  return {};
}

/** A code works once, so after any failure the app has to ask Apple for a new one. */
async function revokeAppleTokens(context: ServerContext, authorizationCode: string): Promise<void> {
  try {
    const revoker = await context.loadAppleTokenRevoker();
    await revoker.revokeTokens(authorizationCode);
  } catch (error) {
    throw new ServerError('apple-authorization-required', `revocation failed: ${String(error)}`);
  }
}

async function deleteRecords(context: ServerContext, userId: string): Promise<void> {
  const profileRef = getProfileRef(context, userId);
  // recursiveDelete removes the profile last, but only its absence stops calls in flight writing.
  await profileRef.delete();
  await context.firestore.recursiveDelete(profileRef);
}

async function deleteAuthUser({ auth }: ServerContext, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!userNotFoundErrorSchema.safeParse(error).success) throw error;
  }
}
