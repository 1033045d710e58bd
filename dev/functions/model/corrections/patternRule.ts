import type { Diagnosis } from './finding';

export interface PatternRule extends Diagnosis {
  /** A global pattern, matched against one sentence. Context goes in lookarounds. */
  pattern: RegExp;
  /** The replacement for the match. A function gets the match and its groups, and can decline. */
  fix: string | ((matchedText: string, ...groups: string[]) => string | undefined);
}

/** What comes before a subject. It excludes "let everyone have" and "one of the students is". */
const CLAUSE_START = String.raw`(?:^|^\w+(?: \w+){0,3}, |\b(?:because|when|if|but|so|although|while|(?:and|that|what|then)(?= (?:s?he|we|they) )|(?:think|believe|say|know|argue)(?: that)?) )`;

/** Matches `verb` where it follows `subject` at the start of a clause. Both are pattern sources. */
export function buildVerbPattern(subject: string, verb: string): RegExp {
  const adverb = '(?:always|never|often|also|just|really|only|usually|sometimes)';
  return new RegExp(
    `(?<=${CLAUSE_START}(?:${subject}) (?:${adverb} )?)(?:${verb})(?![\\w'-])`,
    'gi',
  );
}

/** Builds a `fix` that looks the lower-case match up in `replacements`. */
export function replaceFrom(
  replacements: Record<string, string>,
): (matchedText: string) => string | undefined {
  const replacementsByText = new Map(Object.entries(replacements));
  return (matchedText) => replacementsByText.get(matchedText.toLowerCase());
}

/** The plural of a regular noun, or the third-person form of a regular verb. */
export function addSuffixS(word: string): string {
  if (/[^aeiou]y$/.test(word)) return `${word.slice(0, -1)}ies`;
  return /(s|sh|ch|x|o)$/.test(word) ? `${word}es` : `${word}s`;
}
