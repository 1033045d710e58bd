import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { Chip } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { CORRECTION_CATEGORY_LABELS } from '../../domain/correction';
import type { ScoredSummary } from '../../domain/essaySummary';
import { listCategoryStats, type Trend } from '../../domain/stats/categoryStats';
import { MistakesRow } from '../mistakes/MistakesRow';
import { TitledRowCard } from './TitledRowCard';

const MAX_CATEGORY_COUNT = 5;
const MIN_SHOWN_RATE = 0.1;

const TREND_CHIPS: Record<Trend, ComponentProps<typeof Chip>> = {
  falling: { label: 'Falling', icon: 'trending-down', tone: 'primary' },
  steady: { label: 'Steady', icon: 'arrow-right', tone: 'neutral' },
  rising: { label: 'Rising', icon: 'trending-up', tone: 'warning' },
};

export function CommonMistakesCard({
  summaries,
}: {
  summaries: ScoredSummary[];
}): ReactElement | null {
  const stats = useMemo(
    () => listCategoryStats(summaries).slice(0, MAX_CATEGORY_COUNT),
    [summaries],
  );
  if (stats.length === 0) return null;
  return (
    <TitledRowCard title="Most common mistakes">
      {stats.map((stat) => (
        <ListRow
          key={stat.category}
          title={`${CORRECTION_CATEGORY_LABELS[stat.category]} (${stat.mistakeCount.toLocaleString('en-GB')})`}
          subtitle={formatRate(stat.ratePer100Words)}
          trailing={stat.trend && <Chip {...TREND_CHIPS[stat.trend]} />}
        />
      ))}
      <MistakesRow />
    </TitledRowCard>
  );
}

function formatRate(ratePer100Words: number): string {
  const rate =
    ratePer100Words < MIN_SHOWN_RATE ? `Under ${MIN_SHOWN_RATE}` : ratePer100Words.toFixed(1);
  return `${rate} per 100 words`;
}
