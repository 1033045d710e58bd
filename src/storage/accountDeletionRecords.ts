import { z } from 'zod';

import { defineValue } from './defineValue';

/** In the device scope: the id of a user whose deletion was confirmed and has not finished. */
export const storedPendingAccountDeletion = defineValue('pendingAccountDeletion', z.string());
