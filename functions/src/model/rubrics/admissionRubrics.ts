import { COMMON_DESCRIPTORS, type Rubric } from './rubric';

export const GRE_RUBRIC: Rubric = {
  task: 'GRE Analyze an Issue: take a position on a claim and argue it as the specific instruction directs.',
  rules: [
    'A GRE score is the score × 6 / 100: 3 is 50, 4 is 67 and 5 is 83.',
    'Reasoning matters more than polish. An essay that ignores the specific instruction scores at most 55 for content.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'The position is unclear or rests on unsupported claims.',
      B2: 'A clear position with relevant reasons, but examples are named more than analysed.',
      C1: 'A considered position with sound reasons, apt examples and an answer to the strongest objection.',
      C2: 'An insightful position that examines assumptions and shows when the claim holds and when it fails.',
    },
    structure: {
      B1: 'Points are scattered, and their bearing on the position is unclear.',
      B2: 'Organised by formula, as separate reasons that do not build on each other.',
      C1: 'Transitions express the logical relation between the steps of the argument.',
      C2: 'One sustained line of reasoning, in which every step is needed.',
    },
  },
};

export const SAT_RUBRIC: Rubric = {
  task: 'SAT Essay: explain how the author of a passage builds an argument with evidence, reasoning and persuasive language.',
  rules: [
    'Check quotations and paraphrases against the passage, and name any misreading.',
    "An essay that only summarises the passage, or argues the writer's own view, scores at most 45 for content.",
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: "Grasps the author's topic, but retells the passage or misreads its claim.",
      B2: 'Identifies the claim and some techniques, but asserts their effect without explaining it.',
      C1: 'Explains with apt quotations how well-chosen techniques act on the audience.',
      C2: 'Shows with insight how the techniques work together across the passage.',
    },
    structure: {
      B1: 'Follows the passage line by line, with no central claim.',
      B2: 'A thesis lists techniques, and each has a paragraph.',
      C1: 'A precise thesis governs paragraphs that move from evidence to effect.',
      C2: 'The analysis deepens from one paragraph to the next.',
    },
  },
};
