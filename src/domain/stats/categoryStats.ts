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

interface MistakeTally {
  wordCount: number;
  countsByCategory: Map<string, number>;
}

/** The categories with at least one mistake, most frequent first. `summaries` is oldest first. */
export function listCategoryStats(summaries: ScoredSummary[]): CategoryStat[] {
  const middleIndex = Math.floor(summaries.length / 2);
  const older = tallyMistakes(summaries.slice(0, middleIndex));
  const newer = tallyMistakes(summaries.slice(middleIndex));
  const hasTrend = summaries.length >= MIN_TREND_ESSAY_COUNT;

  const stats = correctionCategorySchema.options.map((category) => {
    const olderCount = older.countsByCategory.get(category) ?? 0;
    const newerCount = newer.countsByCategory.get(category) ?? 0;
    const mistakeCount = olderCount + newerCount;
    return {
      category,
      mistakeCount,
      ratePer100Words: (mistakeCount * 100) / (older.wordCount + newer.wordCount),
      trend: hasTrend
        ? compareRates(olderCount / older.wordCount, newerCount / newer.wordCount)
        : undefined,
    };
  });
  return orderBy(stats, 'mistakeCount', 'desc').filter((stat) => stat.mistakeCount > 0);
}

function tallyMistakes(summaries: ScoredSummary[]): MistakeTally {
  const countsByCategory = new Map<string, number>();
  for (const { result } of summaries) {
    for (const [category, count] of Object.entries(result.categoryCounts)) {
      countsByCategory.set(category, (countsByCategory.get(category) ?? 0) + count);
    }
  }
  return { wordCount: sumBy(summaries, (summary) => summary.wordCount), countsByCategory };
}

function compareRates(olderRate: number, newerRate: number): Trend {
  if (newerRate > olderRate * MIN_TREND_RATIO) return 'rising';
  return olderRate > newerRate * MIN_TREND_RATIO ? 'falling' : 'steady';
}
