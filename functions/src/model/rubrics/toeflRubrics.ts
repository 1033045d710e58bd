import { COMMON_DESCRIPTORS, type Rubric } from './rubric';

export const TOEFL_EMAIL_RUBRIC: Rubric = {
  task: 'TOEFL Write an Email: an email for a given situation that covers three points.',
  rules: [
    'Check the three points one by one. An email that misses one scores at most 58 for content.',
    'Expect a greeting and a closing, not an essay introduction or conclusion.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'The purpose can be guessed, but a point is missing or only copied from the task.',
      B2: 'Covers all three points, at least one with little detail.',
      C1: 'Gives each point enough relevant detail for the reader to act.',
      C2: "Anticipates the reader's questions and would fully achieve its purpose.",
    },
    style: {
      B1: 'Requests or complaints sound like orders, or the formality is wrong for the reader.',
      B2: 'Polite through fixed phrases, with an occasional lapse in register.',
      C1: 'Requests, refusals and criticism are softened to suit the relationship.',
      C2: 'Tactful and natural throughout.',
    },
  },
};

export const TOEFL_DISCUSSION_RUBRIC: Rubric = {
  task: "TOEFL Write for an Academic Discussion: a post that answers a professor's question after two classmates.",
  rules: [
    'Give no credit for ideas or phrases taken from the other posts. A post that adds nothing scores at most 50 for content.',
    'One well-built paragraph is enough. Mentioning a classmate is optional.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Gives an opinion, but the reason is unclear or repeats a classmate.',
      B2: 'Adds a relevant point, with part of the explanation or example missing.',
      C1: 'Adds a new point and supports it with a clear reason and a specific example.',
      C2: 'Moves the discussion forward with a precise, fully supported argument.',
    },
  },
};

export const TOEFL_INDEPENDENT_RUBRIC: Rubric = {
  task: 'TOEFL Independent Writing (former format): an essay that states and supports an opinion or a preference.',
  rules: [
    'Personal examples are valid support. Two developed reasons are better than three thin ones.',
    'Give no credit for memorised introductions or template sentences.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'States an opinion, with reasons that are few, vague or unconnected to it.',
      B2: 'Supports a clear opinion with partly developed reasons and examples.',
      C1: 'Explains each reason and illustrates it with a specific example, with little digression.',
      C2: 'Every reason and detail builds one convincing case.',
    },
  },
};

export const TOEFL_INTEGRATED_RUBRIC: Rubric = {
  task: 'TOEFL Integrated Writing (former format): summarise a lecture and explain how it responds to a reading.',
  rules: [
    'Check each lecture point against the source material. A response that misses one scores at most 65 for content, and one that reports only the reading at most 25.',
    'Personal opinion is irrelevant, and a conclusion is not needed. Give no credit for sentences copied from the reading.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Reports some of the lecture, with major omissions or misunderstandings.',
      B2: 'Conveys most lecture points, but one is missing or vague, or its link to the reading is unclear.',
      C1: 'Connects every lecture point to its reading point, with only minor imprecision.',
      C2: 'Conveys every point and its key detail accurately, in the writer’s own words.',
    },
    structure: {
      B1: 'The reader cannot always tell which source says what.',
      B2: 'The sources are distinguished, but summarised separately or joined mechanically.',
      C1: 'Each paragraph pairs one lecture point with one reading point.',
      C2: 'The relationship between the sources is clear in every sentence.',
    },
  },
};
