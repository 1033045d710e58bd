import minBy from 'lodash/minBy';
import truncate from 'lodash/truncate';

import type { Correction } from '../correction';
import type { Feedback } from '../feedback';

/** Three quotations of this length fit in one message. */
const MAX_QUOTATION_LENGTH = 300;

export interface StarterQuestion {
  label: string;
  message: string;
}

const GENERAL_QUESTIONS: StarterQuestion[] = [
  { label: 'Plan an essay', message: 'How do I plan an essay in five minutes?' },
  { label: 'Write an introduction', message: 'How do I write a good introduction?' },
  { label: 'Better linking words', message: 'Which linking words make my writing clearer?' },
  { label: '“A” or “the”?', message: 'When do I use the articles “a” and “the”?' },
];

/** Pass the feedback of the essay that the thread is about, if there is one. */
export function listStarterQuestions(feedback?: Feedback): StarterQuestion[] {
  const weightedCriteria = feedback?.criteria.filter(({ weight }) => weight > 0);
  const weakestCriterion = minBy(weightedCriteria, 'score');
  if (!weakestCriterion) return GENERAL_QUESTIONS;
  return [
    {
      label: 'Explain my weakest score',
      message: `Why is “${weakestCriterion.name}” my weakest score, and how can I raise it?`,
    },
    { label: 'What to change first', message: 'What should I improve first in this essay?' },
    { label: 'Better linking words', message: 'Which linking words would improve this essay?' },
    { label: 'A stronger conclusion', message: 'How can I make my conclusion stronger?' },
  ];
}

export function buildWhyQuestion({ original, fix, sentence }: Correction): string {
  const question =
    fix.trim() === ''
      ? `Why should I remove ${quoteText(original)} here?`
      : `Why is ${quoteText(fix)} better than ${quoteText(original)} here?`;
  return sentence.trim() === '' ? question : `${question} ${quoteText(sentence)}`;
}

function quoteText(text: string): string {
  return `“${truncate(text.trim(), { length: MAX_QUOTATION_LENGTH, omission: '…' })}”`;
}
