import { useCallback } from 'react';

import type { VocabularyOverview } from '../domain/vocabulary/overview';
import { loadVocabularyOverview, useVocabularyStore } from '../state/vocabulary';
import { useAsyncValue } from './useAsyncValue';
import { useUserId } from './useUserId';

interface OverviewQuery {
  /** Undefined while loading, and after a failed read. */
  overview?: VocabularyOverview;
  error: unknown;
  reload: () => void;
}

/** Loads the overview and follows its changes. */
export function useVocabularyOverview(): OverviewQuery {
  const userId = useUserId();
  const { error, reload } = useAsyncValue(
    useCallback(() => loadVocabularyOverview(userId), [userId]),
  );
  return { overview: useVocabularyStore((state) => state.overview), error, reload };
}
