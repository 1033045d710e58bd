import difference from 'lodash/difference';
import isEqual from 'lodash/isEqual';
import range from 'lodash/range';

import type { Exercise } from './exercise';
import { normalizePhrase } from './normalizePhrase';

/** A word, or one punctuation mark. */
const TOKEN_PATTERN = /[\p{L}\p{N}'-]+|\S/gu;

/**
 * For `people is` → `people are`, it accepts the fix, the fix with any of its sentence around it,
 * and the replaced word alone (`are`). Case matters only when it is the mistake.
 */
export function isAnswerCorrect(
  { excerpt, answer }: Pick<Exercise, 'excerpt' | 'answer'>,
  typedAnswer: string,
): boolean {
  const isCaseMistake = normalizePhrase(excerpt.marked) === normalizePhrase(answer);
  if (isCaseMistake) {
    const changedWords = listChangedTokens(splitWords(excerpt.marked), splitWords(answer));
    const typedWords = splitWords(typedAnswer);
    if (isEqual(typedWords, changedWords)) return true;
    if (difference(changedWords, typedWords).length > 0) return false;
  } else if (normalizePhrase(typedAnswer) === normalizePhrase(excerpt.marked)) {
    return false;
  }

  // A final full stop is ignored unless the fix itself has one.
  const typed = splitTokens(answer.includes('.') ? typedAnswer : typedAnswer.replace(/\.\s*$/, ''));
  const fix = splitTokens(answer);
  return (
    isReplacedToken(typed, splitTokens(excerpt.marked), fix) ||
    isFixInContext(typed, splitTokens(excerpt.before), fix, splitTokens(excerpt.after))
  );
}

function listChangedTokens(original: string[], fix: string[]): string[] {
  return fix.filter((token, index) => token !== original[index]);
}

function isReplacedToken(typed: string[], original: string[], fix: string[]): boolean {
  const changedTokens = listChangedTokens(original, fix);
  return (
    original.length === fix.length && changedTokens.length === 1 && isEqual(typed, changedTokens)
  );
}

function isFixInContext(
  typed: string[],
  before: string[],
  fix: string[],
  after: string[],
): boolean {
  const sentence = [...before, ...fix, ...after];
  const fixEndIndex = before.length + fix.length;
  return range(before.length + 1).some((startIndex) => {
    const endIndex = startIndex + typed.length;
    return endIndex >= fixEndIndex && isEqual(typed, sentence.slice(startIndex, endIndex));
  });
}

function splitTokens(text: string): string[] {
  return [...(normalizePhrase(text).match(TOKEN_PATTERN) ?? [])];
}

/** Unlike splitTokens, it keeps the case. */
function splitWords(text: string): string[] {
  return [...(text.normalize('NFKC').match(/\p{L}+/gu) ?? [])];
}
