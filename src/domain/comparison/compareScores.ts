import sortBy from 'lodash/sortBy';

import type { Feedback } from '../feedback';
import { formatCount } from '../formatCount';

interface CriterionChange {
  name: string;
  earlierScore: number;
  laterScore: number;
}

/** Largest gain first. Criteria are matched by skill, because a revision can change the mode. */
export function compareCriteria(earlier: Feedback, later: Feedback): CriterionChange[] {
  const changes = later.criteria.flatMap(({ skill, name, score }) => {
    const earlierCriterion = earlier.criteria.find((criterion) => criterion.skill === skill);
    return earlierCriterion
      ? { name, earlierScore: earlierCriterion.score, laterScore: score }
      : [];
  });
  return sortBy(changes, ({ earlierScore, laterScore }) => earlierScore - laterScore);
}

/** `+7`, `−3` or `0`. */
export function formatScoreChange(change: number): string {
  if (change === 0) return '0';
  return change > 0 ? `+${change}` : `−${-change}`;
}

/** `Up 7 points`, `Down 1 point` or `Same score`. */
export function describeScoreChange(change: number): string {
  if (change === 0) return 'Same score';
  return `${change > 0 ? 'Up' : 'Down'} ${formatCount(Math.abs(change), 'point')}`;
}
