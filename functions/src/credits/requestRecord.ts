import type { CollectionReference, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { errorDetailsSchema } from '../../../src/domain/errorReasons';
import { countSchema, idSchema, timestampSchema } from '../../../src/domain/primitives';
import type { Profile } from '../../../src/domain/profile';
import type { ServerContext } from '../context';
import { getProfileRef } from '../profile/profileStore';

export const REQUESTS_COLLECTION = 'requests';

/** Only a pending request has this field, so a query on it finds no settled request. */
export const DEADLINE_FIELD = 'state.deadlineAt';

const requestRecordSchema = z.object({
  id: idSchema,
  kind: z.enum(['analysis', 'chat']),
  costTenths: countSchema,
  createdAt: timestampSchema,
  /** Moves from `pending` to `refunded`, or to `succeeded` and then `acknowledged`. */
  state: z.discriminatedUnion('status', [
    z.object({ status: z.literal('pending'), deadlineAt: timestampSchema }),
    z.object({ status: z.literal('succeeded'), resultJson: z.string() }),
    z.object({ status: z.literal('acknowledged') }),
    z.object({
      status: z.literal('refunded'),
      reason: errorDetailsSchema.shape.reason,
      message: z.string(),
    }),
  ]),
});
export type RequestRecord = z.infer<typeof requestRecordSchema>;

/** A request and its owner's profile, as one transaction left them. */
export interface RequestSnapshot {
  record: RequestRecord;
  profile: Profile;
}

export function getRequestsRef(context: ServerContext, userId: string): CollectionReference {
  return getProfileRef(context, userId).collection(REQUESTS_COLLECTION);
}

export async function readRequestRecord(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  requestId: string,
): Promise<RequestRecord | undefined> {
  const snapshot = await transaction.get(getRequestsRef(context, userId).doc(requestId));
  return requestRecordSchema.optional().parse(snapshot.data());
}

export function writeRequestRecord(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  record: RequestRecord,
): void {
  transaction.set(getRequestsRef(context, userId).doc(record.id), record);
}
