import { COMMON_DESCRIPTORS, type Rubric } from './rubric';

const IELTS_RULES = [
  'A band is the score × 9 / 100: band 5 is 56, band 6 is 67, band 7 is 78 and band 8 is 89.',
  'Give no vocabulary credit for words copied from the question or for memorised phrases.',
  'Notes or bullet points in place of paragraphs score under 50 for structure.',
];

export const IELTS_TASK_1_RUBRIC: Rubric = {
  task: 'IELTS Writing Task 1: summarise a chart or table (Academic), or write a letter that covers three points (General Training).',
  rules: [
    ...IELTS_RULES,
    'Check every figure and comparison against the source material, and name each one that is wrong.',
    'A summary with no overview, or a letter that misses a point, scores at most 58 for content.',
    'A summary needs no opinion, causes or conclusion. They count as irrelevant.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Summary: reports a few figures, some wrongly, and misses the main features. Letter: the purpose is unclear or a point is missing.',
      B2: 'Summary: covers the main features with figures, but the overview is thin or details are merely listed. Letter: covers all points in an uneven tone.',
      C1: 'Summary: a clear overview, with key features grouped, compared and supported by accurate figures. Letter: a clear purpose, extended points and a steady tone.',
      C2: 'Summary: selects exactly what matters, so the reader could sketch the data. Letter: would fully achieve its purpose.',
    },
  },
};

export const IELTS_TASK_2_RUBRIC: Rubric = {
  task: 'IELTS Writing Task 2: a formal essay that responds to an opinion, an argument or a problem.',
  rules: [
    ...IELTS_RULES,
    'Identify every part of the question. An essay that leaves one unanswered scores at most 58 for content.',
    'Examples from personal experience are valid support.',
  ],
  descriptors: {
    ...COMMON_DESCRIPTORS,
    content: {
      B1: 'Touches the topic but not the exact question. The position is hard to find and ideas lack support.',
      B2: 'Answers every part, some only briefly. The position is relevant, but some ideas are not explained.',
      C1: 'Holds a clear position throughout and extends each main idea, with an occasional over-generalisation.',
      C2: 'Explores the question in depth, with a nuanced position and convincing support for every idea.',
    },
  },
};
