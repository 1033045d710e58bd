import { COMMON_DESCRIPTORS, type Rubric } from './rubric';

export const CAMBRIDGE_RUBRIC: Rubric = {
  task: "Cambridge English writing. Unless the question says otherwise, a B2 First essay for a teacher that covers two given notes and one idea of the writer's own.",
  rules: [
    "Check each note. An essay that misses one, or lacks the writer's own idea when one is asked for, scores at most 58 for content.",
    'Do not punish an error made in attempting ambitious language when the meaning is clear.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'A note is missing or misunderstood, so the reader is only partly informed.',
      B2: 'Covers every note and answers the question, with minor irrelevance.',
      C1: 'Everything is relevant, and each point is explained so that the reader is fully informed.',
      C2: 'Weighs the points against each other and reaches a well-argued conclusion.',
    },
    style: {
      B1: 'Communicates simple ideas, with little regard for the conventions of the genre.',
      B2: "Follows the genre's conventions in a neutral or formal tone and holds the reader's attention.",
      C1: 'Uses the conventions to communicate complex ideas with ease.',
      C2: 'Adapts the conventions flexibly to convince the reader.',
    },
  },
};

export const PTE_RUBRIC: Rubric = {
  task: 'PTE Academic Write Essay: an argumentative essay.',
  rules: [
    'An essay built mostly from a memorised template scores at most 30 for content.',
    'Count spelling under vocabulary. Point out a mix of British and American spelling, because the exam expects one.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Mentions the topic in general statements and omits a major aspect of the question.',
      B2: 'Deals with the main aspects, with uneven support.',
      C1: 'Deals with every aspect and supports a persuasive argument with relevant examples.',
      C2: 'Reformulates the issue in its own terms and argues it in depth.',
    },
    style: {
      B1: 'Can express only simple ideas, in a few repeated patterns.',
      B2: 'Expresses views clearly, but has to talk around complex ideas.',
      C1: 'Chooses from a broad range of expression, with little sign of restriction.',
      C2: 'Formulates any thought precisely, adding emphasis and removing ambiguity.',
    },
  },
};

export const DUOLINGO_RUBRIC: Rubric = {
  task: 'Duolingo English Test Writing Sample: a five-minute response that describes, recounts or argues.',
  rules: [
    'Judge it as five minutes of writing. One or two paragraphs with no formal conclusion can earn the top score.',
    'Reward variety and sophistication of words and structures, as well as accuracy.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Stays on the topic with simple statements, but answers only part of the question.',
      B2: 'Answers the whole question with some supporting detail.',
      C1: 'Answers directly and develops one or two ideas with specific detail.',
      C2: 'A complete, engaging answer in which every sentence adds something.',
    },
    structure: {
      B1: 'Sentences are loosely joined and could be reordered.',
      B2: 'An opening statement is followed by support, with basic links.',
      C1: 'Each sentence follows from the one before.',
      C2: 'The response reads as one shaped whole.',
    },
  },
};
