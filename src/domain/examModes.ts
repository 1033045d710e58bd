import { z } from 'zod';

import { SKILL_LABELS, type Skill } from './skills';
import type { SourceMaterialKind } from './sourceMaterial';

/** In the order of the mode picker. */
export const EXAM_MODES = [
  'general',
  'academic',
  'college',
  'ielts_t1',
  'ielts_t2',
  'toefl_email',
  'toefl_discussion',
  'toefl_ind',
  'toefl_int',
  'cambridge',
  'pte',
  'duolingo',
  'gre',
  'sat',
] as const;

export const examModeSchema = z.enum(EXAM_MODES);
export type ExamMode = z.infer<typeof examModeSchema>;

export interface WordRange {
  minWords: number;
  maxWords?: number;
  /** The exam recommends this length but does not require it. */
  isAdvised?: boolean;
}

export interface ExamFormat {
  label: string;
  /** The heading under which the mode picker lists the mode. */
  group: string;
  /** The exam's short name; absent for modes that are not exams. */
  examName?: string;
  description: string;
  /** Shown beside the label when the exam no longer sets this task. */
  statusNote?: string;
  minutes?: number;
  wordRange?: WordRange;
  /** The kinds of source material that a question needs; empty when it needs none. */
  sourceKinds: SourceMaterialKind[];
  weights: Record<Skill, number>;
  criterionLabels?: Partial<Record<Skill, string>>;
}

const IELTS_WEIGHTS = { content: 25, structure: 25, vocabulary: 25, grammar: 25, style: 0 };
const IELTS_LABELS = {
  structure: 'Coherence and cohesion',
  vocabulary: 'Lexical resource',
  grammar: 'Grammatical range and accuracy',
};

export const EXAM_FORMATS: Record<ExamMode, ExamFormat> = {
  general: {
    label: 'General',
    group: 'Everyday and study',
    description: 'Any piece of writing',
    sourceKinds: [],
    weights: { content: 25, structure: 20, vocabulary: 20, grammar: 25, style: 10 },
  },
  academic: {
    label: 'Academic',
    group: 'Everyday and study',
    description: 'A school or university essay',
    sourceKinds: [],
    weights: { content: 30, structure: 20, vocabulary: 15, grammar: 15, style: 20 },
  },
  college: {
    label: 'College application',
    group: 'Everyday and study',
    description: 'A personal statement',
    wordRange: { minWords: 250, maxWords: 650 },
    sourceKinds: [],
    weights: { content: 35, structure: 20, vocabulary: 10, grammar: 10, style: 25 },
    criterionLabels: { content: 'Story and reflection', style: 'Voice' },
  },
  ielts_t1: {
    label: 'IELTS Task 1',
    group: 'IELTS',
    examName: 'IELTS',
    description: 'Describe a chart or write a letter',
    minutes: 20,
    wordRange: { minWords: 150 },
    sourceKinds: ['chart', 'notes'],
    weights: IELTS_WEIGHTS,
    criterionLabels: { ...IELTS_LABELS, content: 'Task achievement' },
  },
  ielts_t2: {
    label: 'IELTS Task 2',
    group: 'IELTS',
    examName: 'IELTS',
    description: 'An opinion or discussion essay',
    minutes: 40,
    wordRange: { minWords: 250 },
    sourceKinds: [],
    weights: IELTS_WEIGHTS,
    criterionLabels: { ...IELTS_LABELS, content: 'Task response' },
  },
  toefl_email: {
    label: 'TOEFL Email',
    group: 'TOEFL',
    examName: 'TOEFL',
    description: 'An email that covers three points',
    minutes: 7,
    wordRange: { minWords: 80, isAdvised: true },
    sourceKinds: ['notes'],
    weights: { content: 30, structure: 15, vocabulary: 15, grammar: 20, style: 20 },
  },
  toefl_discussion: {
    label: 'TOEFL Discussion',
    group: 'TOEFL',
    examName: 'TOEFL',
    description: 'A post in a class discussion',
    minutes: 10,
    wordRange: { minWords: 100 },
    sourceKinds: ['discussion'],
    weights: { content: 35, structure: 15, vocabulary: 20, grammar: 25, style: 5 },
  },
  toefl_ind: {
    label: 'TOEFL Independent',
    group: 'TOEFL',
    examName: 'TOEFL',
    description: 'An opinion essay, retired in July 2023',
    statusNote: 'Former format',
    minutes: 30,
    wordRange: { minWords: 300 },
    sourceKinds: [],
    weights: { content: 30, structure: 25, vocabulary: 20, grammar: 20, style: 5 },
  },
  toefl_int: {
    label: 'TOEFL Integrated',
    group: 'TOEFL',
    examName: 'TOEFL',
    description: 'A reading and a lecture, retired in January 2026',
    statusNote: 'Former format',
    minutes: 20,
    wordRange: { minWords: 150, maxWords: 225 },
    sourceKinds: ['readingAndLecture'],
    weights: { content: 40, structure: 20, vocabulary: 15, grammar: 20, style: 5 },
  },
  cambridge: {
    label: 'Cambridge English',
    group: 'Other English tests',
    examName: 'Cambridge',
    description: 'A B2 First essay from notes',
    minutes: 40,
    wordRange: { minWords: 140, maxWords: 190 },
    sourceKinds: ['notes'],
    weights: { content: 25, structure: 25, vocabulary: 12.5, grammar: 12.5, style: 25 },
    criterionLabels: { style: 'Communicative achievement' },
  },
  pte: {
    label: 'PTE Academic',
    group: 'Other English tests',
    examName: 'PTE',
    description: 'An argument essay',
    minutes: 20,
    wordRange: { minWords: 200, maxWords: 300 },
    sourceKinds: [],
    weights: { content: 25, structure: 25, vocabulary: 8, grammar: 17, style: 25 },
    criterionLabels: { style: 'Linguistic range' },
  },
  duolingo: {
    label: 'Duolingo English Test',
    group: 'Other English tests',
    examName: 'Duolingo',
    description: 'A short writing sample',
    minutes: 5,
    wordRange: { minWords: 100, isAdvised: true },
    sourceKinds: [],
    weights: { content: 25, structure: 25, vocabulary: 25, grammar: 25, style: 0 },
  },
  gre: {
    label: 'GRE Issue',
    group: 'Admission tests',
    examName: 'GRE',
    description: 'Analytical Writing: analyse an issue',
    minutes: 30,
    wordRange: { minWords: 400, isAdvised: true },
    sourceKinds: [],
    weights: { content: 40, structure: 25, vocabulary: 10, grammar: 10, style: 15 },
  },
  sat: {
    label: 'SAT Essay',
    group: 'Admission tests',
    examName: 'SAT',
    description: 'Analyse a passage. Withdrawn for most students in 2021',
    statusNote: 'Mostly withdrawn',
    minutes: 50,
    wordRange: { minWords: 400, isAdvised: true },
    sourceKinds: ['passage'],
    weights: { content: 45, structure: 20, vocabulary: 10, grammar: 15, style: 10 },
  },
};

export function getCriterionLabel(mode: ExamMode, skill: Skill): string {
  return EXAM_FORMATS[mode].criterionLabels?.[skill] ?? SKILL_LABELS[skill];
}

export function formatWordRange({ minWords, maxWords }: WordRange): string {
  return maxWords === undefined ? `${minWords}+ words` : `${minWords}–${maxWords} words`;
}
