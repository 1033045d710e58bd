import type { ParsedEssay } from './parseEssay';
import { CONCLUSION_PHRASES, findPhrases, OPINION_PHRASES } from './phrases';

export type Genre =
  'argument' | 'personal' | 'message' | 'chartReport' | 'lectureSummary' | 'analysis';

const OPINION_QUESTION_PATTERN = /\b(agree|opinion|your view|should|discuss|do you think)\b/i;

export function hasGreeting({ body }: ParsedEssay): boolean {
  return /^\s*(dear|hi|hello|good (morning|afternoon|evening)|to whom)\b/im.test(body);
}

/** What kind of text the task asks for, which decides the advice that applies. */
export function detectGenre(essay: ParsedEssay): Genre {
  switch (essay.mode) {
    case 'college':
      return 'personal';
    case 'toefl_email':
      return 'message';
    case 'toefl_int':
      return 'lectureSummary';
    case 'sat':
      return 'analysis';
    case 'ielts_t1':
      return essay.sourceMaterial?.kind === 'notes' || hasGreeting(essay)
        ? 'message'
        : 'chartReport';
    case 'general':
    case 'duolingo':
    case 'cambridge':
      return detectOpenGenre(essay);
    default:
      return 'argument';
  }
}

function detectOpenGenre(essay: ParsedEssay): Genre {
  if (hasGreeting(essay)) return 'message';
  const isArgument =
    OPINION_QUESTION_PATTERN.test(essay.promptText || essay.body) ||
    findPhrases(essay.sentences, CONCLUSION_PHRASES).length > 0 ||
    (!essay.promptText && findPhrases(essay.sentences, OPINION_PHRASES).length > 0);
  return isArgument ? 'argument' : 'personal';
}
