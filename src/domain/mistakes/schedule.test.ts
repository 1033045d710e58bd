import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { buildMarkedEssay } from '../../../test/fixtures/markedEssay';
import { createCards, mistakeCardSchema } from './mistakeCard';
import { listDueCards, scheduleNextReview } from './schedule';

const NOW = new Date('2027-01-08T21:00').getTime();
const [NEW_CARD] = createCards(buildMarkedEssay('I [recieve>receive] it.', { createdAt: NOW }));

/** Answers at noon on each due date. */
function reviewOnTime(answers: boolean[]) {
  let card = { ...NEW_CARD, dueAt: NOW, updatedAt: 0 };
  const intervalDays = answers.map((isCorrect) => {
    const now = new Date(card.dueAt).setHours(12);
    card = { ...card, ...scheduleNextReview(card, isCorrect, now) };
    return differenceInCalendarDays(card.dueAt, now);
  });
  return { card, intervalDays };
}

it('brings a missed card back at the start of the next day', () => {
  expect(scheduleNextReview(NEW_CARD, false, NOW).dueAt).toBe(
    new Date('2027-01-09T00:00').getTime(),
  );
});

it('lengthens the interval after each correct answer', () => {
  expect(reviewOnTime([true, true, true]).intervalDays).toEqual([3, 14, 57]);
});

it('shortens the interval after a lapse', () => {
  expect(reviewOnTime([true, true, false]).intervalDays).toEqual([3, 14, 2]);
});

it('keeps a card storable after 50 wrong answers', () => {
  expect(mistakeCardSchema.safeParse(reviewOnTime(Array(50).fill(false)).card).success).toBe(true);
});

it('schedules a card when the clock has moved back since its last review', () => {
  const { card } = reviewOnTime([true, true]);

  expect(scheduleNextReview(card, true, NOW).dueAt).toBeGreaterThan(NOW);
});

it('orders due cards: scheduled reviews, then repeated mistakes, then the rest', () => {
  const cards = [
    { ...NEW_CARD, id: 'new' },
    { ...NEW_CARD, id: 'repeated', essayIds: ['a', 'b'] },
    { ...NEW_CARD, id: 'scheduled', dueAt: NOW - 1 },
    { ...NEW_CARD, id: 'later', dueAt: NOW + 1 },
    { ...NEW_CARD, id: 'removed', isRemoved: true },
  ];

  expect(listDueCards(cards, NOW).map((card) => card.id)).toEqual(['scheduled', 'repeated', 'new']);
});
