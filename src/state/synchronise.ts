import { resumeAccountDeletion } from './accountDeletion';
import { sendPendingAcknowledgements } from './acknowledgements';
import { resumePendingAnalyses } from './analysis';
import { resumePendingMessages } from './chat';
import { refreshProfile, sendPendingDefaultMode } from './profile';
import { replayUnfinishedPurchases } from './purchases';
import { retryUntilSettled } from './retry';
import { runInBackground } from './runInBackground';
import { isCurrentUser, useSessionStore } from './session';

let abortController: AbortController | undefined;

/** Refreshes the balance, and resumes every request that is waiting for the server. */
export function synchroniseWithServer(): void {
  const { status, userId } = useSessionStore.getState();
  if (status !== 'ready') return;
  runInBackground(resumeAccountDeletion());
  if (!userId) return;
  abortController?.abort();
  abortController = new AbortController();
  runInBackground(synchroniseUser(userId, abortController.signal));
}

async function synchroniseUser(userId: string, signal: AbortSignal): Promise<void> {
  await retryUntilSettled(userId, () => refreshProfile(userId), signal);
  if (signal.aborted || !isCurrentUser(userId)) return;
  resumePendingAnalyses(userId);
  runInBackground(resumePendingMessages(userId));
  runInBackground(replayUnfinishedPurchases(userId));
  runInBackground(sendPendingDefaultMode(userId));
  await sendPendingAcknowledgements(userId);
}
