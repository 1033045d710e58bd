import { z } from 'zod';

import { idSchema, scoreSchema, timestampSchema } from '../primitives';

/** Stored apart from its essay, so deleting the essay locks nothing. */
export const taskAttemptSchema = z.object({
  /** The id of the feedback that scored the attempt. */
  id: idSchema,
  taskId: idSchema,
  overall: scoreSchema,
  createdAt: timestampSchema,
});
export type TaskAttempt = z.infer<typeof taskAttemptSchema>;
