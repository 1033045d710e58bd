import type { AssessmentRequest } from '../../../../functions/src/model/modelClient';
import { loadDictionary } from '../../../../src/content/dictionary';
import { isKnownWord } from '../../../../src/domain/spelling/dictionary';
import { getLemma } from '../../../../src/domain/text/getLemma';
import { splitSentences, type Sentence } from '../../../../src/domain/text/splitSentences';
import type { WordToken } from '../../../../src/domain/text/tokenizeWords';
import { findCorrections, type EssayCorrection } from '../corrections/findCorrections';
import { getFrequencyRank } from '../lexicon/getFrequencyRank';

export interface EssaySentence extends Sentence {
  text: string;
}

export interface ParsedEssay extends AssessmentRequest {
  words: WordToken[];
  sentences: EssaySentence[];
  paragraphCount: number;
  /** Correctly spelt words, other than names, outside the most common ones. Includes repeats. */
  advancedWords: string[];
  /** In text order. */
  corrections: EssayCorrection[];
}

const COMMON_WORD_COUNT = 2000;

/** A shorter block is a heading, a greeting or a sign-off. */
const MIN_PARAGRAPH_WORDS = 8;

export async function parseEssay(request: AssessmentRequest): Promise<ParsedEssay> {
  const { body, promptText } = request;
  const sentences = splitSentences(body).map((sentence) => ({
    ...sentence,
    text: body.slice(sentence.startIndex, sentence.endIndex),
  }));
  const words = sentences.flatMap((sentence) => sentence.words);
  return {
    ...request,
    words,
    sentences,
    paragraphCount: countParagraphs(body, sentences),
    advancedWords: words.filter(isAdvancedWord).map((word) => word.normalized),
    corrections: await findCorrections(body, promptText),
  };
}

/** Only a line break between sentences starts a paragraph, so hard-wrapped text adds few. */
function countParagraphs(body: string, sentences: Sentence[]): number {
  let paragraphCount = 0;
  let wordCount = 0;
  sentences.forEach((sentence, index) => {
    const nextSentence = sentences[index + 1];
    wordCount += sentence.words.length;
    if (nextSentence && !body.slice(sentence.endIndex, nextSentence.startIndex).includes('\n'))
      return;
    if (wordCount >= MIN_PARAGRAPH_WORDS) paragraphCount += 1;
    wordCount = 0;
  });
  return Math.max(paragraphCount, 1);
}

function isAdvancedWord({ text, normalized }: WordToken): boolean {
  return (
    /^[a-z]{4,}$/.test(text) &&
    getFrequencyRank(normalized) > COMMON_WORD_COUNT &&
    isKnownWord(normalized, loadDictionary()) &&
    getFrequencyRank(getLemma(normalized)) > COMMON_WORD_COUNT
  );
}
