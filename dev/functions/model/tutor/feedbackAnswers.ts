import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';

import type { TutorRequest } from '../../../../functions/src/model/modelClient';
import {
  CORRECTION_CATEGORY_LABELS,
  type ProposedCorrection,
} from '../../../../src/domain/correction';
import type { Criterion, Feedback } from '../../../../src/domain/feedback';
import { formatCount } from '../../../../src/domain/formatCount';
import { formatBand, listBandThresholds } from '../../../../src/domain/scoring/bands';
import type { Skill } from '../../../../src/domain/skills';
import { groupByCategory } from '../corrections/groupByCategory';
import { quoteExcerpt } from '../phrasing';
import { LANGUAGE_LESSONS } from './languageLessons';
import { escapeMarkdown, formatBullets } from './markdown';

export type TutorEssay = NonNullable<TutorRequest['essay']>;

const MAX_LISTED_ITEMS = 3;

const SKILL_STEPS: Record<Skill, string[]> = {
  content: [
    'Answer every part of the question.',
    'Follow each main point with a reason and a specific detail.',
  ],
  structure: [
    'Give each paragraph one idea, and say it in the first sentence.',
    'Connect ideas with words like *however* and *as a result*.',
  ],
  vocabulary: [
    'Replace general words like *good* and *thing* with exact ones.',
    'Check your spelling, and avoid using one word again and again.',
  ],
  grammar: [
    'Fix any marked mistakes, then look for more of the same kind.',
    'Use a range of sentences, with *although*, *which* and *if*.',
  ],
  style: [
    'Mix short and long sentences, and start them in different ways.',
    'Keep the same tone from beginning to end.',
  ],
};

/** The criteria that count towards the overall score, weakest first. */
export function rankCriteria({ criteria }: Feedback): Criterion[] {
  return sortBy(
    criteria.filter(({ weight }) => weight > 0),
    'score',
  );
}

export function explainCorrection(correction: ProposedCorrection): string {
  const { introduction, points } = LANGUAGE_LESSONS[correction.category];
  return [
    `You wrote: ${escapeMarkdown(quoteExcerpt(correction.sentence, correction.original.toLowerCase()))}`,
    formatChange(correction),
    escapeMarkdown(correction.explanation),
    introduction,
    formatBullets(points),
  ].join('\n\n');
}

export function explainCriterion({ name, score, comment, skill }: Criterion): string {
  return [
    `You scored **${score}** out of 100 for **${escapeMarkdown(name)}**. ${escapeMarkdown(comment)}`,
    'To raise it:',
    formatBullets(SKILL_STEPS[skill]),
  ].join('\n\n');
}

export function explainOverallScore({ mode, feedback }: TutorEssay): string {
  const { overall, bandEstimate } = feedback;
  const band = bandEstimate ? ` (estimated ${formatBand(mode, bandEstimate).toLowerCase()})` : '';
  const nextBand = listBandThresholds(mode).find(({ minOverall }) => minOverall > overall);
  return compact([
    `Your overall score is **${overall}** out of 100${band}. It comes from these parts, weakest first:`,
    formatBullets(
      rankCriteria(feedback).map(
        ({ name, score, weight }) =>
          `**${escapeMarkdown(name)}**: ${score} (${weight}% of the total)`,
      ),
    ),
    nextBand &&
      `You need ${formatCount(nextBand.minOverall - overall, 'more point')} for ${formatBand(mode, nextBand.band).toLowerCase()}.`,
  ]).join('\n\n');
}

export function listNextSteps({ suggestions }: Feedback): string {
  const steps = suggestions
    .slice(0, MAX_LISTED_ITEMS)
    .map((step, index) => `${index + 1}. ${escapeMarkdown(step)}`);
  return `Here is what will help this essay most:\n\n${steps.join('\n')}\n\nUse **Revise** on your feedback to try it.`;
}

export function listStrengths(feedback: Feedback): string {
  if (feedback.strengths.length === 0) return listNextSteps(feedback);
  return `Here is what works well. Keep doing it.\n\n${formatBullets(feedback.strengths.slice(0, MAX_LISTED_ITEMS).map(escapeMarkdown))}`;
}

export function listCommonMistakes({ corrections }: Feedback): string {
  const groups = groupByCategory(corrections).slice(0, MAX_LISTED_ITEMS);
  const [largestGroup] = groups;
  if (!largestGroup) {
    return `No mistakes are marked in this essay, but the check cannot find every kind. Look at these yourself:\n\n${formatBullets(LANGUAGE_LESSONS.other.points)}`;
  }
  return [
    'These are your most common kinds of mistake in this essay:',
    formatBullets(
      groups.map(
        ({ example, count }) =>
          `${CORRECTION_CATEGORY_LABELS[example.category]} (${count}): ${formatChange(example)}`,
      ),
    ),
    `**Try this:** ${LANGUAGE_LESSONS[largestGroup.example.category].tip}`,
  ].join('\n\n');
}

export function formatChange({ original, fix }: ProposedCorrection): string {
  return `“${escapeMarkdown(original)}” → ${fix === '' ? '**delete it**' : `**“${escapeMarkdown(fix)}”**`}`;
}
