import { z } from 'zod';

import { countSchema, idSchema, timestampSchema } from '../primitives';

/** The outcome of the first Check of one play. */
export const puzzleResultSchema = z.object({
  id: idSchema,
  puzzleId: idSchema,
  isSolved: z.boolean(),
  moveCount: countSchema,
  createdAt: timestampSchema,
});
export type PuzzleResult = z.infer<typeof puzzleResultSchema>;
