import { formatCount } from '../../../../../src/domain/formatCount';
import { quoteList, quoteText } from '../../phrasing';
import { getExpectedParagraphCount } from '../features';
import { detectGenre, hasGreeting } from '../genre';
import type { ParsedEssay } from '../parseEssay';
import { CONCLUSION_PHRASES, findPhrases, LINKING_PHRASES } from '../phrases';
import { REQUIREMENT_PENALTY, type Observation, type Review } from './review';

const WORDS_PER_LINKING_PHRASE = 90;
const VARIED_LINKING_COUNT = 4;
const MIN_WORDS_FOR_CONCLUSION = 180;
const CLOSING_SENTENCE_COUNT = 6;
const SIGN_OFF_PATTERN =
  /\b(regards|sincerely|faithfully|best|yours|love|thanks|thank you|see you|take care)\b/i;

export function reviewStructure(essay: ParsedEssay): Review {
  const linkingPhrases = findPhrases(essay.sentences, LINKING_PHRASES);
  const layout = `You write ${formatCount(essay.sentences.length, 'sentence')} in ${formatCount(essay.paragraphCount, 'paragraph')}`;
  return {
    evidence:
      linkingPhrases.length > 0
        ? `${layout} and link ideas with ${quoteList(linkingPhrases)}.`
        : `${layout}, without linking words such as “because” or “however”.`,
    observations: [
      checkParagraphs(essay),
      checkMessageLayout(essay),
      checkLinking(essay, linkingPhrases),
      checkConclusion(essay),
    ],
  };
}

function checkParagraphs(essay: ParsedEssay): Observation {
  const { paragraphCount, words } = essay;
  if (paragraphCount >= 3) {
    return paragraphCount <= essay.sentences.length / 2
      ? { strength: `Your ${paragraphCount} paragraphs help the reader to follow your ideas.` }
      : {};
  }
  const expectedCount = getExpectedParagraphCount(essay);
  if (paragraphCount >= expectedCount) return {};
  return {
    weakness: `You put ${formatCount(words.length, 'word')} in only ${formatCount(paragraphCount, 'paragraph')}, so it is hard to see where each idea starts.`,
    suggestion: `Divide your text into at least ${expectedCount} paragraphs, with one main idea in each.`,
  };
}

function checkLinking({ words }: ParsedEssay, linkingPhrases: string[]): Observation {
  if (linkingPhrases.length >= VARIED_LINKING_COUNT) {
    return {
      strength: `You guide the reader with ${linkingPhrases.length} different linking words, including ${quoteList(linkingPhrases.slice(-3))}.`,
    };
  }
  if (linkingPhrases.length >= Math.round(words.length / WORDS_PER_LINKING_PHRASE)) return {};
  return {
    weakness:
      linkingPhrases.length > 0
        ? `You use a small range of linking words, mainly ${quoteList(linkingPhrases)}.`
        : 'You use few linking words, so the reader has to work out how your ideas connect.',
    suggestion:
      'Show how your ideas connect: “however” for a contrast, “as a result” for an effect, and “in addition” for a new point.',
  };
}

function checkMessageLayout(essay: ParsedEssay): Observation {
  if (detectGenre(essay) !== 'message') return {};
  const hasSignOff = essay.sentences.slice(-3).some(({ text }) => SIGN_OFF_PATTERN.test(text));
  if (hasGreeting(essay) && hasSignOff) {
    return { strength: 'Your message opens with a greeting and closes politely.' };
  }
  return {
    weakness: `Your message has no clear ${hasGreeting(essay) ? 'closing line' : 'greeting'}.`,
    suggestion:
      'Open with “Dear” and a name. Close with “Kind regards” or “Best wishes” and your own name.',
    penalty: REQUIREMENT_PENALTY,
  };
}

function checkConclusion(essay: ParsedEssay): Observation {
  if (detectGenre(essay) !== 'argument' || essay.words.length < MIN_WORDS_FOR_CONCLUSION) return {};
  const conclusion = essay.sentences
    .slice(-CLOSING_SENTENCE_COUNT)
    .find((sentence) => findPhrases([sentence], CONCLUSION_PHRASES).length > 0);
  return conclusion
    ? { strength: `You signal your conclusion clearly: ${quoteText(conclusion.text)}.` }
    : {
        suggestion:
          'Make your ending easy to spot. Start it with “In conclusion,” and repeat your main idea in new words.',
      };
}
