import type { Tone } from '../constants/colors';
import type { CorrectionType } from '../domain/correction';

const MIN_GOOD_SCORE = 60;

export const CORRECTION_TONES: Record<CorrectionType, Tone> = {
  grammar: 'warning',
  spelling: 'danger',
  vocabulary: 'violet',
  style: 'info',
};

export function getScoreTone(score: number): Tone {
  return score >= MIN_GOOD_SCORE ? 'primary' : 'warning';
}
