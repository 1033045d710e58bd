import maxBy from 'lodash/maxBy';

import type { Essay } from '../essay';
import type { EssaySummary } from '../essaySummary';

/** The essay's parent or, when that is deleted, the latest analysed version before the essay. */
export function findEarlierVersion(
  essay: Essay,
  summaries: EssaySummary[],
): EssaySummary | undefined {
  const earlierVersions = summaries.filter(
    ({ chainId, version, result }) =>
      chainId === essay.chainId && version < essay.version && result !== undefined,
  );
  return (
    earlierVersions.find(({ id }) => id === essay.parentEssayId) ??
    maxBy(earlierVersions, 'version')
  );
}
