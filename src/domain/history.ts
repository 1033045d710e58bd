import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import Fuse from 'fuse.js';
import groupBy from 'lodash/groupBy';

import { getDisplayTitle } from './essay';
import type { EssaySummary } from './essaySummary';
import { MAX_TITLE_LENGTH } from './limits';

/** The versions of one essay. */
export interface EssayChain {
  latest: EssaySummary;
  /** Newest first. */
  earlierVersions: EssaySummary[];
}

export interface HistorySection {
  title: string;
  chains: EssayChain[];
}

/** Most recently changed first. */
export function groupIntoChains(summaries: EssaySummary[]): EssayChain[] {
  const chainsById = new Map<string, EssayChain>();
  const newestVersionsFirst = [...summaries].sort(
    (first, second) => second.version - first.version,
  );
  for (const summary of newestVersionsFirst) {
    const chain = chainsById.get(summary.chainId);
    if (chain) chain.earlierVersions.push(summary);
    else chainsById.set(summary.chainId, { latest: summary, earlierVersions: [] });
  }
  return [...chainsById.values()].sort(
    (first, second) => second.latest.updatedAt - first.latest.updatedAt,
  );
}

/** This week, then one section for each month. It keeps the order of `chains`. */
export function groupIntoPeriods(chains: EssayChain[], now: number): HistorySection[] {
  const weekStart = startOfWeek(now, { weekStartsOn: 1 }).getTime();
  const thisWeek = chains.filter((chain) => chain.latest.updatedAt >= weekStart);
  const earlierChains = chains.filter((chain) => chain.latest.updatedAt < weekStart);
  const chainsByMonth = groupBy(earlierChains, (chain) =>
    startOfMonth(chain.latest.updatedAt).getTime(),
  );
  const months = Object.entries(chainsByMonth).map(([monthStart, monthChains]) => ({
    title: formatMonth(Number(monthStart), now),
    chains: monthChains,
  }));
  return thisWeek.length > 0 ? [{ title: 'This week', chains: thisWeek }, ...months] : months;
}

function formatMonth(monthStart: number, now: number): string {
  return format(monthStart, isSameYear(monthStart, now) ? 'MMMM' : 'MMMM yyyy');
}

/** The chains in which any version's title is close to `query`, best match first. */
export function searchChains(chains: EssayChain[], query: string): EssayChain[] {
  const pattern = query.trim().replace(/\s+/g, ' ');
  if (pattern.length > MAX_TITLE_LENGTH) return [];
  const index = new Fuse(chains, {
    keys: [
      {
        name: 'titles',
        getFn: (chain) => [chain.latest, ...chain.earlierVersions].map(getDisplayTitle),
      },
    ],
    ignoreDiacritics: true,
    ignoreLocation: true,
    threshold: 0.3,
  });
  return index.search(pattern).map((result) => result.item);
}
