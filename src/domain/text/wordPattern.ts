/** Keyboards for other languages often produce an accent in place of an apostrophe. */
export const APOSTROPHES = "'’‘ʼ´`′";

/** Hyphen-minus, hyphen and non-breaking hyphen. Dashes are not included: they separate words. */
export const HYPHENS = '\\-\\u2010\\u2011';

/** Soft hyphen, zero-width joiners and byte-order mark, which pasted text has inside words. */
export const INVISIBLE_CHARACTERS = '\\u00AD\\u200C\\u200D\\u2060\\uFEFF';

const URL_TAIL = '\\S*[\\w/]';
const WEB_ADDRESS = `(?:https?://|www\\.)${URL_TAIL}`;
const EMAIL_DOMAIN = '@[\\w-]+(?:\\.[\\w-]+)+';
const COMMON_DOMAIN = `\\.(?:com|org|net|edu|gov|io|(?:co|ac|gov|org)\\.uk)\\b(?:\\.uk\\b)?(?:/${URL_TAIL})?`;

/** The lookbehind allows one attempt per run of address characters, which keeps matching linear. */
const EMAIL_OR_HOST = `(?<![\\w.+-])\\w[\\w.+-]*(?:${EMAIL_DOMAIN}|${COMMON_DOMAIN})`;

/** The lookahead excludes emoji that start with a digit or letter, such as keycaps. */
const ALPHANUMERIC_RUN = '[\\p{L}\\p{N}](?!\\uFE0F)[\\p{L}\\p{N}\\p{M}]*';
const WORD_JOINER = `[${APOSTROPHES}${HYPHENS}${INVISIBLE_CHARACTERS}&_]`;
const DIGIT_JOINER = '(?<=\\d)[.,:/](?=\\d)';
const WORD = `${ALPHANUMERIC_RUN}(?:(?:${WORD_JOINER}|${DIGIT_JOINER})${ALPHANUMERIC_RUN})*`;

/** `e.g`, `U.S.A`, `Ph.D` and `10p.m`, without the final full stop. */
const DOTTED_ABBREVIATION = `(?:Ph|\\d{0,2}[A-Za-z])(?:\\.[A-Za-z]\\b)+`;

/** Hermes tests a Unicode class range by range, so the usual cases are settled before those. */
const PLAIN_WORD = '[a-zA-Z]+(?=[ ,])';
const NOT_A_SEPARATOR = '(?![ ,.])';

/** Matches each word of a text. It is global, so use it with `match` or `matchAll` only. */
export const WORD_PATTERN = new RegExp(
  `${NOT_A_SEPARATOR}(?:${PLAIN_WORD}|${WEB_ADDRESS}|${EMAIL_OR_HOST}|${DOTTED_ABBREVIATION}|${WORD})`,
  'gu',
);
