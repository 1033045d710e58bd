import type { ReactElement } from 'react';

import { CORRECTION_TONES } from '../../components/tones';
import { ChipButton } from '../../components/ui/Chip';
import { Dialog } from '../../components/ui/Dialog';
import { LIGHT_COLORS, TONES } from '../../constants/colors';
import type { AnalysedEssay } from '../../domain/essay';
import { buildFeedbackHtml } from '../../domain/pdf/buildFeedbackHtml';
import { buildPdfFileName } from '../../domain/pdf/buildPdfFileName';
import type { PdfPalette } from '../../domain/pdf/pdfStyles';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { getServices } from '../../services/services';

/** Paper is white, whatever the app's appearance. */
const PDF_PALETTE: PdfPalette = {
  ...LIGHT_COLORS,
  getMarkColors(type) {
    const { foreground, tint } = TONES[CORRECTION_TONES[type]];
    return { foreground: LIGHT_COLORS[foreground], tint: LIGHT_COLORS[tint] };
  },
};

export function ExportPdfButton({ essay }: { essay: AnalysedEssay }): ReactElement {
  const exportPdf = useAsyncAction(async () => {
    const html = buildFeedbackHtml(essay, PDF_PALETTE);
    await getServices().pdfExporter.sharePdf(buildPdfFileName(essay.title), html);
  });
  return (
    <>
      <ChipButton
        label={exportPdf.isRunning ? 'Preparing…' : 'PDF'}
        accessibilityLabel="Export PDF"
        icon="share"
        tone="gradient"
        onPress={exportPdf.run}
      />
      {exportPdf.error !== undefined && (
        <Dialog
          title="We could not make the PDF"
          message="Check that your phone has some free space, then try again."
          action={{ label: 'Try again', onPress: exportPdf.run }}
          onClose={exportPdf.clearError}
        />
      )}
    </>
  );
}
