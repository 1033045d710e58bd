import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import orderBy from 'lodash/orderBy';
import { createEmptyCard, fsrs, Rating, State, type CardInput } from 'ts-fsrs';

import { DUE_IMMEDIATELY, type MistakeCard } from './mistakeCard';

/** Without short-term steps, every interval is a whole number of days. */
const scheduler = fsrs({ enable_short_term: false, maximum_interval: 365 });

type Schedule = Pick<MistakeCard, 'dueAt' | 'memoryState' | 'updatedAt'>;

export function scheduleNextReview(card: MistakeCard, isCorrect: boolean, now: number): Schedule {
  // The phone's clock can be behind `updatedAt`, and ts-fsrs throws on a negative interval.
  const reviewedAt = Math.max(now, card.updatedAt);
  const rating = isCorrect ? Rating.Good : Rating.Again;
  const next = scheduler.next(convertToFsrsCard(card), reviewedAt, rating).card;
  return {
    dueAt: startOfDay(addDays(now, next.scheduled_days)).getTime(),
    memoryState: {
      stability: next.stability,
      difficulty: next.difficulty,
      reviewCount: next.reps,
      lapseCount: next.lapses,
      reviewedAt,
    },
    updatedAt: reviewedAt,
  };
}

function convertToFsrsCard({ dueAt, memoryState }: MistakeCard): CardInput {
  const emptyCard = createEmptyCard(new Date(dueAt));
  if (!memoryState) return emptyCard;
  return {
    ...emptyCard,
    state: State.Review,
    stability: memoryState.stability,
    difficulty: memoryState.difficulty,
    reps: memoryState.reviewCount,
    lapses: memoryState.lapseCount,
    last_review: memoryState.reviewedAt,
  };
}

/** Scheduled reviews come first, then the most repeated mistakes, then the most recent. */
export function listDueCards(cards: MistakeCard[], now: number): MistakeCard[] {
  return orderBy(
    cards.filter((card) => !card.isRemoved && card.dueAt <= now),
    [(card) => card.dueAt !== DUE_IMMEDIATELY, (card) => card.essayIds.length, 'updatedAt'],
    ['desc', 'desc', 'desc'],
  );
}
