export interface PdfExporter {
  /** Prints `html` to a PDF and offers it to other apps. Cancelling is not an error. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
}
