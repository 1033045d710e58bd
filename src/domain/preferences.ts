import { z } from 'zod';

import { examModeSchema } from './examModes';
import { languageCodeSchema } from './languages';
import { scoreSchema } from './primitives';

export const appearanceSchema = z.enum(['system', 'light', 'dark']);
export type Appearance = z.infer<typeof appearanceSchema>;

const goalSchema = z.object({
  mode: examModeSchema,
  /** The lowest overall score that earns the target band. */
  targetOverall: scoreSchema,
  /** A local calendar date, `YYYY-MM-DD`. */
  examDate: z.iso.date().optional(),
});
export type Goal = z.infer<typeof goalSchema>;

export const preferencesSchema = z.object({
  hasAiConsent: z.boolean(),
  areHintsEnabled: z.boolean(),
  /** Lower-case words that the spelling rule accepts. */
  personalWords: z.array(z.string()),
  explanationLanguage: languageCodeSchema.optional(),
  goal: goalSchema.optional(),
  hasDismissedGoalOffer: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  hasAiConsent: false,
  areHintsEnabled: true,
  personalWords: [],
  hasDismissedGoalOffer: false,
};
