import type { Dictionary } from '../spelling/dictionary';
import { normalizeWord } from '../text/normalizeWord';
import { splitSentences } from '../text/splitSentences';
import { tokenizeWords } from '../text/tokenizeWords';
import type { Diagnostic } from './diagnostic';
import { findLongSentences } from './findLongSentences';
import { findMisspellings } from './findMisspellings';
import { findOverusedWords } from './findOverusedWords';
import { findRepeatedWords } from './findRepeatedWords';
import type { LintContext, LintRule } from './lintRule';

interface LintOptions {
  personalWords?: Iterable<string>;
  promptText?: string;
}

const RULES: LintRule[] = [
  findMisspellings,
  findRepeatedWords,
  findOverusedWords,
  findLongSentences,
];

/** Returns the diagnostics of every rule, ordered by `startIndex`. Ranges may overlap. */
export function lintText(
  text: string,
  dictionary: Dictionary,
  { personalWords = [], promptText = '' }: LintOptions = {},
): Diagnostic[] {
  const context: LintContext = {
    text,
    sentences: splitSentences(text),
    dictionary,
    personalWords: new Set(Array.from(personalWords, normalizeWord)),
    promptWords: new Set(tokenizeWords(promptText).map((word) => word.normalized)),
  };
  return RULES.flatMap((rule) => rule(context)).sort(
    (first, second) => first.startIndex - second.startIndex,
  );
}
