import { z } from 'zod';

/** A page of a scan that has not yet been added to an essay. */
export const savedScanPageSchema = z.object({
  photo: z.object({ uri: z.string(), width: z.number(), height: z.number() }),
  text: z.string(),
  isEdited: z.boolean().optional(),
});
export type SavedScanPage = z.infer<typeof savedScanPageSchema>;
