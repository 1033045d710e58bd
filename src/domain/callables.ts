import { z } from 'zod';

import { examModeSchema } from './examModes';
import { feedbackSchema } from './feedback';
import { languageCodeSchema } from './languages';
import {
  MAX_ANALYSED_BODY_LENGTH,
  MAX_CHAT_HISTORY_MESSAGES,
  MAX_CHAT_MESSAGE_LENGTH,
  MAX_PROMPT_LENGTH,
  MAX_REPORTED_TEXT_LENGTH,
  MAX_SYNONYMS,
  MAX_TITLE_LENGTH,
  MAX_TUTOR_REPLY_LENGTH,
  MAX_WORD_LENGTH,
  SIGN_IN_CODE_LENGTH,
} from './limits';
import { countSchema, idSchema, timestampSchema } from './primitives';
import { levelSchema, profileSchema } from './profile';
import { sourceMaterialSchema } from './sourceMaterial';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const topicAreaSchema = z.enum([
  'education',
  'technology',
  'environment',
  'health',
  'work',
  'society',
  'culture',
  'travel',
]);
export type TopicArea = z.infer<typeof topicAreaSchema>;

export const reportReasonSchema = z.enum(['incorrect', 'offensive', 'unhelpful', 'other']);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const definitionSchema = z.object({
  partOfSpeech: z.string().min(1).max(40),
  definition: z.string().min(1).max(600),
  synonyms: z.array(z.string().min(1).max(60)).max(MAX_SYNONYMS),
});
export type Definition = z.infer<typeof definitionSchema>;

const submittedEssaySchema = z.object({
  title: z.string().max(MAX_TITLE_LENGTH),
  mode: examModeSchema,
  body: z.string().max(MAX_ANALYSED_BODY_LENGTH),
  promptText: z.string().max(MAX_PROMPT_LENGTH).optional(),
  sourceMaterial: sourceMaterialSchema.optional(),
});

const emptySchema = z.object({});

/** One request schema and one response schema for each callable, used by the app and the server. */
const CALLABLES = {
  requestSignInCode: {
    request: z.object({ email: emailSchema }),
    response: emptySchema,
  },
  verifySignInCode: {
    request: z.object({
      email: emailSchema,
      code: z.string().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/),
    }),
    response: z.object({ customToken: z.string() }),
  },
  ensureProfile: {
    request: emptySchema,
    response: profileSchema,
  },
  analyseEssay: {
    request: submittedEssaySchema.extend({
      requestId: idSchema,
      taskId: idSchema.optional(),
      explanationLanguage: languageCodeSchema.optional(),
    }),
    response: z.object({
      feedback: feedbackSchema,
      balanceTenths: countSchema,
      level: levelSchema,
    }),
  },
  chatTutor: {
    request: z.object({
      requestId: idSchema,
      message: z.string().trim().min(1).max(MAX_CHAT_MESSAGE_LENGTH),
      history: z
        .array(
          z.object({
            role: z.enum(['user', 'tutor']),
            text: z.string().max(MAX_TUTOR_REPLY_LENGTH),
          }),
        )
        .max(MAX_CHAT_HISTORY_MESSAGES)
        .optional(),
      essay: submittedEssaySchema.extend({ feedback: feedbackSchema }).optional(),
      explanationLanguage: languageCodeSchema.optional(),
    }),
    response: z.object({
      reply: z.string().min(1).max(MAX_TUTOR_REPLY_LENGTH),
      balanceTenths: countSchema,
    }),
  },
  acknowledgeResult: {
    request: z.object({ requestId: idSchema }),
    response: emptySchema,
  },
  generatePrompt: {
    request: z.object({ mode: examModeSchema, topicArea: topicAreaSchema }),
    response: z.object({
      title: z.string().min(1).max(MAX_TITLE_LENGTH),
      promptText: z.string().min(1).max(MAX_PROMPT_LENGTH),
      sourceMaterial: sourceMaterialSchema.optional(),
      remainingCount: countSchema,
      resetsAt: timestampSchema,
    }),
  },
  defineWord: {
    request: z.object({
      word: z
        .string()
        .trim()
        .toLowerCase()
        .max(MAX_WORD_LENGTH)
        .pipe(z.string().regex(/^\p{L}+(?:['-]\p{L}+)*$/u)),
    }),
    response: definitionSchema,
  },
  reportModelOutput: {
    request: z.object({
      kind: z.enum(['feedback', 'tutor']),
      reason: reportReasonSchema,
      text: z.string().min(1).max(MAX_REPORTED_TEXT_LENGTH),
    }),
    response: emptySchema,
  },
  verifyPurchase: {
    request: z.object({
      store: z.enum(['apple', 'google']),
      productId: z.string().min(1).max(100),
      /** The signed transaction on iOS, the purchase token on Android. */
      receipt: z.string().min(1).max(20_000),
    }),
    response: z.object({
      outcome: z.enum(['credited', 'duplicate']),
      creditedTenths: countSchema,
      balanceTenths: countSchema,
    }),
  },
  deleteAccount: {
    request: z.object({ appleAuthorizationCode: z.string().min(1).max(2000).optional() }),
    response: emptySchema,
  },
};

export type CallableName = keyof typeof CALLABLES;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['request']
>;
export type CallableResponse<Name extends CallableName> = z.infer<
  (typeof CALLABLES)[Name]['response']
>;

type CallableContracts = {
  [Name in CallableName]: {
    request: z.ZodType<CallableRequest<Name>>;
    response: z.ZodType<CallableResponse<Name>>;
  };
};

export function getCallableContract<Name extends CallableName>(
  name: Name,
): CallableContracts[Name] {
  const contracts: CallableContracts = CALLABLES;
  return contracts[name];
}

/** The callable protocol sends `undefined` as `null`, which an optional field rejects. */
export function removeUndefinedFields(payload: object): unknown {
  return JSON.parse(JSON.stringify(payload));
}
