import { z } from 'zod';

import { correctionSchema } from './correction';
import { MAX_CORRECTIONS } from './limits';
import { idSchema, scoreSchema, timestampSchema } from './primitives';
import { SKILLS, skillSchema } from './skills';

export const commentSchema = z.string().min(1).max(1500);
const commentListSchema = z.array(commentSchema).max(10);

const criterionSchema = z.object({
  skill: skillSchema,
  /** The mode's label for the skill. */
  name: z.string().max(100),
  /** A criterion with weight 0 is shown but is not part of the overall score. */
  weight: z.number().min(0).max(100),
  score: scoreSchema,
  comment: commentSchema,
});
export type Criterion = z.infer<typeof criterionSchema>;

export const feedbackSchema = z.object({
  /** The `requestId` of the analysis that produced it. */
  id: idSchema,
  overall: scoreSchema,
  bandEstimate: z.string().max(10).optional(),
  criteria: z.array(criterionSchema).length(SKILLS.length),
  strengths: commentListSchema,
  weaknesses: commentListSchema,
  /** Ordered by effect on the score, largest first. */
  suggestions: commentListSchema,
  /** In text order, and never overlapping. */
  corrections: z.array(correctionSchema).max(MAX_CORRECTIONS),
  createdAt: timestampSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;
