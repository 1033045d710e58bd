import type { PdfExporter } from '../../src/services/pdfExporter';

const PRINT_FRAME_ID = 'print-frame';

/** Opens the browser's print dialog for the document, where "Save as PDF" gives the file. */
export const browserPdfExporter: PdfExporter = {
  async sharePdf(fileName, html) {
    // Removing a frame closes its print dialog, so each frame stays until the next export.
    document.getElementById(PRINT_FRAME_ID)?.remove();
    const frame = document.createElement('iframe');
    frame.id = PRINT_FRAME_ID;
    frame.title = fileName;
    frame.srcdoc = html;
    frame.style.cssText = 'position: fixed; visibility: hidden';
    await new Promise((resolve) => {
      frame.addEventListener('load', resolve);
      document.body.append(frame);
    });
    frame.contentWindow?.print();
  },
};
