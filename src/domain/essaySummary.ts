import countBy from 'lodash/countBy';
import { z } from 'zod';

import { correctionCategorySchema } from './correction';
import { essaySchema, type Essay } from './essay';
import type { Feedback } from './feedback';
import { countSchema, scoreSchema, timestampSchema } from './primitives';
import { skillSchema } from './skills';

const resultSummarySchema = z.object({
  analysedAt: timestampSchema,
  overall: scoreSchema,
  bandEstimate: z.string().optional(),
  skillScores: z.partialRecord(skillSchema, scoreSchema),
  categoryCounts: z.partialRecord(correctionCategorySchema, countSchema),
});
type ResultSummary = z.infer<typeof resultSummarySchema>;

/** What lists and statistics need from an essay. It can always be rebuilt from the essay. */
export const essaySummarySchema = essaySchema
  .pick({
    id: true,
    title: true,
    mode: true,
    wordCount: true,
    taskId: true,
    chainId: true,
    version: true,
    status: true,
    pendingRequestId: true,
    createdAt: true,
    updatedAt: true,
  })
  .extend({ result: resultSummarySchema.optional() });
export type EssaySummary = z.infer<typeof essaySummarySchema>;
export type ScoredSummary = EssaySummary & { result: ResultSummary };

export function summariseEssay(essay: Essay): EssaySummary {
  return essaySummarySchema.parse({
    ...essay,
    result: essay.feedback && summariseFeedback(essay.feedback),
  });
}

function summariseFeedback(feedback: Feedback): ResultSummary {
  return {
    analysedAt: feedback.createdAt,
    overall: feedback.overall,
    bandEstimate: feedback.bandEstimate,
    skillScores: Object.fromEntries(feedback.criteria.map(({ skill, score }) => [skill, score])),
    categoryCounts: countBy(feedback.corrections, (correction) => correction.category),
  };
}

/** The summaries that have a result, oldest result first. */
export function listScoredSummaries(summaries: EssaySummary[]): ScoredSummary[] {
  return summaries
    .filter((summary): summary is ScoredSummary => summary.result !== undefined)
    .sort((first, second) => first.result.analysedAt - second.result.analysedAt);
}
