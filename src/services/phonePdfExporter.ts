import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { PDF_PAGE } from '../domain/pdf/pdfStyles';
import type { PdfExporter } from './pdfExporter';

export const phonePdfExporter: PdfExporter = {
  async sharePdf(fileName, html) {
    const { width, height, margin } = PDF_PAGE;
    // Only iOS reads `margins`. Android takes them from the document's @page rule.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });

    // expo-print names the file with a UUID, which is the name that the recipient would see.
    const namedFile = new File(Paths.cache, fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
