import { normalizeWord } from '../text/normalizeWord';

/** Ignores case, spacing and typographic variants, so equal phrases compare equal. */
export function normalizePhrase(phrase: string): string {
  return normalizeWord(phrase).replace(/[“”]/g, '"').replace(/\s+/g, ' ').trim();
}
