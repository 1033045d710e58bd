import { z } from 'zod';

import { countSchema, timestampSchema } from '../primitives';

/** The server's latest report of the daily prompt limit. */
export const promptQuotaSchema = z.object({
  remainingCount: countSchema,
  resetsAt: timestampSchema,
});
export type PromptQuota = z.infer<typeof promptQuotaSchema>;
