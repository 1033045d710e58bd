import { formatCount } from '../../../../../src/domain/formatCount';
import { quoteExcerpt, quoteList, quoteText } from '../../phrasing';
import { detectGenre } from '../genre';
import type { ParsedEssay } from '../parseEssay';
import { findPhrases } from '../phrases';
import { measureRelevance, type Relevance } from '../relevance';
import { CONTENT_CHECKS, type ContentCheck } from './contentChecks';
import { REQUIREMENT_PENALTY, type Observation, type Review } from './review';

const MAX_LENGTH_PENALTY = 30;
const MIN_LENGTH_RATIO = 0.8;
const MIN_DEVELOPED_WORDS = 200;

export function reviewContent(essay: ParsedEssay): Review {
  const relevance = measureRelevance(essay);
  return {
    evidence: describeRelevance(essay, relevance),
    observations: [
      checkRelevance(relevance),
      checkLength(essay),
      ...CONTENT_CHECKS[detectGenre(essay)].map((check) => applyCheck(check, essay)),
      checkNotes(essay),
    ],
  };
}

function describeRelevance(essay: ParsedEssay, { usedKeywords, verdict }: Relevance): string {
  const length = formatCount(essay.words.length, 'word');
  if (essay.wordRange && essay.words.length < essay.wordRange.minWords * MIN_LENGTH_RATIO) {
    return `With ${length} instead of ${essay.wordRange.minWords}, you have little room to develop your ideas.`;
  }
  if (verdict === 'accepted' && usedKeywords.length > 1) {
    return `In ${length}, you take up key ideas from the task, such as ${quoteList(usedKeywords)}.`;
  }
  const opening = `You write ${length}, starting from ${quoteText(essay.sentences[0]?.text ?? '')}.`;
  return essay.promptText
    ? `${opening} Make the link to the question easy to see.`
    : `${opening} Add the question next time, so that your answer can be checked against it.`;
}

function checkRelevance({ verdict, missingKeywords }: Relevance): Observation {
  if (verdict === 'accepted') return {};
  return {
    weakness: `Your answer may miss part of the task. It does not use key words such as ${quoteList(missingKeywords)}.`,
    suggestion:
      'Underline the key words in the question, and check that every paragraph is about them.',
    penalty: REQUIREMENT_PENALTY,
  };
}

function applyCheck(
  { pattern, strength, ifMissing }: ContentCheck,
  { sentences }: ParsedEssay,
): Observation {
  const sentence = sentences.find((candidate) => findPhrases([candidate], pattern).length > 0);
  if (!sentence) return ifMissing;
  const [phrase = ''] = findPhrases([sentence], pattern);
  return { strength: `${strength}: ${quoteExcerpt(sentence.text, phrase)}.` };
}

/** The server adds the weakness for a missed word range, so this gives none. */
function checkLength({ words, wordRange }: ParsedEssay): Observation {
  const missingWordCount = (wordRange?.minWords ?? MIN_DEVELOPED_WORDS) - words.length;
  if (missingWordCount <= 0) return {};
  const goal = wordRange
    ? `Write at least ${formatCount(missingWordCount, 'more word')}`
    : 'Develop your ideas further';
  return {
    suggestion: `${goal}. Choose your shortest point and add a detail that helps your reader to understand it.`,
    penalty: wordRange && Math.round((MAX_LENGTH_PENALTY * missingWordCount) / wordRange.minWords),
  };
}

function checkNotes({ sourceMaterial }: ParsedEssay): Observation {
  if (sourceMaterial?.kind !== 'notes') return {};
  return {
    suggestion: `Check that you give two or three sentences to each of the ${sourceMaterial.points.length} points in the task. A missing point costs many marks.`,
  };
}
