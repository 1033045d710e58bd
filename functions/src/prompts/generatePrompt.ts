import sample from 'lodash/sample';
import type { ZodType } from 'zod';

import type { CallableRequest, CallableResponse } from '../../../src/domain/callables';
import { EXAM_FORMATS } from '../../../src/domain/examModes';
import type { SourceMaterialKind } from '../../../src/domain/sourceMaterial';
import type { ServerContext } from '../context';
import { callModel } from '../model/callModel';
import { generatedPromptSchema, type GeneratedPrompt } from '../model/modelClient';
import { requireModelClient } from '../model/requireModelClient';
import { runWithQuota } from '../quotas/runWithQuota';

export async function generatePrompt(
  context: ServerContext,
  userId: string,
  { mode, topicArea }: CallableRequest<'generatePrompt'>,
): Promise<CallableResponse<'generatePrompt'>> {
  const modelClient = await requireModelClient(context);
  const sourceKind = sample(EXAM_FORMATS[mode].sourceKinds);

  return runWithQuota(
    context,
    userId,
    { name: 'prompts', maxCount: context.rateLimits.promptsPerDay, period: 'day' },
    async (usage) => {
      const prompt = await callModel(
        (signal) => modelClient.generatePrompt({ mode, topicArea, sourceKind }, signal),
        createOutputSchema(sourceKind),
        context.modelTimeoutMs,
      );
      return { ...prompt, ...usage };
    },
  );
}

function createOutputSchema(sourceKind: SourceMaterialKind | undefined): ZodType<GeneratedPrompt> {
  return generatedPromptSchema.refine((prompt) => prompt.sourceMaterial?.kind === sourceKind, {
    error: `sourceMaterial.kind must be ${sourceKind}`,
  });
}
