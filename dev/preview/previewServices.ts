import noop from 'lodash/noop';

import type { DeviceServices } from '../../src/services/services';
import { browserFileTransfer } from './browserFileTransfer';
import { browserPdfExporter } from './browserPdfExporter';
import { tesseractTextRecognizer } from './tesseractTextRecognizer';

export const previewServices: DeviceServices = {
  // The browser holds photos in memory and writes no files.
  deleteCachedPhotos: noop,
  fileTransfer: browserFileTransfer,
  openSystemSettings: async () =>
    alert('In the browser, allow the camera from the icon in the address bar.'),
  pdfExporter: browserPdfExporter,
  // The browser has no native views, and react-native-web has no Appearance.setColorScheme.
  setNativeAppearance: noop,
  textRecognizer: tesseractTextRecognizer,
};
