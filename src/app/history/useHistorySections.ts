import { useDeferredValue, useMemo } from 'react';

import type { EssaySummary } from '../../domain/essaySummary';
import type { ExamMode } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import {
  groupIntoChains,
  groupIntoPeriods,
  searchChains,
  type HistorySection,
} from '../../domain/history';

export function useHistorySections(
  summaries: EssaySummary[],
  mode: ExamMode | undefined,
  query: string,
  now: number,
): HistorySection[] {
  const deferredQuery = useDeferredValue(query.trim());
  const chains = useMemo(
    () => groupIntoChains(summaries.filter((summary) => !mode || summary.mode === mode)),
    [summaries, mode],
  );
  return useMemo(() => {
    if (deferredQuery === '') return groupIntoPeriods(chains, now);
    const matches = searchChains(chains, deferredQuery);
    return matches.length > 0
      ? [{ title: formatCount(matches.length, 'result'), chains: matches }]
      : [];
  }, [chains, deferredQuery, now]);
}
