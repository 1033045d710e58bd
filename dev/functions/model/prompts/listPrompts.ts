import upperFirst from 'lodash/upperFirst';

import type { GeneratedPrompt, PromptRequest } from '../../../../functions/src/model/modelClient';
import type { TopicArea } from '../../../../src/domain/callables';
import {
  buildChartPrompt,
  buildDiscussionPrompt,
  buildLecturePrompt,
  buildMessagePrompt,
  buildNotesPrompt,
  buildPassagePrompt,
} from './sourcePrompts';
import type { TopicContent } from './topicContent';
import { CULTURE } from './topics/culture';
import { EDUCATION } from './topics/education';
import { ENVIRONMENT } from './topics/environment';
import { HEALTH } from './topics/health';
import { SOCIETY } from './topics/society';
import { TECHNOLOGY } from './topics/technology';
import { TRAVEL } from './topics/travel';
import { WORK } from './topics/work';

const TOPICS: Record<TopicArea, TopicContent> = {
  education: EDUCATION,
  technology: TECHNOLOGY,
  environment: ENVIRONMENT,
  health: HEALTH,
  work: WORK,
  society: SOCIETY,
  culture: CULTURE,
  travel: TRAVEL,
};

type OpinionMode = 'general' | 'academic' | 'ielts_t2' | 'toefl_ind' | 'pte' | 'duolingo' | 'gre';

const OPINION_TEMPLATES: Record<OpinionMode, ((statement: string) => string)[]> = {
  general: [
    (statement) =>
      `A friend says that ${statement}. What do you think? Give your reasons and an example.`,
  ],
  academic: [
    (statement) =>
      `Evaluate the claim that ${statement}. State a clear thesis, support it with evidence, and respond to at least one counter-argument.`,
    (statement) =>
      `“${upperFirst(statement)}.” Discuss the strongest arguments on each side, and reach a reasoned conclusion.`,
  ],
  ielts_t2: [
    (statement) =>
      `Some people think that ${statement}. To what extent do you agree or disagree? Support your answer with reasons and examples.`,
    (statement) =>
      `Some people believe that ${statement}, while others strongly disagree. Discuss both views and give your own opinion.`,
  ],
  toefl_ind: [
    (statement) =>
      `Do you agree or disagree with this statement? “${upperFirst(statement)}.” Support your answer with specific reasons and examples.`,
  ],
  pte: [
    (statement) =>
      `It is sometimes argued that ${statement}. How far do you agree? Support your view with reasons and examples from your own experience.`,
  ],
  duolingo: [
    (statement) => `Some people say that ${statement}. Do you agree? Give a reason and an example.`,
  ],
  gre: [
    (statement) =>
      `“${upperFirst(statement)}.” Take a position on this claim. In your answer, consider the situations in which it might or might not be true.`,
    (statement) =>
      `“${upperFirst(statement)}.” Explain how far you agree, and answer the strongest objection to your position.`,
  ],
};

/** Every prompt that fits the request. Adjacent prompts have different subjects. */
export function listPrompts({ mode, topicArea, sourceKind }: PromptRequest): GeneratedPrompt[] {
  const topic = TOPICS[topicArea];
  switch (mode) {
    case 'ielts_t1':
      return sourceKind === 'notes'
        ? topic.messageBriefs.map((brief) => buildMessagePrompt(brief, 'a letter'))
        : topic.charts.map(buildChartPrompt);
    case 'toefl_email':
      return topic.messageBriefs.map((brief) => buildMessagePrompt(brief, 'an email'));
    case 'toefl_discussion':
      return topic.debates.map(buildDiscussionPrompt);
    case 'toefl_int':
      return topic.debates.map(buildLecturePrompt);
    case 'cambridge':
      return topic.debates.map(buildNotesPrompt);
    case 'sat':
      return topic.debates.map(buildPassagePrompt);
    case 'college':
      return listPersonalPrompts(
        topic,
        'Tell the story in your own voice, and show what it says about you.',
      );
    case 'general':
    case 'duolingo':
      return [...listPersonalPrompts(topic, 'Give details.'), ...listOpinionPrompts(topic, mode)];
    default:
      return listOpinionPrompts(topic, mode);
  }
}

function listPersonalPrompts(topic: TopicContent, instruction: string): GeneratedPrompt[] {
  return topic.personalQuestions.map(({ title, subject, followUp }) => ({
    title,
    promptText: `Describe ${subject}. ${followUp} ${instruction}`,
  }));
}

function listOpinionPrompts(topic: TopicContent, mode: OpinionMode): GeneratedPrompt[] {
  return OPINION_TEMPLATES[mode].flatMap((formatPrompt) =>
    [...topic.debates, ...topic.opinions].map(({ title, statement }) => ({
      title,
      promptText: formatPrompt(statement),
    })),
  );
}
