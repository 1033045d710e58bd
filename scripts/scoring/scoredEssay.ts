import { z } from 'zod';

import type { AssessmentRequest } from '../../functions/src/model/modelClient';
import { countWords } from '../../src/domain/text/countWords';

/** The corpus scores essays from 1 to 5, and the app from 0 to 100. */
export const POINTS_PER_CORPUS_POINT = 20;

export const corpusScoreSchema = z.number().min(1).max(5);

export const scoredEssaySchema = z.object({
  id: z.union([z.string(), z.number()]),
  prompt: z.string(),
  text: z.string().refine((text) => countWords(text) > 0, { error: 'must contain a word' }),
  overall: corpusScoreSchema,
});
export type ScoredEssay = z.infer<typeof scoredEssaySchema>;

export function buildAssessmentRequest({ prompt, text }: ScoredEssay): AssessmentRequest {
  return { title: prompt, mode: 'general', body: text, promptText: prompt };
}

/** Rounds to the nearest half point. */
export function convertToCorpusScale(overall: number): number {
  return Math.round((overall * 2) / POINTS_PER_CORPUS_POINT) / 2;
}
