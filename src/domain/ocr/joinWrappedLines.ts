import { isKnownWord, type Dictionary } from '../spelling/dictionary';

const BROKEN_WORD_START_PATTERN = /(?<!\p{L})(\p{L}+)[-\u00ad\u2010]$/u;
const BROKEN_WORD_END_PATTERN = /^\p{L}+/u;

/** A hyphen at the line end stays in `well-known` and goes from `environ-ment`. */
export function joinWrappedLines(
  firstLine: string,
  secondLine: string,
  dictionary: Dictionary,
): string {
  const wordStart = BROKEN_WORD_START_PATTERN.exec(firstLine)?.[1];
  const wordEnd = BROKEN_WORD_END_PATTERN.exec(secondLine)?.[0];
  if (!wordStart || !wordEnd)
    return `${firstLine}${/\w-$/.test(firstLine) ? '' : ' '}${secondLine}`;

  const isCompound =
    !isKnownWord(wordStart + wordEnd, dictionary) &&
    isKnownWord(`${wordStart}-${wordEnd}`, dictionary);
  return `${firstLine.slice(0, -1)}${isCompound ? '-' : ''}${secondLine}`;
}
