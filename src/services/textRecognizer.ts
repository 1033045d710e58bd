import type { RecognizedLine } from '../domain/ocr/recognizedLine';

export interface TextRecognizer {
  /** Reads an upright image on the device. The lines come in any order. */
  recognizeLines: (imageUri: string) => Promise<RecognizedLine[]>;
}
