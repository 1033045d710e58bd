import type { Essay } from '../essay';
import { MAX_ANALYSED_BODY_LENGTH, MAX_ESSAY_WORDS, MIN_ESSAY_WORDS } from '../limits';

export type AnalysisBlocker =
  'too-few-words' | 'too-many-words' | 'too-many-characters' | 'unchanged-revision';

/** The reason why the text of `draft` cannot be analysed, if there is one. */
export function findAnalysisBlocker({
  body,
  wordCount,
  revision,
}: Essay): AnalysisBlocker | undefined {
  if (wordCount > MAX_ESSAY_WORDS) return 'too-many-words';
  if (body.length > MAX_ANALYSED_BODY_LENGTH) return 'too-many-characters';
  if (wordCount < MIN_ESSAY_WORDS) return 'too-few-words';
  if (body.trim() === revision?.parentBody.trim()) return 'unchanged-revision';
  return undefined;
}
