import type { SourceMaterialOf } from '../../../../src/domain/sourceMaterial';

export interface Opinion {
  title: string;
  /** A clause that can follow "Some people think that". */
  statement: string;
}

interface Argument {
  /** A short noun phrase, such as "cost". */
  aspect: string;
  /** A clause that can follow "First,". */
  claim: string;
  /** Whole sentences. The studies and places are fictional. */
  evidence: string;
  rebuttal: string;
}

/** An opinion with enough detail to build a reading, a lecture, a passage or a discussion. */
export interface Debate extends Opinion {
  background: string;
  question: string;
  supportingArguments: [Argument, Argument, Argument];
}

export interface MessageBrief {
  title: string;
  situation: string;
  recipient: string;
  points: [string, string, string];
}

export interface PersonalQuestion {
  title: string;
  /** A noun phrase that can follow "Describe". */
  subject: string;
  followUp: string;
}

export type Chart = Omit<SourceMaterialOf<'chart'>, 'kind'> & {
  /** A noun phrase that can follow "The chart shows". */
  description: string;
};

export interface TopicContent {
  debates: Debate[];
  opinions: Opinion[];
  charts: Chart[];
  messageBriefs: MessageBrief[];
  personalQuestions: PersonalQuestion[];
}
