import type { WordToken } from './tokenizeWords';
import { isCapitalized } from './wordCase';

/** These never end a sentence: "Dr. Rao", "e.g. Paris". */
const LEADING_ABBREVIATIONS = new Set('mr mrs ms mx dr prof rev st mt e.g i.e cf vs'.split(' '));

/** These end a sentence only before a capital: "pens, etc. are" but "pens, etc. They". */
const TRAILING_ABBREVIATIONS = new Set('etc approx al inc ltd co jr sr dept govt ave'.split(' '));

/** These are abbreviations only before a number: "No. 10" but "I said no. He left." */
const NUMBER_ABBREVIATIONS = new Set(
  'no p pp fig vol ch jan feb mar apr jun jul aug sep sept oct nov dec'.split(' '),
);

const BLANK_LINE_PATTERN = /\n[^\S\n]*\n|\r[^\S\r]*\r|\u2029/;
const LINE_BREAK_PATTERN = /[\n\r\u2028]/;
const ELLIPSIS_OR_QUOTED_END_PATTERN = /\.\.\.|…|[!?]["'”’)]/;
const INITIAL_PATTERN = /^[A-HJ-Z]$/;

/** `separator` is the text between the two words. */
export function isSentenceBoundary(
  word: WordToken,
  separator: string,
  nextWord: WordToken,
): boolean {
  if (separator === ' ') {
    return false;
  }
  if (BLANK_LINE_PATTERN.test(separator)) {
    return true;
  }
  // A heading or greeting ends at its line break. Hard-wrapped text continues in lower case.
  if (LINE_BREAK_PATTERN.test(separator) && isCapitalized(nextWord.text)) {
    return true;
  }
  // '"Why?" she asked' and 'well... maybe' are one sentence each.
  if (ELLIPSIS_OR_QUOTED_END_PATTERN.test(separator)) {
    return isCapitalized(nextWord.text);
  }
  if (/[!?。！？]/.test(separator)) {
    return true;
  }
  return separator.includes('.') && !isMidSentenceAbbreviation(word, nextWord);
}

function isMidSentenceAbbreviation(word: WordToken, nextWord: WordToken): boolean {
  if (LEADING_ABBREVIATIONS.has(word.normalized) || INITIAL_PATTERN.test(word.text)) {
    return true;
  }
  if (TRAILING_ABBREVIATIONS.has(word.normalized) || /\.[a-z]$/.test(word.normalized)) {
    return !isCapitalized(nextWord.text);
  }
  return NUMBER_ABBREVIATIONS.has(word.normalized) && /^\d/.test(nextWord.text);
}
