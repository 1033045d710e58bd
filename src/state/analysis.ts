import { randomUUID } from 'expo-crypto';

import type { CallableRequest } from '../domain/callables';
import { isAnalysed, isEditable, type Essay } from '../domain/essay';
import { getErrorReason } from '../firebase/callError';
import { queueAcknowledgement } from './acknowledgements';
import { sendChargedRequest } from './chargedRequests';
import { loadEssay, updateEssay, useEssayStore } from './essays';
import { usePreferencesStore } from './preferences';
import { updateCachedProfile } from './profile';
import { applyResult } from './results';
import { runInBackground } from './runInBackground';

const abortControllersByRequestId = new Map<string, AbortController>();

/**
 * Sends a saved draft, or a failed essay, for analysis. It resolves once the essay is stored as
 * `analysing`; the rest happens in the background and survives a restart.
 */
export async function startAnalysis(userId: string, essayId: string): Promise<void> {
  await updateEssay(userId, essayId, (essay) => {
    if (!isEditable(essay)) return {};
    const now = Date.now();
    return {
      status: 'analysing',
      pendingRequestId: randomUUID(),
      failureReason: undefined,
      timer: essay.timer && { ...essay.timer, stoppedAt: essay.timer.stoppedAt ?? now },
      updatedAt: now,
    };
  });
  runInBackground(continueAnalysis(userId, essayId));
}

export function resumePendingAnalyses(userId: string): void {
  for (const summary of useEssayStore.getState().summaries) {
    if (summary.pendingRequestId) runInBackground(continueAnalysis(userId, summary.id));
  }
}

/** Stops resending a request, and lets the server delete its result. */
export function discardAnalysis(userId: string, requestId: string): Promise<void> {
  abortControllersByRequestId.get(requestId)?.abort();
  return queueAcknowledgement(userId, requestId);
}

/** Each step can be repeated, and `pendingRequestId` is cleared last, so any interruption resumes. */
async function continueAnalysis(userId: string, essayId: string): Promise<void> {
  let essay = await loadEssay(userId, essayId);
  const requestId = essay?.pendingRequestId;
  if (!essay || !requestId || abortControllersByRequestId.has(requestId)) return;

  const abortController = new AbortController();
  abortControllersByRequestId.set(requestId, abortController);
  try {
    if (!isAnalysed(essay)) {
      const outcome = await requestOutcome(
        userId,
        buildRequest(essay, requestId),
        abortController.signal,
      );
      if (!outcome) return;
      essay = await updateEssay(userId, essayId, () => outcome);
      if (outcome.status === 'failed') return;
    }
    if (essay && isAnalysed(essay)) await applyResult(userId, essay);
    await queueAcknowledgement(userId, requestId);
    await updateEssay(userId, essayId, () => ({ pendingRequestId: undefined }));
  } finally {
    abortControllersByRequestId.delete(requestId);
  }
}

/** Returns the changes to the essay, or undefined while the outcome is unknown. */
async function requestOutcome(
  userId: string,
  request: CallableRequest<'analyseEssay'>,
  signal: AbortSignal,
): Promise<Partial<Essay> | undefined> {
  try {
    const response = await sendChargedRequest(userId, 'analyseEssay', request, signal);
    if (!response) return undefined;
    updateCachedProfile(userId, { level: response.level });
    return { status: 'analysed', feedback: response.feedback };
  } catch (error) {
    return { status: 'failed', failureReason: getErrorReason(error), pendingRequestId: undefined };
  }
}

function buildRequest(essay: Essay, requestId: string): CallableRequest<'analyseEssay'> {
  const { title, mode, body, promptText, sourceMaterial, taskId } = essay;
  const { explanationLanguage } = usePreferencesStore.getState();
  return { requestId, title, mode, body, promptText, sourceMaterial, taskId, explanationLanguage };
}
