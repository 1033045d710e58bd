import maxBy from 'lodash/maxBy';

import { CORRECTION_CATEGORY_LABELS } from '../../../../../src/domain/correction';
import { formatCount } from '../../../../../src/domain/formatCount';
import { groupByCategory, type CorrectionGroup } from '../../corrections/groupByCategory';
import type { EssayCorrection } from '../../corrections/findCorrections';
import { quoteExcerpt } from '../../phrasing';
import { LANGUAGE_LESSONS } from '../../tutor/languageLessons';
import type { ParsedEssay } from '../parseEssay';
import { COMPLEX_STRUCTURES, findPhrases } from '../phrases';
import { citeExample } from './citeExample';
import type { Observation, Review } from './review';

const MAX_REPORTED_CATEGORIES = 2;
const MAX_MODEL_SENTENCE_WORDS = 32;

/** With more detected errors than this, any sentence is likely to hold an undetected one. */
const MAX_ERROR_RATE_FOR_STRENGTH = 0.02;
const SUBORDINATOR_PATTERN = /\b(?:although|though|whereas|while|unless|which|who|where|if)\b/g;

export function reviewGrammar(essay: ParsedEssay): Review {
  const corrections = essay.corrections.filter(({ type }) => type === 'grammar');
  const groups = groupByCategory(corrections);
  const example = groups.at(-1)?.example;
  return {
    evidence: example
      ? `The check found ${formatCount(corrections.length, 'mistake')} in grammar or punctuation${citeExample(essay, example, corrections.length)}.`
      : `The check found no grammar mistakes in your ${formatCount(essay.sentences.length, 'sentence')}, though it cannot find every kind. This score also counts the range of structures that you use.`,
    observations: [
      ...groups.slice(0, MAX_REPORTED_CATEGORIES).map((group) => describeGroup(essay, group)),
      checkComplexity(essay),
    ],
  };
}

function describeGroup(
  essay: ParsedEssay,
  { example, count }: CorrectionGroup<EssayCorrection>,
): Observation {
  const label = CORRECTION_CATEGORY_LABELS[example.category].toLowerCase();
  return {
    weakness: `You have ${formatCount(count, 'mistake')} with ${label}${citeExample(essay, example, count)}.`,
    suggestion: LANGUAGE_LESSONS[example.category].tip,
  };
}

function checkComplexity({ sentences, corrections, words }: ParsedEssay): Observation {
  const complexSentences = sentences.filter(
    (sentence) => findPhrases([sentence], SUBORDINATOR_PATTERN).length > 0,
  );
  if (complexSentences.length === 0) {
    return {
      suggestion:
        'To show more range, join two related sentences with “although”, “which” or “if”.',
    };
  }
  const bestSentence = maxBy(
    complexSentences.filter((sentence) => sentence.words.length <= MAX_MODEL_SENTENCE_WORDS),
    (sentence) => findPhrases([sentence], COMPLEX_STRUCTURES).length,
  );
  if (!bestSentence || corrections.length > words.length * MAX_ERROR_RATE_FOR_STRENGTH) return {};
  const [subordinator = ''] = findPhrases([bestSentence], SUBORDINATOR_PATTERN);
  return {
    strength: `You can build complex sentences: ${quoteExcerpt(bestSentence.text, subordinator)}.`,
  };
}
