import { MAX_WORD_LENGTH } from '../limits';
import {
  findProperNoun,
  getDictionaryKey,
  isKnownWord,
  type Dictionary,
} from '../spelling/dictionary';
import { findNames } from '../text/findNames';
import { getLemma } from '../text/getLemma';
import { isStopWord } from '../text/isStopWord';
import { removePossessive } from '../text/normalizeWord';
import { splitSentences } from '../text/splitSentences';
import { isCapitalized } from '../text/wordCase';

/** Excludes single letters, contractions, numbers and addresses. */
const VOCABULARY_KEY_PATTERN = /^[a-z][a-z-]+$/;

/** Counts content words by lemma. Stop-words, misspellings, numbers and names are left out. */
export function countLemmas(text: string, dictionary: Dictionary): Map<string, number> {
  const sentences = splitSentences(text);
  const names = findNames(sentences);
  const counts = new Map<string, number>();

  for (const { words } of sentences) {
    words.forEach((word, wordIndex) => {
      const stem = removePossessive(word.normalized);
      const isName = isCapitalized(word.text) && names.has(stem);
      const lemma = !isName && findContentLemma(stem, words[wordIndex - 1]?.normalized, dictionary);
      if (lemma) {
        counts.set(lemma, (counts.get(lemma) ?? 0) + 1);
      }
    });
  }
  return counts;
}

function findContentLemma(
  word: string,
  previousWord: string | undefined,
  dictionary: Dictionary,
): string | undefined {
  const key = getDictionaryKey(word);
  if (isStopWord(key) || !isOrdinaryWord(key, dictionary)) {
    return undefined;
  }
  const lemma = getLemma(key, previousWord);
  if (isStopWord(lemma)) {
    return undefined;
  }
  // WordNet has base forms that no learner needs, such as `dreg` for `dregs`.
  return isOrdinaryWord(lemma, dictionary) ? lemma : key;
}

function isOrdinaryWord(key: string, dictionary: Dictionary): boolean {
  return (
    key.length <= MAX_WORD_LENGTH &&
    VOCABULARY_KEY_PATTERN.test(key) &&
    isKnownWord(key, dictionary) &&
    findProperNoun(key, dictionary) === undefined
  );
}
