import { randomInt } from 'node:crypto';

import { millisecondsInMinute, millisecondsInSecond } from 'date-fns/constants';
import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';

import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_RESEND_SECONDS } from '../../../src/domain/limits';
import type { ServerContext } from '../context';
import { decrementCounter, incrementCounter, type Usage } from '../quotas/usageCounter';
import { ServerError } from '../serverError';
import type { Mail } from './mailer';
import {
  computeKeyedHash,
  getSignInCodeRef,
  readSignInCode,
  type SignInCodeRecord,
} from './signInCodeStore';

const CODE_LIFETIME_MINUTES = 10;

/** Never looks the address up, so the reply cannot reveal whether an account exists. */
export async function requestSignInCode(
  context: ServerContext,
  ipAddress: string,
  { email }: CallableRequest<'requestSignInCode'>,
): Promise<CallableResponse<'requestSignInCode'>> {
  const mailer = await context.loadMailer();
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
  const addressUsage = await storeCode(context, ipAddress, email, code);
  try {
    await mailer.sendMail(composeMail(email, code));
  } catch (error) {
    await discardCode(context, email, addressUsage);
    throw new ServerError('mail-failed', String(error).replaceAll(email, '<recipient>'));
  }
  return {};
}

/** Replaces any earlier code for `email`. Returns the usage of the address's hourly limit. */
function storeCode(
  context: ServerContext,
  ipAddress: string,
  email: string,
  code: string,
): Promise<Usage> {
  const { signInCodesPerAddressPerHour, signInCodesPerIpPerHour } = context.rateLimits;
  const addressLimit = { maxCount: signInCodesPerAddressPerHour, period: 'hour' } as const;
  const ipLimit = { maxCount: signInCodesPerIpPerHour, period: 'hour' } as const;
  const codeRef = getSignInCodeRef(context, email);

  return context.firestore.runTransaction(async (transaction) => {
    const now = context.getNow();
    assertResendAllowed(await readSignInCode(transaction, codeRef), now);
    const addressCounter = await transaction.get(getCounterRef(context, email));
    const ipCounter = await transaction.get(getCounterRef(context, ipAddress));

    transaction.set(codeRef, {
      codeHash: computeKeyedHash(context, email, code),
      failedAttemptCount: 0,
      sentAt: now,
      expiresAt: Timestamp.fromMillis(now + CODE_LIFETIME_MINUTES * millisecondsInMinute),
    } satisfies SignInCodeRecord);
    incrementCounter(transaction, ipCounter, ipLimit, now);
    return incrementCounter(transaction, addressCounter, addressLimit, now);
  });
}

function assertResendAllowed(previousCode: SignInCodeRecord | undefined, now: number): void {
  if (!previousCode) return;
  const retryAt = previousCode.sentAt + SIGN_IN_RESEND_SECONDS * millisecondsInSecond;
  if (now < retryAt) {
    const message = `a code was sent less than ${SIGN_IN_RESEND_SECONDS} s ago`;
    throw new ServerError('code-resend-too-soon', message, { retryAt });
  }
}

/** Allows an immediate retry. The IP address's count stays, which bounds failing SMTP calls. */
function discardCode(context: ServerContext, email: string, addressUsage: Usage): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const addressCounter = await transaction.get(getCounterRef(context, email));
    decrementCounter(transaction, addressCounter, addressUsage);
    transaction.delete(getSignInCodeRef(context, email));
  });
}

function getCounterRef(context: ServerContext, emailOrIpAddress: string): DocumentReference {
  const counterId = computeKeyedHash(context, emailOrIpAddress);
  return context.firestore.collection('signInCounters').doc(counterId);
}

function composeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Greenpen sign-in code`,
    text: [
      `Your Greenpen sign-in code is ${code}`,
      `Type it in the app within ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
      'If you did not ask for a code, you can ignore this email.',
    ].join('\n\n'),
  };
}
