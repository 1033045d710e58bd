import orderBy from 'lodash/orderBy';
import sumBy from 'lodash/sumBy';

import { correctionCategorySchema, type CorrectionCategory } from '../correction';
import type { ScoredSummary } from '../essaySummary';

const MIN_TREND_ESSAY_COUNT = 4;
/** Rates that differ by less than this factor count as steady. */
const MIN_TREND_RATIO = 1.25;

export type Trend = 'falling' | 'steady' | 'rising';

export interface CategoryStat {
  category: CorrectionCategory;
  mistakeCount: number;
  ratePer100Words: number;
  /** The newer half of the essays against the older half; undefined with too few essays. */
  trend?: Trend;
}

/** The categories with at least one mistake, most frequent first. `summaries` is oldest first. */
export function listCategoryStats(summaries: ScoredSummary[]): CategoryStat[] {
  const stats = correctionCategorySchema.options
    .map((category) => ({ category, mistakeCount: countMistakes(summaries, category) }))
    .filter(({ mistakeCount }) => mistakeCount > 0)
    .map((stat) => ({
      ...stat,
      ratePer100Words: calculateRate(summaries, stat.category),
      trend: calculateTrend(summaries, stat.category),
    }));
  return orderBy(stats, 'mistakeCount', 'desc');
}

function calculateTrend(
  summaries: ScoredSummary[],
  category: CorrectionCategory,
): Trend | undefined {
  if (summaries.length < MIN_TREND_ESSAY_COUNT) return undefined;
  const middleIndex = Math.floor(summaries.length / 2);
  const olderRate = calculateRate(summaries.slice(0, middleIndex), category);
  const newerRate = calculateRate(summaries.slice(middleIndex), category);
  if (newerRate > olderRate * MIN_TREND_RATIO) return 'rising';
  return olderRate > newerRate * MIN_TREND_RATIO ? 'falling' : 'steady';
}

function calculateRate(summaries: ScoredSummary[], category: CorrectionCategory): number {
  return (
    (countMistakes(summaries, category) * 100) / sumBy(summaries, (summary) => summary.wordCount)
  );
}

function countMistakes(summaries: ScoredSummary[], category: CorrectionCategory): number {
  return sumBy(summaries, ({ result }) => result.categoryCounts[category] ?? 0);
}
