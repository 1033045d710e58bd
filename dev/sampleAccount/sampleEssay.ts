import type { CorrectionCategory } from '../../src/domain/correction';
import type { ExamMode } from '../../src/domain/examModes';
import type { Skill } from '../../src/domain/skills';
import type { SourceMaterial } from '../../src/domain/sourceMaterial';

/** `quote` is a phrase of the essay with the wrong text in square brackets. */
export type SampleMistake = [
  category: CorrectionCategory,
  quote: string,
  fix: string,
  explanation: string,
];

export interface SampleQuestion {
  title: string;
  mode: ExamMode;
  promptText: string;
  sourceMaterial?: SourceMaterial;
  taskId?: string;
}

export interface SampleVersion {
  daysAgo: number;
  paragraphs: string[];
  scores: Record<Skill, number>;
  strength: string;
  weakness: string;
  suggestion: string;
  mistakes: SampleMistake[];
}

/** The texts, scores and corrections were written by a language model for this account. */
export interface SampleEssay extends SampleQuestion {
  chainId: string;
  /** Oldest first. */
  versions: SampleVersion[];
}
