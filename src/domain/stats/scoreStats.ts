import chunk from 'lodash/chunk';
import mean from 'lodash/mean';

import type { ScoredSummary } from '../essaySummary';
import type { ExamMode } from '../examModes';
import { SKILLS, type Skill } from '../skills';

/** More points than this would be too close together to read or tap. */
const MAX_SCORE_POINTS = 20;

export interface ScorePoint {
  /** Consecutive essays, oldest first. */
  summaries: ScoredSummary[];
  averageScore: number;
  /** When the last of them was analysed. */
  timestamp: number;
}

/** Keeps every summary when `mode` is undefined. */
export function filterByMode(
  summaries: ScoredSummary[],
  mode: ExamMode | undefined,
): ScoredSummary[] {
  return mode ? summaries.filter((summary) => summary.mode === mode) : summaries;
}

/** `summaries` must not be empty. */
export function calculateAverageScore(summaries: ScoredSummary[]): number {
  return Math.round(mean(summaries.map(({ result }) => result.overall)));
}

/** `summaries` must not be empty. */
export function calculateSkillAverages(
  summaries: ScoredSummary[],
): { skill: Skill; average: number }[] {
  return SKILLS.map((skill) => {
    const scores = summaries.map(({ result }) => result.skillScores[skill]);
    return { skill, average: Math.round(mean(scores.filter(Number.isFinite))) };
  });
}

/** One point for each essay, or for each run of essays in a long history. `summaries` is oldest first. */
export function listScorePoints(summaries: ScoredSummary[]): ScorePoint[] {
  return chunk(summaries, Math.ceil(summaries.length / MAX_SCORE_POINTS)).map((group) => ({
    summaries: group,
    averageScore: calculateAverageScore(group),
    timestamp: Math.max(...group.map(({ result }) => result.analysedAt)),
  }));
}

/** From the first point to the last; 0 with fewer than two points. */
export function calculateScoreChange(points: ScorePoint[]): number {
  return (points.at(-1)?.averageScore ?? 0) - (points[0]?.averageScore ?? 0);
}
