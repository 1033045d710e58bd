import { promptQuotaSchema } from '../domain/editor/promptQuota';
import { defineValue } from './defineValue';

export const storedPromptQuota = defineValue('promptQuota', promptQuotaSchema);
