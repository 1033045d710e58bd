export function formatBullets(items: string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

/** Keeps text from the essay or its feedback from being read as markup. */
export function escapeMarkdown(text: string): string {
  return text.replace(/\s+/g, ' ').replace(/[\\*_`[\]<>~#]/g, '\\$&');
}
