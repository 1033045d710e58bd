import { timingSafeEqual } from 'node:crypto';

import type { Auth } from 'firebase-admin/auth';

import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import type { ServerContext } from '../context';
import { ServerError } from '../serverError';
import { computeKeyedHash, getSignInCodeRef, readSignInCode } from './signInCodeStore';

const MAX_ATTEMPTS = 5;

type AttemptOutcome = 'accepted' | 'code-incorrect' | 'code-expired' | 'code-attempts-exceeded';

export async function verifySignInCode(
  context: ServerContext,
  _ipAddress: string,
  { email, code }: CallableRequest<'verifySignInCode'>,
): Promise<CallableResponse<'verifySignInCode'>> {
  const outcome = await recordAttempt(context, email, code);
  if (outcome !== 'accepted') throw new ServerError(outcome, `code is refused: ${outcome}`);

  const userId = await findOrCreateUserId(context.auth, email);
  return { customToken: await context.auth.createCustomToken(userId) };
}

/** Returns a refusal instead of throwing it, because throwing would roll the count back. */
function recordAttempt(
  context: ServerContext,
  email: string,
  code: string,
): Promise<AttemptOutcome> {
  const codeRef = getSignInCodeRef(context, email);
  const codeHash = computeKeyedHash(context, email, code);

  return context.firestore.runTransaction(async (transaction) => {
    const record = await readSignInCode(transaction, codeRef);
    if (!record || record.expiresAt.toMillis() <= context.getNow()) return 'code-expired';
    if (record.failedAttemptCount >= MAX_ATTEMPTS) return 'code-attempts-exceeded';

    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(record.codeHash))) {
      transaction.delete(codeRef);
      return 'accepted';
    }
    const failedAttemptCount = record.failedAttemptCount + 1;
    transaction.update(codeRef, { failedAttemptCount });
    return failedAttemptCount < MAX_ATTEMPTS ? 'code-incorrect' : 'code-attempts-exceeded';
  });
}

async function findOrCreateUserId(auth: Auth, email: string): Promise<string> {
  const [user] = (await auth.getUsers([{ email }])).users;
  if (!user) return (await auth.createUser({ email, emailVerified: true })).uid;

  if (!user.emailVerified) {
    // Whoever created this account never proved that the address is theirs, so they lose access.
    const providersToUnlink = user.providerData.map((provider) => provider.providerId);
    await auth.updateUser(user.uid, { providersToUnlink });
    await auth.revokeRefreshTokens(user.uid);
    // Unlinking a password can clear the address, so it is set again.
    await auth.updateUser(user.uid, { email, emailVerified: true });
  }
  return user.uid;
}
