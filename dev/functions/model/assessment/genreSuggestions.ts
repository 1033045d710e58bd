import type { Genre } from './genre';

/** Follows the advice that the checks give, so that a strong essay also has a next step. */
export const GENRE_SUGGESTIONS: Record<Genre, string[]> = {
  argument: [
    'Take your best point one step further. Who does it affect most, and when might it not be true?',
    'Read only the first sentence of each paragraph. Together they should tell your whole argument.',
  ],
  personal: [
    'Choose your most important moment and slow it down. What could you see or hear?',
    'Read your text aloud. Where it does not sound like you, say it more simply.',
  ],
  message: [
    'Read your message as the person who receives it. Is it clear what they should do next, and when?',
  ],
  chartReport: [
    'Check every number against the chart. One wrong figure can lower your score.',
    'Group figures that move in the same way, so that each paragraph has one clear message.',
  ],
  lectureSummary: [
    'Check that each point has one detail from the lecture, and that you give no opinion of your own.',
  ],
  analysis: [
    'Quote one short phrase in each paragraph, and explain why the writer chose those exact words.',
  ],
};
