import { cp } from 'node:fs/promises';
import { basename } from 'node:path';

const OCR_ASSET_PATHS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** The preview serves these under /ocr, so tesseract.js downloads nothing. */
export async function copyOcrAssets(): Promise<void> {
  for (const assetPath of OCR_ASSET_PATHS) {
    await cp(`node_modules/${assetPath}`, `dev/public/ocr/${basename(assetPath)}`);
  }
}
