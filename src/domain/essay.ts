import { z } from 'zod';

import { correctionSchema } from './correction';
import { errorReasonSchema } from './errorReasons';
import { examModeSchema } from './examModes';
import { feedbackSchema, type Feedback } from './feedback';
import { MAX_DRAFT_LENGTH, MAX_PROMPT_LENGTH, MAX_TITLE_LENGTH } from './limits';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { sourceMaterialSchema } from './sourceMaterial';

const timerSchema = z.object({
  startedAt: timestampSchema,
  durationSeconds: countSchema,
  /** Set when the essay is first sent for analysis. */
  stoppedAt: timestampSchema.optional(),
});

const revisionSchema = z.object({
  /** A copy of the parent's body, because the parent can be deleted. */
  parentBody: z.string().max(MAX_DRAFT_LENGTH),
  /** The parent's corrections that are still open, with indexes into this essay's `body`. */
  openCorrections: z.array(correctionSchema),
});

export const essaySchema = z.object({
  id: idSchema,
  title: z.string().max(MAX_TITLE_LENGTH),
  mode: examModeSchema,
  promptText: z.string().max(MAX_PROMPT_LENGTH),
  sourceMaterial: sourceMaterialSchema.optional(),
  body: z.string().max(MAX_DRAFT_LENGTH),
  wordCount: countSchema,
  source: z.enum(['typed', 'ocr', 'mixed']),
  taskId: idSchema.optional(),
  timer: timerSchema.optional(),
  /** Shared by all versions of one essay, so they stay linked when one is deleted. */
  chainId: idSchema,
  version: z.int().min(1),
  parentEssayId: idSchema.optional(),
  revision: revisionSchema.optional(),
  status: z.enum(['draft', 'analysing', 'analysed', 'failed']),
  /** Set from before the analysis call until its result is stored and applied. */
  pendingRequestId: idSchema.optional(),
  failureReason: errorReasonSchema.optional(),
  feedback: feedbackSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Essay = z.infer<typeof essaySchema>;
export type AnalysedEssay = Essay & { feedback: Feedback };

export function isAnalysed(essay: Essay): essay is AnalysedEssay {
  return essay.feedback !== undefined;
}

export function isEditable({ status }: Pick<Essay, 'status'>): boolean {
  return status === 'draft' || status === 'failed';
}

export function getDisplayTitle({ title }: Pick<Essay, 'title'>): string {
  return title.trim() || 'Untitled essay';
}
