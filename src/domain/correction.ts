import { z } from 'zod';

import { countSchema } from './primitives';

export const CORRECTION_TYPES = ['grammar', 'spelling', 'vocabulary', 'style'] as const;
export const correctionTypeSchema = z.enum(CORRECTION_TYPES);
export type CorrectionType = z.infer<typeof correctionTypeSchema>;

export const CORRECTION_TYPE_LABELS: Record<CorrectionType, string> = {
  grammar: 'Grammar',
  spelling: 'Spelling',
  vocabulary: 'Vocabulary',
  style: 'Style',
};

export const correctionCategorySchema = z.enum([
  'articles',
  'agreement',
  'tense',
  'verb-form',
  'prepositions',
  'plurals',
  'pronouns',
  'word-form',
  'word-order',
  'sentence-structure',
  'punctuation',
  'capitalisation',
  'spelling',
  'word-choice',
  'repetition',
  'wordiness',
  'register',
  'other',
]);
export type CorrectionCategory = z.infer<typeof correctionCategorySchema>;

export const CORRECTION_CATEGORY_LABELS: Record<CorrectionCategory, string> = {
  articles: 'Articles',
  agreement: 'Agreement',
  tense: 'Tense',
  'verb-form': 'Verb form',
  prepositions: 'Prepositions',
  plurals: 'Plurals',
  pronouns: 'Pronouns',
  'word-form': 'Word form',
  'word-order': 'Word order',
  'sentence-structure': 'Sentence structure',
  punctuation: 'Punctuation',
  capitalisation: 'Capital letters',
  spelling: 'Spelling',
  'word-choice': 'Word choice',
  repetition: 'Repetition',
  wordiness: 'Extra words',
  register: 'Formality',
  other: 'Other',
};

/** A correction as the model proposes it, before it is located in the essay. */
export const proposedCorrectionSchema = z.object({
  type: correctionTypeSchema,
  category: correctionCategorySchema,
  original: z.string().max(1000),
  /** Empty when the fix is to delete `original`. */
  fix: z.string().max(1000),
  explanation: z.string().max(1000),
  sentence: z.string().max(2000),
});
export type ProposedCorrection = z.infer<typeof proposedCorrectionSchema>;

/** `original` equals `body.slice(startIndex, endIndex)`. */
export const correctionSchema = proposedCorrectionSchema.extend({
  id: z.string().min(1).max(120),
  startIndex: countSchema,
  endIndex: countSchema,
});
export type Correction = z.infer<typeof correctionSchema>;
