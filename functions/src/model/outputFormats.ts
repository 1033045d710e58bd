import { z, type ZodType } from 'zod';

import { sourceMaterialSchema, type SourceMaterialKind } from '../../../src/domain/sourceMaterial';
import {
  assessmentSchema,
  generatedPromptSchema,
  tutorAnswerSchema,
  wordLookupSchema,
} from './modelClient';

/** Some servers reject these and others ignore them, so the instructions state the limits. */
const UNPORTABLE_KEYWORDS = [
  'default',
  'minimum',
  'maximum',
  'minLength',
  'maxLength',
  'minItems',
  'maxItems',
] as const;

export interface OutputFormat {
  name: string;
  jsonSchema: Record<string, unknown>;
  /** About three times the usual output, because a model's reasoning counts towards it. */
  maxTokens: number;
}

export const ASSESSMENT_FORMAT = createOutputFormat('assessment', assessmentSchema, 8000);
export const TUTOR_ANSWER_FORMAT = createOutputFormat('tutor_answer', tutorAnswerSchema, 3000);
export const WORD_LOOKUP_FORMAT = createOutputFormat('word_lookup', wordLookupSchema, 1000);

/** The format allows only the requested kind of source material. */
export function createPromptFormat(sourceKind: SourceMaterialKind | undefined): OutputFormat {
  const questionSchema = generatedPromptSchema.omit({ sourceMaterial: true });
  const sourceMaterial = sourceMaterialSchema.options.find(
    (option) => option.shape.kind.value === sourceKind,
  );
  const schema = sourceMaterial ? questionSchema.extend({ sourceMaterial }) : questionSchema;
  return createOutputFormat('writing_prompt', schema, 4000);
}

function createOutputFormat(name: string, schema: ZodType, maxTokens: number): OutputFormat {
  const jsonSchema = z.toJSONSchema(schema, {
    override: (node) => {
      for (const keyword of UNPORTABLE_KEYWORDS) delete node.jsonSchema[keyword];
    },
  });
  delete jsonSchema.$schema;
  return { name, jsonSchema, maxTokens };
}
