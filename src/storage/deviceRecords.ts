import { z } from 'zod';

import { appearanceSchema } from '../domain/preferences';
import { defineValue } from './defineValue';

export const storedAppearance = defineValue('appearance', appearanceSchema);
export const storedHasSignedIn = defineValue('hasSignedIn', z.boolean());
export const storedLastUserId = defineValue('lastUserId', z.string());
