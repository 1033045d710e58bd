import type { BillingClient } from './billingClient';
import type { FileTransfer } from './fileTransfer';
import type { PdfExporter } from './pdfExporter';
import type { SocialAuthProvider } from './socialAuthProvider';
import type { TextRecognizer } from './textRecognizer';

export interface Services {
  billingClient: BillingClient;
  fileTransfer: FileTransfer;
  pdfExporter: PdfExporter;
  socialAuthProvider: SocialAuthProvider;
  textRecognizer: TextRecognizer;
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
