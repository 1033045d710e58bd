import type { TextRange } from '../text/textRange';

export interface Diagnostic extends TextRange {
  ruleId: 'spelling' | 'repeated-word' | 'overused-word' | 'long-sentence';
  /** The hint that the learner reads. */
  message: string;
  /** Each replaces the whole range. Spelling has none here: call `suggestSpellings` on demand. */
  replacements?: string[];
}
