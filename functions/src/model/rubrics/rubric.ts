import type { Skill } from '../../../../src/domain/skills';

/** What writing looks like at the score where each CEFR level starts. */
export type Descriptors = Record<'B1' | 'B2' | 'C1' | 'C2', string>;

export interface Rubric {
  /** What the writer is asked to do. */
  task: string;
  /** Marking rules particular to the mode. */
  rules: string[];
  descriptors: Record<Skill, Descriptors>;
}

/** Every mode describes its own content, and replaces these where its exam differs. */
export const COMMON_DESCRIPTORS: Record<Exclude<Skill, 'content'>, Descriptors> = {
  structure: {
    B1: 'Ideas follow one another as a list, joined by "and", "but" and "because". Paragraphs are missing or arbitrary.',
    B2: 'There is a clear beginning, middle and end, with one topic in most paragraphs. Linking words are correct but mechanical.',
    C1: 'Each paragraph develops one idea and leads to the next. Pronouns and varied links keep the thread clear.',
    C2: 'The order of ideas itself carries the reader, and the linking is hardly noticed.',
  },
  vocabulary: {
    B1: 'Everyday words, often repeated. Wrong choices and misspellings sometimes blur the meaning.',
    B2: 'Enough words for the topic, with some less common ones. Errors of collocation or word form rarely confuse.',
    C1: 'Precise, varied words and natural collocations, with occasional slips.',
    C2: 'Exact and idiomatic, conveying fine shades of meaning. Errors are very rare.',
  },
  grammar: {
    B1: 'Simple sentences are mostly right and complex ones often break down. Most sentences have an error.',
    B2: 'A mix of simple and complex sentences. Errors are noticeable but seldom hide the meaning.',
    C1: 'A wide range of complex structures. Most sentences have no error, and punctuation is controlled.',
    C2: 'Full, flexible control. The only errors are slips that a fluent writer would make.',
  },
  style: {
    B1: 'Reads like speech, with sentences of one pattern and little sense of the reader.',
    B2: 'The tone mostly suits the task, with some lapses, padding or stock phrases.',
    C1: 'A consistent, suitable tone, with concise sentences of varied length.',
    C2: 'An assured voice that uses rhythm and emphasis on purpose.',
  },
};
