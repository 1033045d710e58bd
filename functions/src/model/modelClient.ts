import uniq from 'lodash/uniq';
import { z, type ZodType } from 'zod';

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
  MAX_SYNONYMS,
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

/** Drops invalid, repeated and surplus items, so that one of them does not fail the whole output. */
function createLenientListSchema<Item>(
  itemSchema: ZodType<Item>,
  maxLength = Infinity,
): ZodType<Item[]> {
  function filterItems(items: unknown): unknown {
    if (!Array.isArray(items)) return items;
    return uniq(items.filter((item) => itemSchema.safeParse(item).success)).slice(0, maxLength);
  }
  return z.preprocess(filterItems, z.array(itemSchema));
}

/** A fractional score is not rounded: it is usually a band, such as 6.5, on another scale. */
const criterionSchema = z.object({ comment: commentSchema, score: scoreSchema });
const commentListSchema = createLenientListSchema(z.string().trim().pipe(commentSchema));

const { original, fix, type, category, explanation } = proposedCorrectionSchema.shape;
const modelCorrectionSchema = z.object({
  /** Any length is valid, because locateCorrections replaces it with the essay's own text. */
  sentence: z.string().catch(''),
  original,
  fix,
  type: type.catch('grammar'),
  category: category.catch('other'),
  explanation,
});

/** A model writes fields in schema order, so evidence comes before the judgement based on it. */
export const assessmentSchema = z.object({
  corrections: createLenientListSchema(modelCorrectionSchema),
  criteria: z.object({
    content: criterionSchema,
    structure: criterionSchema,
    vocabulary: criterionSchema,
    grammar: criterionSchema,
    style: criterionSchema,
  }),
  strengths: commentListSchema,
  weaknesses: commentListSchema,
  /** Ordered by effect on the score, largest first. */
  suggestions: commentListSchema,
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

const synonyms = createLenientListSchema(definitionSchema.shape.synonyms.element, MAX_SYNONYMS);

export const wordLookupSchema = z.object({
  /** Null when `word` is not an English word. */
  entry: definitionSchema.extend({ synonyms }).nullable(),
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
