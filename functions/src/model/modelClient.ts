import { z } from 'zod';

import {
  definitionSchema,
  type CallableRequest,
  type TopicArea,
} from '../../../src/domain/callables';
import { proposedCorrectionSchema } from '../../../src/domain/correction';
import type { ExamMode, WordRange } from '../../../src/domain/examModes';
import { commentSchema } from '../../../src/domain/feedback';
import type { LanguageCode } from '../../../src/domain/languages';
import {
  MAX_PROMPT_LENGTH,
  MAX_TITLE_LENGTH,
  MAX_TUTOR_REPLY_LENGTH,
} from '../../../src/domain/limits';
import { scoreSchema } from '../../../src/domain/primitives';
import {
  sourceMaterialSchema,
  type SourceMaterial,
  type SourceMaterialKind,
} from '../../../src/domain/sourceMaterial';

export interface AssessmentRequest {
  title: string;
  mode: ExamMode;
  body: string;
  promptText?: string;
  sourceMaterial?: SourceMaterial;
  /** The task's range, else the mode's. */
  wordRange?: WordRange;
  explanationLanguage?: LanguageCode;
}

const criterionSchema = z.object({ comment: commentSchema, score: scoreSchema });
const { sentence, original, fix, type, category, explanation } = proposedCorrectionSchema.shape;

/** A model writes fields in schema order, so evidence comes before the judgement based on it. */
export const assessmentSchema = z.object({
  corrections: z.array(z.object({ sentence, original, fix, type, category, explanation })),
  criteria: z.object({
    content: criterionSchema,
    structure: criterionSchema,
    vocabulary: criterionSchema,
    grammar: criterionSchema,
    style: criterionSchema,
  }),
  strengths: z.array(commentSchema),
  weaknesses: z.array(commentSchema),
  /** Ordered by effect on the score, largest first. */
  suggestions: z.array(commentSchema),
});
export type Assessment = z.infer<typeof assessmentSchema>;

export type TutorRequest = Omit<CallableRequest<'chatTutor'>, 'requestId'>;

export const tutorAnswerSchema = z.object({
  /** Markdown limited to paragraphs, lists, bold and italics. */
  reply: z.string().trim().min(1).max(MAX_TUTOR_REPLY_LENGTH),
});
export type TutorAnswer = z.infer<typeof tutorAnswerSchema>;

export interface PromptRequest {
  mode: ExamMode;
  topicArea: TopicArea;
  /** The kind of material that the output must carry; absent when the mode needs none. */
  sourceKind?: SourceMaterialKind;
}

export const generatedPromptSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE_LENGTH),
  promptText: z.string().trim().min(1).max(MAX_PROMPT_LENGTH),
  sourceMaterial: sourceMaterialSchema.optional(),
});
export type GeneratedPrompt = z.infer<typeof generatedPromptSchema>;

export interface DefinitionRequest {
  word: string;
}

export const wordLookupSchema = z.object({
  /** Null when `word` is not an English word. */
  entry: definitionSchema.nullable(),
});
export type WordLookup = z.infer<typeof wordLookupSchema>;

/**
 * Outputs are `unknown` because a model can return anything: the caller validates each against the
 * schema above. A client that knows why a call failed throws a ServerError with a `model-` reason.
 */
export interface ModelClient {
  assessEssay(request: AssessmentRequest, signal: AbortSignal): Promise<unknown>;
  answerTutorMessage(request: TutorRequest, signal: AbortSignal): Promise<unknown>;
  generatePrompt(request: PromptRequest, signal: AbortSignal): Promise<unknown>;
  defineWord(request: DefinitionRequest, signal: AbortSignal): Promise<unknown>;
}
