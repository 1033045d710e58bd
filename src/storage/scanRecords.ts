import { savedScanPageSchema } from '../domain/ocr/savedScanPage';
import { defineValue } from './defineValue';

export const storedScanPages = defineValue('scanPages', savedScanPageSchema.array());
