import sanitizeFileName from 'sanitize-filename';

/** At four bytes a character, this stays below the 255 bytes that file systems allow. */
const MAX_STEM_CODE_POINTS = 55;

/** A leading dot hides a file, and Android cannot parse a file URI that holds `[`, `]` or `^`. */
const SEPARATOR_PATTERN = /^[\s.]+|[\s[\]^]+/g;

export function buildPdfFileName(title: string): string {
  const safeTitle = sanitizeFileName(title.normalize('NFC'), { replacement: ' ' });
  const codePoints = Array.from(safeTitle.replace(SEPARATOR_PATTERN, ' ').trim());
  const stem = codePoints.slice(0, MAX_STEM_CODE_POINTS).join('').trim();
  return `${stem || 'Essay'} - feedback.pdf`;
}
