import { CORRECTION_TYPES, type CorrectionType } from '../correction';

/** A4, in points. */
export const PDF_PAGE = { width: 595, height: 842, margin: 48 };

export interface PdfPalette {
  text: string;
  textSecondary: string;
  primary: string;
  accent: string;
  border: string;
  surfaceMuted: string;
  getMarkColors: (type: CorrectionType) => { foreground: string; tint: string };
}

/**
 * System fonts only: the iOS print view cannot load the app's assets. Spacing uses top margins,
 * because a bottom margin on the last block can spill onto a blank page.
 */
export function buildPdfStyles(palette: PdfPalette): string {
  const markRules = CORRECTION_TYPES.map((type) => {
    const { foreground, tint } = palette.getMarkColors(type);
    return `.${type} { --mark: ${foreground}; --mark-tint: ${tint}; }`;
  });
  return `
    @page { size: A4; margin: ${PDF_PAGE.margin}pt; }
    @page { @bottom-right { content: counter(page) ' of ' counter(pages); color: ${palette.textSecondary}; font: 8pt Roboto, Arial, sans-serif; } }
    * { box-sizing: border-box; margin: 0; padding: 0; }
    html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
    body { color: ${palette.text}; font: 10pt/1.45 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
    h1 { margin-top: 14pt; font-size: 22pt; line-height: 1.2; white-space: pre-wrap; }
    h2 { color: ${palette.primary}; font-size: 12pt; }
    section { margin-top: 16pt; }
    [dir='rtl'] { text-align: right; }
    .secondary { color: ${palette.textSecondary}; font-size: 9pt; font-weight: normal; }
    .serif { font-family: Georgia, 'Noto Serif', serif; font-size: 11pt; white-space: pre-wrap; }
    .unbroken { break-inside: avoid; }

    .masthead { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 6pt; border-bottom: 2pt solid ${palette.accent}; }
    .masthead b { color: ${palette.primary}; font-size: 13pt; }
    .question { margin-top: 12pt; padding: 9pt 12pt; border-radius: 8pt; background: ${palette.surfaceMuted}; }
    .source { margin-top: 4pt; white-space: pre-wrap; }
    table { width: 100%; margin-top: 4pt; border-collapse: collapse; text-align: right; }
    th, td { padding: 3pt 0; border-bottom: 0.75pt solid ${palette.border}; }
    td:first-child { text-align: left; }

    .result { display: flex; align-items: center; gap: 16pt; }
    .result svg { flex: none; width: 72pt; height: 72pt; }
    .result b { font-size: 20pt; line-height: 1.25; }
    .ring-score { fill: ${palette.text}; font-size: 30px; font-weight: bold; }
    .ring-scale { fill: ${palette.textSecondary}; font-size: 11px; }
    .track { stroke: ${palette.border}; }
    .progress { stroke: ${palette.accent}; }

    .row { display: flex; gap: 12pt; margin-top: 6pt; padding-top: 6pt; border-top: 0.75pt solid ${palette.border}; }
    .row-start { flex: none; width: 38%; }
    .row-end { flex: 1; }
    .criterion { display: flex; justify-content: space-between; gap: 8pt; }
    .criterion > :last-child { flex: none; }
    .bar { display: block; width: 100%; margin-top: 3pt; }
    .comment { margin-top: 3pt; margin-inline-start: 14pt; }
    .comment::marker { color: ${palette.primary}; font-weight: bold; }

    .paragraph { margin-top: 8pt; line-height: 1.75; }
    mark { background: var(--mark-tint); color: var(--mark); text-decoration: underline; }
    sup { padding-left: 1pt; color: var(--mark); font: bold 7pt/0 Arial, sans-serif; }
    .number { flex: none; align-self: flex-start; width: 22pt; padding: 2pt 0; border-radius: 5pt; background: var(--mark-tint); color: var(--mark); font-size: 9pt; text-align: center; }
    .type { color: var(--mark); }
    del { color: ${palette.textSecondary}; }
    ins { color: ${palette.primary}; font-weight: bold; text-decoration: none; }
    ${markRules.join('\n')}
  `;
}
