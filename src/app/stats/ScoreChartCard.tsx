import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import { useState, type ReactElement } from 'react';

import { LineChart } from '../../components/charts/LineChart';
import type { PointAction } from '../../components/charts/PointButtons';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { SectionHeading } from '../../components/ui/SectionHeading';
import { Text } from '../../components/ui/Text';
import { formatScoreChange } from '../../domain/comparison/compareScores';
import { getDisplayTitle } from '../../domain/essay';
import type { ScoredSummary } from '../../domain/essaySummary';
import { formatCount } from '../../domain/formatCount';
import { formatDay } from '../../domain/formatDay';
import { formatTarget } from '../../domain/goal/describeGoal';
import type { Goal } from '../../domain/preferences';
import {
  calculateScoreChange,
  listScorePoints,
  type ScorePoint,
} from '../../domain/stats/scoreStats';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { ScorePointSheet } from './ScorePointSheet';

/** Keeps the line and the goal away from the top and bottom of the chart. */
const SCORE_MARGIN = 4;

interface ScoreChartCardProps {
  /** At least one, oldest first. */
  summaries: ScoredSummary[];
  goal?: Goal;
}

export function ScoreChartCard({ summaries, goal }: ScoreChartCardProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const [openPoint, setOpenPoint] = useState<ScorePoint>();
  const points = listScorePoints(summaries);
  const scores = points.map((point) => point.averageScore);
  const threshold = goal && {
    value: goal.targetOverall,
    label: `Goal: ${formatTarget(goal).toLowerCase()}`,
  };

  function openEssay(essayId: string): void {
    setOpenPoint(undefined);
    navigation.navigate('Feedback', { essayId });
  }

  function createPointAction(point: ScorePoint): PointAction {
    const [summary, ...otherSummaries] = point.summaries;
    const scoreAndDay = `score ${point.averageScore}, ${formatDay(point.timestamp, now)}`;
    return summary && otherSummaries.length === 0
      ? {
          label: `${getDisplayTitle(summary)}, ${scoreAndDay}`,
          onPress: () => openEssay(summary.id),
        }
      : {
          label: `${formatCount(point.summaries.length, 'essay')}, average ${scoreAndDay}`,
          onPress: () => setOpenPoint(point),
        };
  }

  return (
    <Card>
      <SectionHeading
        title="Your scores"
        trailing={<ChangeChip change={calculateScoreChange(points)} />}
      />
      <LineChart
        points={points.map(({ timestamp, averageScore }) => ({ timestamp, value: averageScore }))}
        valueRange={getScoreRange(goal ? [...scores, goal.targetOverall] : scores)}
        summary={[describeScores(scores), threshold?.label].filter(Boolean).join('. ')}
        threshold={threshold}
        pointActions={points.map(createPointAction)}
      />
      <Text variant="caption" color="textSecondary">
        {getHint(summaries.length, points.length)}
      </Text>
      {openPoint && (
        <ScorePointSheet
          point={openPoint}
          onOpenEssay={openEssay}
          onClose={() => setOpenPoint(undefined)}
        />
      )}
    </Card>
  );
}

function ChangeChip({ change }: { change: number }): ReactElement | null {
  if (change === 0) return null;
  const label = `${formatScoreChange(change)} so far`;
  return change > 0 ? (
    <Chip icon="trending-up" label={label} tone="primary" />
  ) : (
    <Chip icon="trending-down" label={label} />
  );
}

/** Rounded outwards to tens, so that a change of a point or two looks small. */
function getScoreRange(scores: number[]): [number, number] {
  return [
    Math.max(0, floor(Math.min(...scores) - SCORE_MARGIN, -1)),
    Math.min(100, ceil(Math.max(...scores) + SCORE_MARGIN, -1)),
  ];
}

function describeScores(scores: number[]): string {
  return scores.length === 1
    ? `Your first score is ${scores[0]}`
    : `Your scores went from ${scores[0]} to ${scores.at(-1)}`;
}

function getHint(essayCount: number, pointCount: number): string {
  if (essayCount === 1) return 'Your next essay will start the line.';
  return essayCount === pointCount
    ? 'Tap a point to open its essay.'
    : 'Each point is an average. Tap one to see its essays.';
}
