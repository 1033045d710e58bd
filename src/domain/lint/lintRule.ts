import type { Dictionary } from '../spelling/dictionary';
import type { Sentence } from '../text/splitSentences';
import type { Diagnostic } from './diagnostic';

export interface LintContext {
  text: string;
  sentences: readonly Sentence[];
  dictionary: Dictionary;
  /** Normalised words that the learner has marked as right. */
  personalWords: ReadonlySet<string>;
  /** Normalised words of the essay's question. */
  promptWords: ReadonlySet<string>;
}

export type LintRule = (context: LintContext) => Diagnostic[];
