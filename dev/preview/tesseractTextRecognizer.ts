import once from 'lodash/once';
import type { Line, Worker } from 'tesseract.js';

import type { RecognizedLine } from '../../src/domain/ocr/recognizedLine';
import type { TextRecognizer } from '../../src/services/textRecognizer';

/** Unlike ML Kit, Tesseract returns letters for any texture, with a low confidence. */
const MIN_LINE_CONFIDENCE = 45;

// scripts/stack/ocrAssets.ts puts these files under /ocr.
const getWorker = once(async (): Promise<Worker> => {
  const { createWorker, OEM } = await import('tesseract.js');
  return createWorker('eng', OEM.LSTM_ONLY, {
    workerPath: '/ocr/worker.min.js',
    corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
    langPath: '/ocr',
    cacheMethod: 'none',
  });
});

export const tesseractTextRecognizer: TextRecognizer = {
  async recognizeLines(imageUri) {
    const worker = await getWorker();
    const { data } = await worker.recognize(imageUri, { rotateAuto: true }, { blocks: true });
    return (data.blocks ?? [])
      .flatMap((block) => block.paragraphs)
      .flatMap((paragraph) => paragraph.lines)
      .filter((line) => line.confidence >= MIN_LINE_CONFIDENCE)
      .map(convertLine);
  },
};

function convertLine({ text, bbox }: Line): RecognizedLine {
  return { text, left: bbox.x0, top: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 };
}
