import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { EXAM_FORMATS, type ExamMode } from '../examModes';
import { formatCount } from '../formatCount';
import { formatDaysAhead } from '../formatDaysAhead';
import type { Goal } from '../preferences';
import { estimateBand, formatBand } from '../scoring/bands';

/** `IELTS in 24 days · goal 7.0`. A date that has passed is left out. */
export function describeGoal(goal: Goal, now: number): string {
  const { examName } = EXAM_FORMATS[goal.mode];
  const countdown = describeCountdown(goal, now);
  const suffix = countdown ? ` ${countdown}` : '';
  const target = getTargetFigure(goal.mode, goal.targetOverall);
  return examName ? `${examName}${suffix} · goal ${target}` : `Goal: score ${target}${suffix}`;
}

/** `today`, `tomorrow` or `in 24 days`; undefined when `examDate` is absent or has passed. */
export function describeCountdown({ examDate }: Goal, now: number): string | undefined {
  if (examDate === undefined) return undefined;
  const dayCount = differenceInCalendarDays(parseISO(examDate), now);
  return dayCount < 0 ? undefined : formatDaysAhead(dayCount);
}

/** `3 points to 7.0`; undefined for an essay in a mode that the goal does not cover. */
export function describeGoalDistance(
  goal: Goal | undefined,
  mode: ExamMode,
  overall: number,
): string | undefined {
  if (!goal || !coversMode(goal, mode)) return undefined;
  if (overall >= goal.targetOverall) return 'Goal reached';
  // TOEFL has two scales, so an exam's target is given on the scale of the essay's own mode.
  const scaleMode = EXAM_FORMATS[goal.mode].examName ? mode : goal.mode;
  const distance = formatCount(goal.targetOverall - overall, 'point');
  return `${distance} to ${getTargetFigure(scaleMode, goal.targetOverall)}`;
}

/** A goal covers every task of its exam. A goal with no exam covers every mode. */
export function coversMode(goal: Goal, mode: ExamMode): boolean {
  const { examName } = EXAM_FORMATS[goal.mode];
  return examName === undefined || examName === EXAM_FORMATS[mode].examName;
}

/** `Band 7.0` or `Score 75`. */
export function formatTarget({ mode, targetOverall }: Goal): string {
  return formatBand(mode, getTargetFigure(mode, targetOverall));
}

function getTargetFigure(mode: ExamMode, targetOverall: number): string {
  return estimateBand(mode, targetOverall) ?? String(targetOverall);
}
