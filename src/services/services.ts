import type { Appearance } from '../domain/preferences';
import type { BillingClient } from './billingClient';
import type { FileTransfer } from './fileTransfer';
import type { PdfExporter } from './pdfExporter';
import type { SocialAuthProvider } from './socialAuthProvider';
import type { TextRecognizer } from './textRecognizer';

/** The services that need only the device. */
export interface DeviceServices {
  deleteCachedPhotos: () => void;
  fileTransfer: FileTransfer;
  openSystemSettings: () => Promise<void>;
  pdfExporter: PdfExporter;
  setNativeAppearance: (appearance: Appearance) => void;
  textRecognizer: TextRecognizer;
}

export interface Services extends DeviceServices {
  billingClient: BillingClient;
  socialAuthProvider: SocialAuthProvider;
}

let providedServices: Services | undefined;

/** The entry point calls this once, before it renders the app. */
export function provideServices(services: Services): void {
  providedServices = services;
}

export function getServices(): Services {
  if (!providedServices) throw new Error('getServices was called before provideServices');
  return providedServices;
}
