import OpenAI from 'openai';

import { requireSetting, type Settings } from '../settings';
import { buildAssessmentInput } from './instructions/assessmentInput';
import { buildDefinitionInput } from './instructions/definitionInput';
import type { ModelInput } from './instructions/modelInput';
import { buildPromptInput } from './instructions/promptInput';
import { buildTutorInput } from './instructions/tutorInput';
import type { ModelClient } from './modelClient';
import {
  ASSESSMENT_FORMAT,
  createPromptFormat,
  TUTOR_ANSWER_FORMAT,
  WORD_LOOKUP_FORMAT,
  type OutputFormat,
} from './outputFormats';
import { requestJsonCompletion } from './requestJsonCompletion';

/** Works with any server that implements the OpenAI chat-completions protocol. */
export function createChatCompletionsModelClient(settings: Settings): ModelClient {
  const client = new OpenAI({
    baseURL: requireSetting(settings, 'MODEL_BASE_URL'),
    apiKey: requireSetting(settings, 'MODEL_API_KEY'),
    // The library's wait between retries ignores the abort signal.
    maxRetries: 0,
    // Its debug log holds request bodies.
    logLevel: 'off',
  });
  const model = requireSetting(settings, 'MODEL_NAME');
  const maxTokensField = readMaxTokensField(settings);

  function generateOutput(
    { instructions, data }: ModelInput,
    { name, jsonSchema, maxTokens }: OutputFormat,
    signal: AbortSignal,
  ): Promise<unknown> {
    const body: OpenAI.ChatCompletionCreateParamsNonStreaming = {
      model,
      messages: [
        { role: 'system', content: instructions },
        { role: 'user', content: JSON.stringify(data) },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name, strict: true, schema: jsonSchema },
      },
      [maxTokensField]: maxTokens,
    };
    return requestJsonCompletion(client, body, signal);
  }

  return {
    assessEssay: (request, signal) =>
      generateOutput(buildAssessmentInput(request), ASSESSMENT_FORMAT, signal),
    answerTutorMessage: (request, signal) =>
      generateOutput(buildTutorInput(request), TUTOR_ANSWER_FORMAT, signal),
    generatePrompt: (request, signal) =>
      generateOutput(buildPromptInput(request), createPromptFormat(request.sourceKind), signal),
    defineWord: (request, signal) =>
      generateOutput(buildDefinitionInput(request), WORD_LOOKUP_FORMAT, signal),
  };
}

/** Some servers reject `max_tokens`, and others ignore `max_completion_tokens`. */
function readMaxTokensField(settings: Settings): string {
  const field = settings.MODEL_MAX_TOKENS_FIELD || 'max_completion_tokens';
  if (field === 'max_completion_tokens' || field === 'max_tokens') return field;
  throw new Error(
    `the setting MODEL_MAX_TOKENS_FIELD must be max_completion_tokens or max_tokens, got ${field}`,
  );
}
