import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';

import type { TutorAnswer, TutorRequest } from '../../../../functions/src/model/modelClient';
import { normalizeWord } from '../../../../src/domain/text/normalizeWord';
import {
  explainCorrection,
  explainCriterion,
  explainOverallScore,
  listCommonMistakes,
  listNextSteps,
  listStrengths,
  rankCriteria,
  type TutorEssay,
} from './feedbackAnswers';
import { LANGUAGE_LESSONS } from './languageLessons';
import { formatLesson } from './lesson';
import { formatBullets } from './markdown';
import { relateToEssay } from './relateToEssay';
import { answerAboutWords, answerCheckRequest } from './wordAnswers';
import { MARKING_LESSON, PERSONAL_STATEMENT_LESSON, WRITING_LESSONS } from './writingLessons';

const LESSONS = [...WRITING_LESSONS, ...Object.values(LANGUAGE_LESSONS)];

const QUOTE_PATTERN = /["“]([^"“”]*)["”]/g;
const UNQUOTED_CHANGE_PATTERN = /\bshould\W+(.+?)\W+be\W+(.+?)\W*$/i;
const WRITING_REQUEST_PATTERN =
  /(?:^|\b(?:you|please) )(?:re-?write|write|draft|rephrase)\b(?<!do you write)|\b(?:model|sample) (?:answer|essay)\b/i;
const MISTAKES_PATTERN = /\b(mistakes?|errors?|wrong|corrections?)\b/i;
const NEXT_STEPS_PATTERN =
  /\b(improve|better|higher|raise|fix|next|first|work on|practi[sc]e|weak\w*|advice)\b/i;
const STRENGTHS_PATTERN = /\b(strengths?|strongest|well|best)\b/i;
const SCORE_PATTERN = /\b(scores?|band|mark|grade|level|good)\b/i;

export async function answerTutorMessage({ message, essay }: TutorRequest): Promise<TutorAnswer> {
  const reply =
    (await answerCheckRequest(message)) ??
    (essay && answerAboutCorrection(message, essay)) ??
    declineWritingRequest(message, essay) ??
    answerAboutWords(message) ??
    (essay && answerAboutCriterion(message, essay)) ??
    answerWithLesson(message, essay) ??
    (essay && answerAboutFeedback(message, essay)) ??
    answerWithoutTopic(message, essay);
  return { reply };
}

function answerAboutCorrection(message: string, { feedback }: TutorEssay): string | undefined {
  const quotes = [...message.matchAll(QUOTE_PATTERN)].map(([, quote = '']) => quote);
  const unquotedTerms = UNQUOTED_CHANGE_PATTERN.exec(message)?.slice(1) ?? [];
  const terms = new Set([...quotes, ...unquotedTerms].map(normalizeWord));
  const candidates = feedback.corrections.filter(({ original }) =>
    terms.has(normalizeWord(original)),
  );
  const correction = maxBy(
    candidates,
    ({ fix, sentence }) => [fix, sentence].filter((text) => terms.has(normalizeWord(text))).length,
  );
  return correction && explainCorrection(correction);
}

function declineWritingRequest(message: string, essay?: TutorEssay): string | undefined {
  if (!WRITING_REQUEST_PATTERN.test(message)) return undefined;
  if (essay?.mode === 'college') {
    return `I won’t write any part of your application, because colleges want to hear your own voice.\n\n${formatLesson(PERSONAL_STATEMENT_LESSON)}`;
  }
  const help =
    answerWithLesson(message, essay) ??
    (essay ? listNextSteps(essay.feedback) : suggestQuestions());
  return `I can’t write it for you, but I can help you to do it yourself.\n\n${help}`;
}

function answerAboutCriterion(message: string, { feedback }: TutorEssay): string | undefined {
  const [weakest] = rankCriteria(feedback);
  if (weakest && /\b(weakest|lowest|worst)\b/i.test(message)) {
    return `Let’s look at your lowest score.\n\n${explainCriterion(weakest)}`;
  }
  if (/\b(mistakes?|errors?|sentence structure)\b/i.test(message)) return undefined;
  const namedCriterion = feedback.criteria.find(({ skill, name }) =>
    [skill, name.toLowerCase()].some((label) => message.toLowerCase().includes(label)),
  );
  return namedCriterion && explainCriterion(namedCriterion);
}

function answerWithLesson(message: string, essay?: TutorEssay): string | undefined {
  const lesson = LESSONS.find(({ pattern }) => pattern.test(message));
  if (!lesson || !essay) return lesson && formatLesson(lesson);
  if (lesson === LANGUAGE_LESSONS.other) return listCommonMistakes(essay.feedback);
  return compact([formatLesson(lesson), relateToEssay(lesson, essay)]).join('\n\n');
}

function answerAboutFeedback(message: string, essay: TutorEssay): string | undefined {
  if (MISTAKES_PATTERN.test(message)) return listCommonMistakes(essay.feedback);
  if (NEXT_STEPS_PATTERN.test(message)) return listNextSteps(essay.feedback);
  if (STRENGTHS_PATTERN.test(message)) return listStrengths(essay.feedback);
  if (SCORE_PATTERN.test(message)) return explainOverallScore(essay);
  return undefined;
}

function answerWithoutTopic(message: string, essay?: TutorEssay): string {
  if (/\b(mistakes?|errors?)\b/i.test(message)) return formatLesson(LANGUAGE_LESSONS.other);
  if (MARKING_LESSON.pattern.test(message)) return formatLesson(MARKING_LESSON);
  if (/\bthank/i.test(message)) return 'You’re welcome. Good luck with your writing!';
  const opening = /^(hi|hello|hey)\W*$/i.test(message)
    ? 'Hello! Let’s work on your writing.'
    : 'Sorry, I don’t have an answer to that. I’m a simple tutor with a fixed set of writing topics.';
  return `${opening}\n\n${suggestQuestions(essay)}`;
}

function suggestQuestions(essay?: TutorEssay): string {
  const questions = essay
    ? ['Explain my weakest score', 'What should I fix first?', 'What are my most common mistakes?']
    : [
        'How do I structure an essay?',
        'Which linking words can I use?',
        'When do I use “a” or “the”?',
      ];
  return `You could ask:\n\n${formatBullets(questions)}`;
}
