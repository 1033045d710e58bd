import { Linking } from 'react-native';

import { mlKitTextRecognizer } from './mlKitTextRecognizer';
import { setNativeAppearance } from './nativeAppearance';
import { phoneFileTransfer } from './phoneFileTransfer';
import { phonePdfExporter } from './phonePdfExporter';
import { deleteCachedPhotos } from './photos';
import type { DeviceServices } from './services';

export const phoneServices: DeviceServices = {
  deleteCachedPhotos,
  fileTransfer: phoneFileTransfer,
  openSystemSettings: () => Linking.openSettings(),
  pdfExporter: phonePdfExporter,
  setNativeAppearance,
  textRecognizer: mlKitTextRecognizer,
};
