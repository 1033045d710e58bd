import { sendPendingAcknowledgements } from './acknowledgements';
import { resumePendingAnalyses } from './analysis';
import { refreshProfile } from './profile';
import { retryUntilSettled } from './retry';
import { runInBackground } from './runInBackground';
import { isCurrentUser, useSessionStore } from './session';

let latestRun: AbortController | undefined;

/** Finishes whatever waits on the server. It runs at sign-in, on foreground and on reconnection. */
export function synchroniseWithServer(): void {
  const { status, userId } = useSessionStore.getState();
  if (status !== 'ready' || !userId) return;
  latestRun?.abort();
  latestRun = new AbortController();
  runInBackground(synchroniseUser(userId, latestRun.signal));
}

async function synchroniseUser(userId: string, signal: AbortSignal): Promise<void> {
  resumePendingAnalyses(userId);
  await retryUntilSettled(userId, () => refreshProfile(userId), signal);
  if (signal.aborted || !isCurrentUser(userId)) return;
  await sendPendingAcknowledgements(userId);
}
