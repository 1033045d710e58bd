import type { Level } from '../../../src/domain/profile';
import type { ServerContext } from '../context';
import { getProfileRef, runProfileTransaction } from '../profile/profileStore';
import { ServerError } from '../serverError';
import { writeLedgerEntry } from './ledger';
import {
  readRequestRecord,
  writeRequestRecord,
  type RequestRecord,
  type RequestSnapshot,
} from './requestRecord';

export interface Settlement {
  state: Extract<RequestRecord['state'], { status: 'succeeded' | 'refunded' }>;
  getNextLevel?: (level: Level) => Level;
}

/** Stores the result or refunds the charge. The first settlement wins; a later one does nothing. */
export function settleRequest(
  context: ServerContext,
  userId: string,
  requestId: string,
  { state, getNextLevel }: Settlement,
): Promise<RequestSnapshot> {
  return runProfileTransaction(context, userId, async (transaction, profile) => {
    const storedRecord = await readRequestRecord(context, transaction, userId, requestId);
    if (!storedRecord) {
      throw new ServerError('account-deleted', `request ${requestId} was deleted with its account`);
    }
    if (storedRecord.state.status !== 'pending') return { record: storedRecord, profile };

    const record = { ...storedRecord, state };
    writeRequestRecord(context, transaction, userId, record);

    if (state.status === 'refunded') {
      const refundedProfile = writeLedgerEntry(context, transaction, profile, {
        deltaTenths: record.costTenths,
        reason: 'refund',
        ref: requestId,
      });
      return { record, profile: refundedProfile };
    }

    const level = getNextLevel?.(profile.level) ?? profile.level;
    if (level !== profile.level) transaction.update(getProfileRef(context, userId), { level });
    return { record, profile: { ...profile, level } };
  });
}
