import { createHmac } from 'node:crypto';

import { Timestamp, type DocumentReference, type Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { countSchema, timestampSchema } from '../../../src/domain/primitives';
import type { ServerContext } from '../context';

const signInCodeRecordSchema = z.object({
  codeHash: z.string(),
  failedAttemptCount: countSchema,
  sentAt: timestampSchema,
  expiresAt: z.instanceof(Timestamp),
});
export type SignInCodeRecord = z.infer<typeof signInCodeRecordSchema>;

/** The key stops a reader of the database from recovering a code or an address by enumeration. */
export function computeKeyedHash(context: ServerContext, ...values: string[]): string {
  return createHmac('sha256', context.getSignInKey()).update(JSON.stringify(values)).digest('hex');
}

export function getSignInCodeRef(context: ServerContext, email: string): DocumentReference {
  return context.firestore.collection('signInCodes').doc(computeKeyedHash(context, email));
}

export async function readSignInCode(
  transaction: Transaction,
  codeRef: DocumentReference,
): Promise<SignInCodeRecord | undefined> {
  const snapshot = await transaction.get(codeRef);
  return signInCodeRecordSchema.optional().parse(snapshot.data());
}
