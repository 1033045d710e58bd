import sample from 'lodash/sample';

import type { TopicArea } from '../../../../src/domain/callables';
import type { ExamMode } from '../../../../src/domain/examModes';
import type { SourceMaterialKind } from '../../../../src/domain/sourceMaterial';
import type { PromptRequest } from '../modelClient';
import { RUBRICS_BY_MODE } from '../rubrics/rubricsByMode';
import { formatSection, joinSections, type ModelInput } from './modelInput';

const QUESTION_FORMS: Record<ExamMode, string> = {
  general: 'Ask for a description, a story or an opinion that draws on everyday life.',
  academic: 'Ask the writer to evaluate or compare, and to defend a thesis with evidence.',
  college: 'Ask the applicant to tell of one personal experience and reflect on its effect.',
  ielts_t1:
    'For a chart, say what it shows and ask for a summary of its main features with comparisons. For notes, ask for a letter to a named reader that covers the three points.',
  ielts_t2:
    'State a view or a trend. Then ask for one of: how far the writer agrees, both views and an opinion, advantages against disadvantages, or causes and solutions.',
  toefl_email: 'Ask for an email to a named person at college or work that covers three points.',
  toefl_discussion: "Ask for a post that answers the professor and adds the writer's own point.",
  toefl_ind: 'Offer a statement or two options, and ask for a choice with reasons and examples.',
  toefl_int: "Ask for a summary of the lecture's points and how they challenge the reading.",
  cambridge:
    'Ask a question that a class has discussed, for an essay that uses all the notes. There are three notes of a few words each, and the last is "your own idea".',
  pte: 'State a debated issue in one or two sentences, and ask for a supported opinion.',
  duolingo: 'In two sentences, ask for an experience or an opinion that fits five minutes.',
  gre: 'Make a debatable general claim. Then give a specific instruction, such as to consider when it holds or to answer the strongest objection.',
  sat: 'Ask how the author builds the argument, and say that the writer must not give their own view.',
};

const SOURCE_MATERIAL_FORMS: Record<SourceMaterialKind, string> = {
  chart:
    '{"kind": "chart", "chartType": "bar", "line", "pie" or "table", "title", "unit", "categories": 3 to 6 short labels, "series": 1 to 4 of {"name", "values"}}. Each series has exactly one non-negative number for each category. A line chart has dates as categories. Each series of a pie chart sums to 100. The data shows one clear trend and one exception.',
  readingAndLecture:
    '{"kind": "readingAndLecture", "title", "reading", "lecture"}. The reading makes three points in about 250 words. The lecture, in about 250 words of natural speech, challenges each in order with new detail.',
  passage:
    '{"kind": "passage", "title", "text"}. The text is a persuasive article of about 600 words by a fictional author, using evidence, reasoning and appeals to emotion.',
  discussion:
    '{"kind": "discussion", "title", "posts": 3 of {"author", "text"}}. The professor posts first, with context and a question in about 70 words. Two students disagree in about 50 words each, leaving other arguments unused.',
  notes:
    '{"kind": "notes", "title", "situation", "points": 3 short strings}. The situation is one or two sentences.',
};

/** A model gives nearly the same answer to the same input, so each call draws a theme. */
const THEMES: Record<TopicArea, string[]> = {
  education: ['exams', 'teachers', 'languages', 'tuition fees', 'practical skills', 'reading'],
  technology: ['privacy', 'automation', 'social media', 'games', 'online shopping', 'inventions'],
  environment: ['energy', 'waste', 'wildlife', 'water', 'farming', 'green spaces'],
  health: ['diet', 'sleep', 'sport', 'stress', 'healthcare costs', 'ageing'],
  work: ['remote work', 'pay', 'changing careers', 'teamwork', 'small businesses', 'free time'],
  society: ['housing', 'family', 'volunteering', 'advertising', 'neighbours', 'the news'],
  culture: ['museums', 'music', 'festivals', 'film', 'food traditions', 'old buildings'],
  travel: ['tourism', 'public transport', 'living abroad', 'flying', 'cycling', 'holidays'],
};

export function buildPromptInput({ mode, topicArea, sourceKind }: PromptRequest): ModelInput {
  return {
    instructions: joinSections([
      'You write practice questions for learners of English. Write one original question on the "topicArea" and "theme" in the user message.',
      formatSection('Question', [
        `The task is: ${RUBRICS_BY_MODE[mode].task}`,
        QUESTION_FORMS[mode],
        'A teenager or adult in any country must be able to answer it without special knowledge. Avoid distressing or divisive subjects.',
        'Never copy a real exam question. People, studies and figures are fictional but plausible.',
        'Write plain text in British English, with a blank line between paragraphs. Give no tips, word count or time limit: the app shows them.',
      ]),
      formatSection('Reply with one JSON object that has only these fields', [
        '"title": two to six words that name the subject.',
        '"promptText": the question, in at most 80 words.',
        sourceKind && `"sourceMaterial": ${SOURCE_MATERIAL_FORMS[sourceKind]}`,
      ]),
    ]),
    data: { topicArea, theme: sample(THEMES[topicArea]) },
  };
}
