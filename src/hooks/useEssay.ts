import { useEffect } from 'react';

import type { Essay } from '../domain/essay';
import { loadEssay, useEssayStore } from '../state/essays';
import { runInBackground } from '../state/runInBackground';
import { useUserId } from './useUserId';

interface EssayQuery {
  /** Undefined while loading, and when the essay is deleted or unreadable. */
  essay?: Essay;
  isLoading: boolean;
}

/** Loads an essay and follows its changes. */
export function useEssay(essayId: string | undefined): EssayQuery {
  const userId = useUserId();
  const essay = useEssayStore((state) => (essayId ? state.essaysById.get(essayId) : null));
  const isLoading = essay === undefined;
  useEffect(() => {
    if (essayId && isLoading) runInBackground(loadEssay(userId, essayId));
  }, [userId, essayId, isLoading]);
  return { essay: essay ?? undefined, isLoading };
}
