import type { Assessment } from '../../functions/src/model/modelClient';
import type { Definition } from '../../src/domain/callables';
import type { SourceMaterial, SourceMaterialKind } from '../../src/domain/sourceMaterial';

/** Written for TRANSPORT_ESSAY. The scores give an overall score of 72 in every mode. */
export const CANNED_ASSESSMENT: Assessment = {
  criteria: {
    content: {
      score: 73,
      comment:
        'Your position is clear, but “These savings could pay for extra buses and drivers” needs evidence.',
    },
    structure: {
      score: 74,
      comment: 'Each paragraph has one job, and “Critics argue” signals the other side clearly.',
    },
    vocabulary: {
      score: 71,
      comment: '“Low incomes” and “investment” are precise. Two spelling mistakes lower the score.',
    },
    grammar: {
      score: 69,
      comment:
        'You use conditionals well, as in “If fewer people drove”, but check agreement and articles.',
    },
    style: {
      score: 71,
      comment: 'The tone is mostly formal. “But the thing is” sounds like speech.',
    },
  },
  strengths: [
    'You give your opinion in the first paragraph and keep to it.',
    'The example about “my home town” makes your first reason believable.',
  ],
  weaknesses: ['Your answer to the critics is shorter than your other points.'],
  suggestions: [
    'Support your answer to the critics with one fact or example.',
    'Find the main noun before you choose the verb: “the price of tickets is”.',
    'Replace “Firstly” and “Secondly” with links that show how the ideas connect.',
  ],
  corrections: [
    {
      type: 'spelling',
      category: 'spelling',
      original: 'enviroment',
      fix: 'environment',
      explanation: 'There is an “n” before “ment”.',
      sentence:
        'In my opinion, free buses would protect the enviroment and help families on low incomes.',
    },
    {
      type: 'grammar',
      category: 'agreement',
      original: 'are',
      fix: 'is',
      explanation: 'The subject is “the price”, which is singular.',
      sentence: 'Secondly, the price of tickets are a big burden for poorer workers.',
    },
    {
      type: 'vocabulary',
      category: 'word-choice',
      original: 'big burden',
      fix: 'heavy burden',
      explanation: '“Heavy” is the usual adjective with “burden”.',
      sentence: 'Secondly, the price of tickets are a big burden for poorer workers.',
    },
    {
      type: 'spelling',
      category: 'spelling',
      original: 'recieve',
      fix: 'receive',
      explanation: 'After “c”, write “ei”.',
      sentence: 'If they recieve free travel, they can look for jobs across the whole city.',
    },
    {
      type: 'grammar',
      category: 'articles',
      original: 'government',
      fix: 'the government',
      explanation: 'Use “the” because you mean one particular government.',
      sentence: 'Critics argue that government cannot afford this.',
    },
    {
      type: 'style',
      category: 'register',
      original: 'But the thing is',
      fix: 'However',
      explanation: 'This phrase is too informal for an essay.',
      sentence: 'But the thing is, roads also cost money to build and repair.',
    },
  ],
};

export const CANNED_REPLY = [
  'A strong paragraph has **one main idea**. Build it in three steps:',
  '1. State the idea in a topic sentence.\n2. Explain why it is true.\n3. Give *one* specific example.',
  'Try this with your weakest paragraph first.',
].join('\n\n');

export const CANNED_PROMPT = {
  title: 'Learning online',
  promptText:
    'Some people think online lessons will replace classrooms. To what extent do you agree?',
};

export const CANNED_SOURCE_MATERIALS: Record<SourceMaterialKind, SourceMaterial> = {
  chart: {
    kind: 'chart',
    chartType: 'bar',
    title: 'Adults who took an online course',
    unit: '%',
    categories: ['2010', '2015', '2020'],
    series: [
      { name: 'Under 40', values: [12, 27, 48] },
      { name: '40 and over', values: [4, 11, 29] },
    ],
  },
  readingAndLecture: {
    kind: 'readingAndLecture',
    title: 'Online courses',
    reading: 'Online courses cost less, reach more students and let each one set the pace.',
    lecture: 'Good online courses are costly to make, and few students who start one finish it.',
  },
  passage: {
    kind: 'passage',
    title: 'Keep the classroom',
    text: 'A screen can deliver a lecture, but it cannot notice the student who has stopped listening.',
  },
  discussion: {
    kind: 'discussion',
    title: 'Online lessons',
    posts: [
      { author: 'Professor Adeyemi', text: 'Should universities move their lectures online?' },
      { author: 'Mei', text: 'Yes. I can replay the parts that I do not understand.' },
      { author: 'Tomas', text: 'No. I learn most from the questions that others ask.' },
    ],
  },
  notes: {
    kind: 'notes',
    title: 'Online lessons',
    situation: 'Your school plans to teach one day a week online.',
    points: ['Say what you think of the plan', 'Describe one problem', 'Suggest a solution'],
  },
};

export const CANNED_DEFINITION: Definition = {
  partOfSpeech: 'noun',
  definition: 'A large town where many people live and work.',
  synonyms: ['town', 'metropolis'],
};
