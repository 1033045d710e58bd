import type { Correction } from '../correction';
import { createExcerpt, type Excerpt } from '../createExcerpt';
import { getDisplayTitle, type AnalysedEssay } from '../essay';
import { getCardId, listReviewableCorrections, type MistakeCard } from './mistakeCard';

/** A card together with the text that it takes from one essay. */
export interface Exercise {
  card: MistakeCard;
  correction: Correction;
  essayTitle: string;
  excerpt: Excerpt;
  /** Replaces `excerpt.marked`. */
  answer: string;
}

/** Returns undefined when `essay` does not contain the card's mistake. */
export function createExercise(card: MistakeCard, essay: AnalysedEssay): Exercise | undefined {
  const correction = listReviewableCorrections(essay).find(
    (candidate) => getCardId(candidate) === card.id,
  );
  if (!correction) return undefined;
  const excerpt = createExcerpt(essay.body, correction);
  const question =
    correction.fix.trim() === '' ? extendDeletion(excerpt) : { excerpt, answer: correction.fix };
  return { card, correction, essayTitle: getDisplayTitle(essay), ...question };
}

/** Adds a neighbouring word, so that there is something to type: `the nature` → `nature`. */
function extendDeletion({ before, marked, after }: Excerpt): Pick<Exercise, 'excerpt' | 'answer'> {
  const nextWord = /^\s*[\p{L}\p{M}\p{N}'’-]+/u.exec(after)?.[0];
  const startsWord = /(^|\s)$/.test(before);
  if (nextWord && startsWord) {
    return {
      excerpt: { before, marked: marked + nextWord, after: after.slice(nextWord.length) },
      answer: nextWord.trim(),
    };
  }
  const previousWord = /\S*\s*$/.exec(before)?.[0] ?? '';
  return {
    excerpt: {
      before: before.slice(0, before.length - previousWord.length),
      marked: previousWord + marked,
      after,
    },
    answer: previousWord.trim(),
  };
}
