import range from 'lodash/range';

import { buildMarkedEssay } from '../../test/fixtures/markedEssay';
import { USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { listReadKeys } from '../../test/support/app/listReadKeys';
import { seedResults } from '../../test/support/app/seedResults';
import { failWrites, restoreWrites } from '../../test/support/app/storageFaults';
import { summariseDueCards } from '../domain/mistakes/forecast';
import { scheduleNextReview } from '../domain/mistakes/schedule';
import { deleteEssay } from './deleteEssay';
import { removeEssayRecord } from './essays';
import { loadDueExercises } from './mistakeReview';
import {
  addMistakeCards,
  importMistakeCards,
  loadMistakeCards,
  updateMistakeCard,
  useMistakeStore,
} from './mistakes';

const LETTER_ESSAY = buildMarkedEssay('I [recieve>receive] letters.', {
  id: 'letter',
  createdAt: 1,
});
const GIFT_ESSAY = buildMarkedEssay('[Recieve>Receive] a gift from a [freind>friend].', {
  id: 'gift',
  createdAt: 2,
});

async function countDueCardsAfterRestart() {
  await restartSession();
  return summariseDueCards(useMistakeStore.getState().forecast, Date.now()).dueCount;
}

async function listDueSentences() {
  const exercises = await loadDueExercises(USER_ID);
  return exercises.map(({ excerpt }) => `${excerpt.before}[${excerpt.marked}]${excerpt.after}`);
}

async function answerFirstCardCorrectly() {
  const [card] = await loadMistakeCards(USER_ID);
  await updateMistakeCard(USER_ID, card, scheduleNextReview(card, true, Date.now()));
}

beforeEach(() => openAccount());

it.each([
  ['grammar', 1],
  ['spelling', 1],
  ['vocabulary', 1],
  ['style', 0],
])('turns a %s correction into %i cards', async (type, expectedCount) => {
  await seedResults([buildMarkedEssay('It is [big>large].', {}, { type })]);

  expect(await countDueCardsAfterRestart()).toBe(expectedCount);
});

it('makes one card for a repeated mistake', async () => {
  await seedResults([LETTER_ESSAY, GIFT_ESSAY]);

  expect(await listDueSentences()).toEqual([
    '[Recieve] a gift from a freind.',
    'Recieve a gift from a [freind].',
  ]);
});

it('limits a round to 10 cards', async () => {
  await seedResults([
    buildMarkedEssay(
      range(12)
        .map((index) => `[a${index}>b${index}]`)
        .join(' '),
    ),
  ]);

  expect(await loadDueExercises(USER_ID)).toHaveLength(10);
});

it('reads no card at launch', async () => {
  await seedResults([GIFT_ESSAY]);

  const keys = await listReadKeys(restartSession);

  expect(keys.filter((key) => key.includes('mistakeCards'))).toEqual([]);
});

describe('a reviewed card', () => {
  beforeEach(async () => {
    await seedResults([LETTER_ESSAY]);
    await answerFirstCardCorrectly();
  });

  it('keeps its schedule when its result is applied again', async () => {
    await addMistakeCards(USER_ID, LETTER_ESSAY);

    expect(await countDueCardsAfterRestart()).toBe(0);
  });

  it('is due again when a later essay repeats the mistake', async () => {
    await seedResults([
      buildMarkedEssay('We [recieve>receive] pay.', { createdAt: Date.now() + 1000 }),
    ]);

    expect(await listDueSentences()).toEqual(['We [recieve] pay.']);
  });

  it('keeps its schedule when an older copy is imported', async () => {
    const [card] = await loadMistakeCards(USER_ID);

    await importMistakeCards(USER_ID, [{ ...card, dueAt: 5, updatedAt: 3 }]);

    expect(await loadMistakeCards(USER_ID)).toEqual([card]);
  });
});

it('does not bring back a removed card when the correction recurs', async () => {
  await seedResults([LETTER_ESSAY]);
  const [card] = await loadMistakeCards(USER_ID);
  await updateMistakeCard(USER_ID, card, { isRemoved: true });

  await seedResults([GIFT_ESSAY]);

  expect(await listDueSentences()).toEqual(['Recieve a gift from a [freind].']);
});

describe('deleting an essay', () => {
  it('deletes its cards', async () => {
    await seedResults([GIFT_ESSAY]);

    await deleteEssay(USER_ID, 'gift');

    expect(await loadMistakeCards(USER_ID)).toEqual([]);
  });

  it('leaves a shared card with the sentence of the other essay', async () => {
    await seedResults([LETTER_ESSAY, GIFT_ESSAY]);

    await deleteEssay(USER_ID, 'gift');

    expect(await listDueSentences()).toEqual(['I [recieve] letters.']);
  });

  it('is finished by the next round if its cards were left behind', async () => {
    await seedResults([GIFT_ESSAY]);
    await removeEssayRecord(USER_ID, 'gift');

    await loadDueExercises(USER_ID);

    expect(await countDueCardsAfterRestart()).toBe(0);
  });
});

describe.each(range(6))('after a crash at write %i of adding cards', (failedIndex) => {
  beforeEach(async () => {
    await seedResults([LETTER_ESSAY]);
    failWrites((index) => index >= failedIndex);
    await Promise.allSettled([addMistakeCards(USER_ID, GIFT_ESSAY)]);
    restoreWrites();
  });

  it('the due count matches the stored cards', async () => {
    const dueCount = await countDueCardsAfterRestart();

    expect(await loadMistakeCards(USER_ID)).toHaveLength(dueCount);
  });

  it('applying the result again completes it', async () => {
    await addMistakeCards(USER_ID, GIFT_ESSAY);

    expect(await countDueCardsAfterRestart()).toBe(2);
  });
});
