import { useDeferredValue, useMemo, useState } from 'react';

import type { EssaySummary } from '../../domain/essaySummary';
import type { ExamMode } from '../../domain/examModes';
import { formatCount } from '../../domain/formatCount';
import {
  groupIntoChains,
  groupIntoPeriods,
  searchChains,
  type HistorySection,
} from '../../domain/history';

const PAGE_SIZE = 50;

interface HistorySections {
  sections: HistorySection[];
  showNextPage: () => void;
}

/** Rows are built one page at a time, which keeps a long history quick to open. */
export function useHistorySections(
  summaries: EssaySummary[],
  mode: ExamMode | undefined,
  query: string,
  now: number,
): HistorySections {
  const [chainLimit, setChainLimit] = useState(PAGE_SIZE);
  const deferredQuery = useDeferredValue(query.trim());
  const chains = useMemo(
    () => groupIntoChains(summaries.filter((summary) => !mode || summary.mode === mode)),
    [summaries, mode],
  );
  const matches = useMemo(
    () => (deferredQuery === '' ? chains : searchChains(chains, deferredQuery)),
    [chains, deferredQuery],
  );
  const sections = useMemo(() => {
    const visibleChains = matches.slice(0, chainLimit);
    if (deferredQuery === '') return groupIntoPeriods(visibleChains, now);
    return matches.length > 0
      ? [{ title: formatCount(matches.length, 'result'), chains: visibleChains }]
      : [];
  }, [matches, chainLimit, deferredQuery, now]);

  function showNextPage(): void {
    if (chainLimit < matches.length) setChainLimit(chainLimit + PAGE_SIZE);
  }

  return { sections, showNextPage };
}
