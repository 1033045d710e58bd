import { useEffect } from 'react';

import type { PromptQuota } from '../../../domain/editor/promptQuota';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import { useUserId } from '../../../hooks/useUserId';
import { loadPromptQuota, usePromptStore } from '../../../state/prompts';
import { runInBackground } from '../../../state/runInBackground';

/** Today's quota. Undefined until the server has reported it since the last reset. */
export function usePromptQuota(): PromptQuota | undefined {
  const userId = useUserId();
  const quota = usePromptStore((state) => state.quota);
  const secondsUntilReset = useSecondsUntil(quota?.resetsAt ?? 0);
  useEffect(() => runInBackground(loadPromptQuota(userId)), [userId]);
  return secondsUntilReset > 0 ? quota : undefined;
}
