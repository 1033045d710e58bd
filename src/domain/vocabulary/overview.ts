import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';

import { countSchema } from '../primitives';
import { growthPointSchema } from './growth';
import { spellingFixSchema } from './spellingFix';
import { vocabularyEntrySchema, type VocabularyTotals } from './totals';

const TOP_ENTRY_COUNT = 20;
const TOP_SPELLING_FIX_COUNT = 3;

/** The part of the totals that Vocabulary and Stats show when they open. */
export const vocabularyOverviewSchema = z.object({
  /** Contributions are never removed, so a different stored count means that this is stale. */
  contributionCount: countSchema,
  growth: z.array(growthPointSchema),
  topEntries: z.array(vocabularyEntrySchema),
  spellingFixCount: countSchema,
  topSpellingFixes: z.array(spellingFixSchema),
});
export type VocabularyOverview = z.infer<typeof vocabularyOverviewSchema>;

export function createOverview(
  totals: VocabularyTotals,
  contributionCount: number,
): VocabularyOverview {
  return {
    contributionCount,
    growth: totals.history.map(({ createdAt, bankSize }) => ({ timestamp: createdAt, bankSize })),
    topEntries: orderBy(totals.entries, 'count', 'desc').slice(0, TOP_ENTRY_COUNT),
    spellingFixCount: sumBy(totals.spellingFixes, (fix) => fix.count),
    topSpellingFixes: totals.spellingFixes.slice(0, TOP_SPELLING_FIX_COUNT),
  };
}
