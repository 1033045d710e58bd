import { formatISO } from 'date-fns/formatISO';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { EXAM_FORMATS, type ExamMode } from '../examModes';
import type { Goal } from '../preferences';
import { listBandThresholds } from '../scoring/bands';

/** One mode for each exam, then `general` for a goal with no exam. */
export const GOAL_MODES: ExamMode[] = [
  'ielts_t2',
  'toefl_discussion',
  'cambridge',
  'pte',
  'duolingo',
  'gre',
  'sat',
  'general',
];

const MIN_TARGET_OVERALL = 40;
/** The start of CEFR level C1. */
const DEFAULT_TARGET_OVERALL = 75;
const TARGETS_WITHOUT_SCALE = range(MIN_TARGET_OVERALL, 101, 5);

/** The `targetOverall` values that a learner can choose for `mode`, lowest first. */
export function listTargets(mode: ExamMode): number[] {
  const bandTargets = listBandThresholds(mode)
    .map((threshold) => threshold.minOverall)
    .filter((minOverall) => minOverall >= MIN_TARGET_OVERALL);
  return bandTargets.length > 0 ? bandTargets : TARGETS_WITHOUT_SCALE;
}

/** Moves the target to the nearest one on the scale of `mode`. */
export function changeGoalMode(goal: Goal, mode: ExamMode): Goal {
  const getDistance = (target: number): number => Math.abs(target - goal.targetOverall);
  return {
    ...goal,
    mode,
    targetOverall: minBy(listTargets(mode), getDistance) ?? goal.targetOverall,
  };
}

export function suggestGoal(defaultMode: ExamMode): Goal {
  const { examName = 'IELTS' } = EXAM_FORMATS[defaultMode];
  const mode =
    GOAL_MODES.find((goalMode) => EXAM_FORMATS[goalMode].examName === examName) ?? defaultMode;
  return changeGoalMode({ mode, targetOverall: DEFAULT_TARGET_OVERALL }, mode);
}

/** The local calendar date, in the form of `Goal.examDate`. */
export function formatExamDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}
