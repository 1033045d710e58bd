import type { CallableRequest } from '../domain/callables';
import type { GeneratedPrompt } from '../domain/editor/editorState';
import type { PromptQuota } from '../domain/editor/promptQuota';
import { callAsUser } from '../firebase/callables';
import { CallError } from '../firebase/callError';
import { getUserScope } from '../storage/keys';
import { storedPromptQuota } from '../storage/promptRecords';
import { createUserStore } from './createUserStore';
import { runInBackground } from './runInBackground';

export const usePromptStore = createUserStore<{ quota?: PromptQuota }>({});

export async function loadPromptQuota(userId: string): Promise<void> {
  const storedQuota = await storedPromptQuota.read(getUserScope(userId));
  usePromptStore.setStateFor(userId, ({ quota }) => ({ quota: quota ?? storedQuota }));
}

export async function generatePrompt(
  userId: string,
  request: CallableRequest<'generatePrompt'>,
): Promise<GeneratedPrompt> {
  try {
    const { remainingCount, resetsAt, ...prompt } = await callAsUser(
      userId,
      'generatePrompt',
      request,
    );
    cacheQuota(userId, { remainingCount, resetsAt });
    return { ...prompt, ...request };
  } catch (error) {
    const details = error instanceof CallError ? error.details : undefined;
    if (details?.reason === 'daily-limit-reached' && details.retryAt !== undefined) {
      cacheQuota(userId, { remainingCount: 0, resetsAt: details.retryAt });
    }
    throw error;
  }
}

function cacheQuota(userId: string, quota: PromptQuota): void {
  usePromptStore.setStateFor(userId, { quota });
  runInBackground(storedPromptQuota.write(getUserScope(userId), quota));
}
