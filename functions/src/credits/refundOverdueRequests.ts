import type { DocumentReference, Query } from 'firebase-admin/firestore';

import type { ServerContext } from '../context';
import { ServerError } from '../serverError';
import { DEADLINE_FIELD, getRequestsRef, REQUESTS_COLLECTION } from './requestRecord';
import { settleRequest, type Settlement } from './settleRequest';

const OVERDUE_SETTLEMENT: Settlement = {
  state: {
    status: 'refunded',
    reason: 'model-timeout',
    message: 'the request was not settled by its deadline',
  },
};

/** Refunds one user's requests whose function died between charging and settling. */
export async function refundOverdueRequests(context: ServerContext, userId: string): Promise<void> {
  for (const requestRef of await listOverdueRefs(context, getRequestsRef(context, userId))) {
    await refundRequest(context, requestRef);
  }
}

/** Does the same for every user. One failed refund does not stop the others. */
export async function refundAllOverdueRequests(context: ServerContext): Promise<void> {
  const allRequests = context.firestore.collectionGroup(REQUESTS_COLLECTION);
  const errors: unknown[] = [];
  for (const requestRef of await listOverdueRefs(context, allRequests)) {
    await refundRequest(context, requestRef).catch((error: unknown) => errors.push(error));
  }
  if (errors.length > 0) throw new AggregateError(errors, 'an overdue refund failed');
}

async function listOverdueRefs(
  context: ServerContext,
  requests: Query,
): Promise<DocumentReference[]> {
  const { docs } = await requests.where(DEADLINE_FIELD, '<', context.getNow()).select().get();
  return docs.map((document) => document.ref);
}

async function refundRequest(context: ServerContext, requestRef: DocumentReference): Promise<void> {
  const profileRef = requestRef.parent.parent;
  if (!profileRef) throw new Error(`request ${requestRef.path} must lie beneath a profile`);
  try {
    await settleRequest(context, profileRef.id, requestRef.id, OVERDUE_SETTLEMENT);
  } catch (error) {
    if (!(error instanceof ServerError && error.details.reason === 'account-deleted')) throw error;
    // An interrupted account deletion left this record behind, with no balance to refund.
    await requestRef.delete();
  }
}
