import range from 'lodash/range';

import type { ExamMode } from '../examModes';

/** The overall scores at the minimum, at the start of B1, B2, C1 and C2, and at the maximum. */
const CEFR_OVERALL_SCORES = [0, 42, 59, 75, 92, 100];
const OVERALL_SCORES = range(0, 101);

interface Scale {
  /** What the exam calls a result. */
  noun: 'Band' | 'Score';
  step: number;
  convertOverall: (overall: number) => number;
}

const IELTS_SCALE: Scale = {
  noun: 'Band',
  step: 0.5,
  convertOverall: (overall) => Math.max(1, Math.round((overall * 9 * 2) / 100) / 2),
};

function createLinearScale(minimum: number, maximum: number, step: number): Scale {
  const stepCount = (maximum - minimum) / step;
  return {
    noun: 'Score',
    step,
    convertOverall: (overall) => minimum + Math.round((overall * stepCount) / 100) * step,
  };
}

/**
 * `examScores` holds the exam's score at each of CEFR_OVERALL_SCORES. Rounding down keeps one
 * essay at the same CEFR level on every scale.
 */
function createCefrScale(noun: Scale['noun'], examScores: number[], step: number): Scale {
  return {
    noun,
    step,
    convertOverall: (overall) => Math.floor(interpolateScore(examScores, overall) / step) * step,
  };
}

function interpolateScore(examScores: number[], overall: number): number {
  const startIndex = CEFR_OVERALL_SCORES.slice(1).findIndex((score) => overall <= score);
  const [startOverall = 0, endOverall = 100] = CEFR_OVERALL_SCORES.slice(startIndex);
  const [startScore = 0, endScore = 0] = examScores.slice(startIndex);
  // Multiplying before dividing keeps exact results exact, which rounding down depends on.
  return (
    startScore + ((overall - startOverall) * (endScore - startScore)) / (endOverall - startOverall)
  );
}

const FORMER_TOEFL_SCALE = createCefrScale('Score', [0, 13, 17, 24, 29, 30], 1);
const TOEFL_SCALE = createCefrScale('Band', [1, 3, 4, 5, 6, 6], 0.5);

const SCALES: Partial<Record<ExamMode, Scale>> = {
  ielts_t1: IELTS_SCALE,
  ielts_t2: IELTS_SCALE,
  toefl_email: TOEFL_SCALE,
  toefl_discussion: TOEFL_SCALE,
  toefl_ind: FORMER_TOEFL_SCALE,
  toefl_int: FORMER_TOEFL_SCALE,
  cambridge: createCefrScale('Score', [80, 140, 160, 180, 200, 230], 1),
  pte: createCefrScale('Score', [10, 43, 59, 76, 85, 90], 1),
  duolingo: createCefrScale('Score', [10, 60, 100, 130, 155, 160], 5),
  gre: createLinearScale(0, 6, 0.5),
  sat: createLinearScale(2, 8, 1),
};

/** Returns undefined for a mode that has no scale. */
export function estimateBand(mode: ExamMode, overall: number): string | undefined {
  const scale = SCALES[mode];
  return scale?.convertOverall(overall).toFixed(Number.isInteger(scale.step) ? 0 : 1);
}

/** `Band 6.5` or `Score 24`. */
export function formatBand(mode: ExamMode, band: string): string {
  return `${SCALES[mode]?.noun ?? 'Score'} ${band}`;
}

export interface BandThreshold {
  band: string;
  minOverall: number;
}

/** Every band of the mode, lowest first; empty for a mode that has no scale. */
export function listBandThresholds(mode: ExamMode): BandThreshold[] {
  const thresholds: BandThreshold[] = [];
  for (const overall of OVERALL_SCORES) {
    const band = estimateBand(mode, overall);
    if (band !== undefined && band !== thresholds.at(-1)?.band) {
      thresholds.push({ band, minOverall: overall });
    }
  }
  return thresholds;
}
