import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { quoteList, quoteText } from '../../phrasing';
import { findLongSentences } from '../features';
import { detectGenre } from '../genre';
import type { ParsedEssay } from '../parseEssay';
import { findPhrases, INFORMAL_PHRASES } from '../phrases';
import type { Observation, Review } from './review';

const MIN_MEAN_SENTENCE_WORDS = 9;
const VARIED_LENGTH_SPREAD = 14;
const REPEATED_OPENING_SHARE = 0.3;
const MIN_REPEATED_OPENINGS = 4;
const CONTRACTION_PATTERN = /(?:n't|'re|'ve|'ll|'m|^it's|^(?:do|does|did|ca|wo|is)nt)$/;

export function reviewStyle(essay: ParsedEssay): Review {
  const { sentences, words } = essay;
  const longestSentence = maxBy(sentences, (sentence) => sentence.words.length);
  return {
    evidence: `Your sentences have ${Math.round(words.length / sentences.length)} words on average. The longest has ${longestSentence?.words.length}: ${quoteText(longestSentence?.text ?? '')}.`,
    observations: [checkSentenceLengths(essay), checkOpenings(essay), checkRegister(essay)],
  };
}

function checkSentenceLengths(essay: ParsedEssay): Observation {
  const longSentences = findLongSentences(essay);
  const [longSentence] = longSentences;
  if (longSentence) {
    return {
      weakness:
        longSentences.length === 1
          ? `One sentence has ${longSentence.words.length} words, which makes it hard to follow.`
          : `${longSentences.length} sentences have more than 40 words, which makes them hard to follow.`,
      suggestion: `Split the sentence that starts ${quoteText(longSentence.text)}. Put a full stop after each complete idea.`,
    };
  }
  if (
    essay.words.length / essay.sentences.length < MIN_MEAN_SENTENCE_WORDS &&
    detectGenre(essay) !== 'message'
  ) {
    return {
      weakness: 'Most of your sentences are very short, so the text reads like a list.',
      suggestion: 'Join some short sentences with “and”, “but”, “so” or “because”.',
    };
  }
  const lengths = essay.sentences.map(({ words }) => words.length);
  return Math.max(...lengths) - Math.min(...lengths) >= VARIED_LENGTH_SPREAD
    ? { strength: 'You mix shorter and longer sentences, which keeps the reader interested.' }
    : {};
}

function checkOpenings({ sentences }: ParsedEssay): Observation {
  const openings = sentences.flatMap(({ words }) => words[0]?.text ?? []);
  const mostUsed = maxBy(
    uniq(openings).map((word) => ({
      word,
      count: openings.filter((opening) => opening === word).length,
    })),
    'count',
  );
  if (
    !mostUsed ||
    mostUsed.count < Math.max(MIN_REPEATED_OPENINGS, sentences.length * REPEATED_OPENING_SHARE)
  )
    return {};
  return {
    weakness: `${mostUsed.count} of your ${sentences.length} sentences start with ${quoteText(mostUsed.word)}.`,
    suggestion:
      'Vary how your sentences start. Put a time, a place or a reason first: “Last year, …” or “Because of this, …”.',
  };
}

function checkRegister(essay: ParsedEssay): Observation {
  const allowsInformality =
    ['personal', 'message'].includes(detectGenre(essay)) ||
    ['general', 'toefl_discussion'].includes(essay.mode);
  if (allowsInformality) return {};
  const contractions = essay.words.filter(({ normalized }) => CONTRACTION_PATTERN.test(normalized));
  const informalForms = uniq([
    ...findPhrases(essay.sentences, INFORMAL_PHRASES),
    ...contractions.map(({ text }) => text),
  ]);
  if (informalForms.length === 0) {
    return { strength: 'You avoid short forms like “don’t”, which suits formal writing.' };
  }
  return {
    weakness: `Some of your language is too informal for this task: ${quoteList(informalForms)}.`,
    suggestion:
      'Keep a formal tone. Write full forms such as “do not”, and avoid words that belong in conversation.',
  };
}
