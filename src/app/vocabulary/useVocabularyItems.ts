import { useCallback, useMemo } from 'react';

import type { VocabularyOverview } from '../../domain/vocabulary/overview';
import { searchBank } from '../../domain/vocabulary/searchBank';
import type { SpellingFix } from '../../domain/vocabulary/spellingFix';
import type { VocabularyEntry } from '../../domain/vocabulary/totals';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useUserId } from '../../hooks/useUserId';
import { loadVocabularyTotals, useVocabularyStore } from '../../state/vocabulary';

export type VocabularySection = 'mostUsed' | 'spelling' | 'bank';

export type VocabularyItem =
  | { section: 'mostUsed'; entry: VocabularyEntry; maxCount: number }
  | { section: 'spelling'; fix: SpellingFix }
  | { section: 'bank'; entry: VocabularyEntry };

interface ItemQuery {
  /** Undefined while loading, and after a failed read. */
  items?: VocabularyItem[];
  error: unknown;
  reload: () => void;
}

/** The first section needs only `overview`. The full totals are read when another one opens. */
export function useVocabularyItems(
  { topEntries }: VocabularyOverview,
  section: VocabularySection,
  query: string,
): ItemQuery {
  const userId = useUserId();
  const totals = useVocabularyStore((state) => state.totals);
  const needsTotals = section !== 'mostUsed' && !totals;
  const { error, reload } = useAsyncValue(
    useCallback(async () => {
      if (needsTotals) await loadVocabularyTotals(userId);
    }, [userId, needsTotals]),
  );

  const items = useMemo((): VocabularyItem[] | undefined => {
    if (section === 'mostUsed') {
      const maxCount = Math.max(...topEntries.map((entry) => entry.count));
      return topEntries.map((entry) => ({ section, entry, maxCount }));
    }
    if (section === 'spelling') return totals?.spellingFixes.map((fix) => ({ section, fix }));
    return totals && searchBank(totals.entries, query).map((entry) => ({ section, entry }));
  }, [section, topEntries, totals, query]);

  return { items, error, reload };
}
