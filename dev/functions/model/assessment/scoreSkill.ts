import clamp from 'lodash/clamp';
import sum from 'lodash/sum';

import type { Skill } from '../../../../src/domain/skills';
import { FEATURES } from './features';
import type { ParsedEssay } from './parseEssay';
import scoreWeights from './scoreWeights.generated.json';

const MIN_SCORE = 15;
const MAX_SCORE = 95;

/** The model overrates essays that are merely free of detected errors, so high scores are damped. */
const DAMPING_START_SCORE = 72;
const DAMPING_FACTOR = 0.35;

export function scoreSkill(skill: Skill, essay: ParsedEssay): number {
  const coefficients: Record<string, number> = scoreWeights[skill].coefficients;
  const terms = Object.entries(FEATURES).map(([name, measureFeature]) => {
    const coefficient = coefficients[name];
    return coefficient ? coefficient * measureFeature(essay) : 0;
  });
  const prediction = scoreWeights[skill].intercept + sum(terms);
  const discount = Math.max(prediction - DAMPING_START_SCORE, 0) * DAMPING_FACTOR;
  return Math.round(clamp(prediction - discount, MIN_SCORE, MAX_SCORE));
}
