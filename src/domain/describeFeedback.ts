import { millisecondsInMinute, secondsInMinute } from 'date-fns/constants';

import { CORRECTION_CATEGORY_LABELS, type Correction } from './correction';
import type { AnalysedEssay, Essay } from './essay';
import type { Criterion, Feedback } from './feedback';
import { MAX_REPORTED_TEXT_LENGTH } from './limits';
import { formatBand } from './scoring/bands';

/** Highest first. */
const SCORE_DESCRIPTIONS = [
  { minOverall: 90, description: 'Excellent' },
  { minOverall: 75, description: 'Very good' },
  { minOverall: 60, description: 'Good' },
  { minOverall: 42, description: 'Fair' },
];

/** A draft that was left and finished much later has no meaningful writing time. */
const MAX_OVERTIME_MINUTES = 60;

/** `Band 6.5`, or a word for the score in a mode that has no scale. */
export function describeResult({ mode, feedback }: AnalysedEssay): string {
  if (feedback.bandEstimate !== undefined) return formatBand(mode, feedback.bandEstimate);
  const match = SCORE_DESCRIPTIONS.find(({ minOverall }) => feedback.overall >= minOverall);
  return match?.description ?? 'Keep going';
}

/** Undefined for a criterion that counts towards the overall score. */
export function getCriterionNote({ weight }: Criterion): string | undefined {
  return weight === 0 ? 'not part of your band' : undefined;
}

/** `32 of 40 min` or `43 min, 3 over`. Undefined for an essay that was not timed. */
export function describeTimeTaken({ timer }: Pick<Essay, 'timer'>): string | undefined {
  if (timer?.stoppedAt === undefined) return undefined;
  const minutes = Math.max(
    1,
    Math.ceil((timer.stoppedAt - timer.startedAt) / millisecondsInMinute),
  );
  const limitMinutes = Math.round(timer.durationSeconds / secondsInMinute);
  const overtimeMinutes = minutes - limitMinutes;
  if (overtimeMinutes > MAX_OVERTIME_MINUTES) return `over ${limitMinutes} min`;
  if (overtimeMinutes > 0) return `${minutes} min, ${overtimeMinutes} over`;
  return `${minutes} of ${limitMinutes} min`;
}

/** Undefined when the category would add nothing to the correction's type. */
export function describeCategory({ type, category }: Correction): string | undefined {
  return category === type || category === 'other'
    ? undefined
    : CORRECTION_CATEGORY_LABELS[category];
}

/** For screen readers, which announce neither a strike-through nor an arrow. */
export function describeFix({ original, fix }: Correction): string {
  return fix.trim() === '' ? `Remove “${original}”` : `Change “${original}” to “${fix}”`;
}

/** What a report sends: everything that the model wrote, and none of the essay's other text. */
export function formatFeedbackForReport(feedback: Feedback): string {
  const lines = [
    `Overall: ${feedback.overall}`,
    ...feedback.criteria.map(({ name, score, comment }) => `${name} (${score}): ${comment}`),
    ...feedback.strengths.map((text) => `Strength: ${text}`),
    ...feedback.weaknesses.map((text) => `Weakness: ${text}`),
    ...feedback.suggestions.map((text) => `Suggestion: ${text}`),
    ...feedback.corrections.map(
      ({ original, fix, explanation }) => `${original} → ${fix}: ${explanation}`,
    ),
  ];
  return lines.join('\n').slice(0, MAX_REPORTED_TEXT_LENGTH);
}
