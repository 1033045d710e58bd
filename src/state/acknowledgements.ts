import { callAsUser } from '../firebase/callables';
import { storedPendingAcknowledgements } from '../storage/accountRecords';
import { getUserScope } from '../storage/keys';
import { runInBackground } from './runInBackground';

/**
 * Tells the server to delete its copy of a result. Call it once the result is stored, or no longer
 * needed. It resolves when the request id is stored; the call is repeated until it succeeds.
 */
export async function queueAcknowledgement(userId: string, requestId: string): Promise<void> {
  await storedPendingAcknowledgements.write(getUserScope(userId), requestId, requestId);
  runInBackground(sendAcknowledgement(userId, requestId));
}

export async function sendPendingAcknowledgements(userId: string): Promise<void> {
  const requestIds = await storedPendingAcknowledgements.listIds(getUserScope(userId));
  await Promise.all(requestIds.map((requestId) => sendAcknowledgement(userId, requestId)));
}

async function sendAcknowledgement(userId: string, requestId: string): Promise<void> {
  await callAsUser(userId, 'acknowledgeResult', { requestId });
  await storedPendingAcknowledgements.remove(getUserScope(userId), requestId);
}
