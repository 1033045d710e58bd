import { examModeSchema } from '../domain/examModes';
import { preferencesSchema } from '../domain/preferences';
import { idSchema } from '../domain/primitives';
import { profileSchema } from '../domain/profile';
import { defineCollection } from './defineCollection';
import { defineValue } from './defineValue';

export const storedPreferences = defineValue('preferences', preferencesSchema);
export const storedProfile = defineValue('profile', profileSchema);

/** A default mode that the user chose and the server has not yet accepted. */
export const storedPendingDefaultMode = defineValue('pendingDefaultMode', examModeSchema);

/** The ids of requests whose results the server can now delete. */
export const storedPendingAcknowledgements = defineCollection('pendingAcknowledgement', idSchema);
