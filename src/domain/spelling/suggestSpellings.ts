import { MAX_WORD_LENGTH } from '../limits';
import { removePossessive } from '../text/normalizeWord';
import { isCapitalized, matchCase } from '../text/wordCase';
import { findProperNoun, findUnknownPart, getDictionaryKey, type Dictionary } from './dictionary';
import { rankCandidates } from './rankCandidates';

const MAX_SUGGESTIONS = 5;

/** `governments's` and `children's's`, but not `boss's` or `virus's`. */
const INVALID_POSSESSIVE_PATTERN = /[^isu]s's$/;

/** Returns replacements for a misspelt word, best first, in the capitalisation typed. */
export function suggestSpellings(word: string, dictionary: Dictionary): string[] {
  const wordKey = getDictionaryKey(word);
  const typedKey = findUnknownPart(wordKey, dictionary) ?? removePossessive(wordKey);
  if (typedKey.length > MAX_WORD_LENGTH || !/[a-z]/.test(typedKey)) {
    return [];
  }
  // Only the misspelt part of a compound or possessive changes.
  const partIndex = `-${removePossessive(wordKey)}-`.indexOf(`-${typedKey}-`);
  const prefix = wordKey.slice(0, partIndex);
  const suffix = wordKey.slice(partIndex + typedKey.length);

  const spellings = rankCandidates(typedKey, isCapitalized(word), dictionary)
    .filter((key) => !INVALID_POSSESSIVE_PATTERN.test(key + suffix))
    .map((key) => matchCase(restoreCapitals(prefix + key + suffix, dictionary), word))
    .filter((spelling) => spelling !== word);
  return [...new Set(spellings)].slice(0, MAX_SUGGESTIONS);
}

/** `non-english` gives `non-English`, `london's` gives `London's` and `i'm` gives `I'm`. */
function restoreCapitals(key: string, dictionary: Dictionary): string {
  return (
    findProperNoun(key, dictionary) ??
    key.replace(
      /(?<![a-z'])[a-z]+(?=[ -]|'s$|$)/g,
      (part) => findProperNoun(part, dictionary) ?? part,
    )
  );
}
