import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import type { ServerContext } from '../context';
import { runProfileTransaction } from '../profile/profileStore';
import { ServerError } from '../serverError';
import { refundOverdueRequests } from './refundOverdueRequests';
import { readRequestRecord, writeRequestRecord } from './requestRecord';

/** Deletes the server's copy of a result. The record stays, so its id is never charged again. */
export async function acknowledgeResult(
  context: ServerContext,
  userId: string,
  { requestId }: CallableRequest<'acknowledgeResult'>,
): Promise<CallableResponse<'acknowledgeResult'>> {
  await refundOverdueRequests(context, userId);
  await runProfileTransaction(context, userId, async (transaction) => {
    const record = await readRequestRecord(context, transaction, userId, requestId);
    if (record?.state.status === 'pending') {
      throw new ServerError('request-pending', `request ${requestId} is still running`);
    }
    if (record?.state.status === 'succeeded') {
      writeRequestRecord(context, transaction, userId, {
        ...record,
        state: { status: 'acknowledged' },
      });
    }
  });
  return {};
}
