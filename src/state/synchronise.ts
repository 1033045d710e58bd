import { resumeAccountDeletion } from './accountDeletion';
import { sendPendingAcknowledgements } from './acknowledgements';
import { resumePendingAnalyses } from './analysis';
import { resumePendingMessages } from './chat';
import { refreshProfile } from './profile';
import { replayUnfinishedPurchases } from './purchases';
import { retryUntilSettled } from './retry';
import { runInBackground } from './runInBackground';
import { isCurrentUser, useSessionStore } from './session';

let latestRun: AbortController | undefined;

/** Finishes whatever waits on the server. It runs at sign-in, on foreground and on reconnection. */
export function synchroniseWithServer(): void {
  const { status, userId } = useSessionStore.getState();
  if (status !== 'ready') return;
  runInBackground(resumeAccountDeletion());
  if (!userId) return;
  latestRun?.abort();
  latestRun = new AbortController();
  runInBackground(synchroniseUser(userId, latestRun.signal));
}

async function synchroniseUser(userId: string, signal: AbortSignal): Promise<void> {
  await retryUntilSettled(userId, () => refreshProfile(userId), signal);
  if (signal.aborted || !isCurrentUser(userId)) return;
  resumePendingAnalyses(userId);
  runInBackground(resumePendingMessages(userId));
  runInBackground(replayUnfinishedPurchases(userId));
  await sendPendingAcknowledgements(userId);
}
