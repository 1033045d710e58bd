import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';

import { formatSourceMaterial } from '../../../../src/domain/sourceMaterial';
import { countWords } from '../../../../src/domain/text/countWords';
import { getLemma } from '../../../../src/domain/text/getLemma';
import { isStopWord } from '../../../../src/domain/text/isStopWord';
import { tokenizeWords, type WordToken } from '../../../../src/domain/text/tokenizeWords';
import type { ParsedEssay } from './parseEssay';

export interface Relevance {
  /** Key words of the question and its source material, split by whether the essay has them. */
  usedKeywords: string[];
  missingKeywords: string[];
  verdict: 'accepted' | 'doubtful' | 'off-topic';
}

const MAX_SOURCE_KEYWORDS = 15;
const MIN_KEYWORDS = 3;
const MAX_TITLE_WORDS = 8;
const OFF_TOPIC_LIMITS = { coverage: 0.21, density: 0.015 };
const DOUBTFUL_LIMITS = { coverage: 0.34, density: 0.03 };
const OPEN_SUBJECT_PATTERN =
  /\b(?:(?:describe|choose|write about) (?:an?|something|the first)|what is one|your review)\b/i;

/** Enough to match "pollute" with "pollution". */
const STEM_LENGTH = 5;

/** Instructions, and words that an essay on any subject may use. */
const GENERIC_LEMMAS = new Set(
  `agree disagree extent opinion view reason example discuss describe explain support answer
  question write essay statement claim argue argument position believe think people person
  specific detail experience give far evaluate analyse consider read situation complete sentence
  note point idea cover main feature report compare summarise evidence side strong strongly
  sometimes thing way time good well make use need want know help important life mention add
  unit type tone suit reader leave begin post tell show ask suggest first second finally
  relevant knowledge include word least following response reasoning advantage disadvantage`.split(
    /\s+/,
  ),
);

export function measureRelevance(essay: ParsedEssay): Relevance {
  const { promptText = '', sourceMaterial, words } = essay;
  const sourceWords = listTopicWords(sourceMaterial ? formatSourceMaterial(sourceMaterial) : '');
  const sourceStems = sourceWords.map(getStem);
  const frequentSourceWords = orderBy(
    uniqBy(sourceWords, getStem),
    (word) => countOccurrences(sourceStems, new Set([getStem(word)])),
    'desc',
  ).slice(0, MAX_SOURCE_KEYWORDS);

  const keywords = uniqBy([...frequentSourceWords, ...listTopicWords(promptText)], getStem);
  const essayStems = words.map(getStem);
  const [usedKeywords, missingKeywords] = partition(keywords, (word) =>
    essayStems.includes(getStem(word)),
  );
  const coverage = usedKeywords.length / keywords.length;
  const density = countOccurrences(essayStems, new Set(keywords.map(getStem))) / words.length;
  return {
    usedKeywords: usedKeywords.flatMap(
      (word) => words[essayStems.lastIndexOf(getStem(word))]?.text ?? [],
    ),
    missingKeywords: missingKeywords.map((word) => word.text),
    verdict:
      keywords.length >= MIN_KEYWORDS && hasSetSubject(essay)
        ? classifyRelevance(coverage, density)
        : 'accepted',
  };
}

/** `coverage` is the share of key words used; `density` is the share of the essay that they make up. */
function classifyRelevance(coverage: number, density: number): Relevance['verdict'] {
  if (coverage < OFF_TOPIC_LIMITS.coverage && density < OFF_TOPIC_LIMITS.density)
    return 'off-topic';
  if (coverage < DOUBTFUL_LIMITS.coverage && density < DOUBTFUL_LIMITS.density) return 'doubtful';
  return 'accepted';
}

/** A good answer to a bare title or to "Describe a…" need not share any word with it. */
function hasSetSubject({ mode, promptText = '', sourceMaterial }: ParsedEssay): boolean {
  if (mode === 'college' || OPEN_SUBJECT_PATTERN.test(promptText)) return false;
  return (
    sourceMaterial !== undefined ||
    promptText.includes('?') ||
    countWords(promptText) > MAX_TITLE_WORDS
  );
}

function listTopicWords(text: string): WordToken[] {
  return tokenizeWords(text).filter(
    ({ normalized }) =>
      /^[a-z-]{3,}$/.test(normalized) &&
      ![normalized, getLemma(normalized)].some(
        (form) => isStopWord(form) || GENERIC_LEMMAS.has(form),
      ),
  );
}

function getStem({ normalized }: WordToken): string {
  return getLemma(normalized).slice(0, STEM_LENGTH);
}

function countOccurrences(stems: string[], countedStems: Set<string>): number {
  return stems.filter((stem) => countedStems.has(stem)).length;
}
