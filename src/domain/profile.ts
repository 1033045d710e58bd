import { z } from 'zod';

import { examModeSchema } from './examModes';
import { countSchema, timestampSchema } from './primitives';

export const LEVELS = ['beginner', 'intermediate', 'advanced', 'expert'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

/** Firestore holds a profile at `profiles/{uid}` and its ledger at `profiles/{uid}/ledger/{id}`. */
export const PROFILES_COLLECTION = 'profiles';
export const LEDGER_COLLECTION = 'ledger';

export const profileSchema = z.object({
  id: z.string(),
  authUserId: z.string(),
  createdAt: timestampSchema,
  defaultMode: examModeSchema,
  balanceTenths: countSchema,
  level: levelSchema,
  /** A UUID that ties a store purchase to this account. StoreKit rejects a Firebase uid. */
  purchaseAccountToken: z.uuid(),
});
export type Profile = z.infer<typeof profileSchema>;
