import AsyncStorage from '@react-native-async-storage/async-storage';
import range from 'lodash/range';

import { buildMarkedEssay } from '../../test/fixtures/markedEssay';
import { USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { listReadKeys } from '../../test/support/app/listReadKeys';
import { seedResults } from '../../test/support/app/seedResults';
import { failWrites, readAllStorage, restoreWrites } from '../../test/support/app/storageFaults';
import { deleteEssay } from './deleteEssay';
import { applyResult } from './results';
import {
  addVocabularyContribution,
  loadVocabularyOverview,
  useVocabularyStore,
} from './vocabulary';

const KEY_PREFIX = `greenpen:user:${USER_ID}:`;
const FIRST_ESSAY = buildMarkedEssay('A garden and a [rivver>river].', {
  id: 'first',
  createdAt: 1,
});
const SECOND_ESSAY = buildMarkedEssay('A garden and a bridge.', { id: 'second', createdAt: 2 });

function buildVersion(version: number, text: string) {
  return buildMarkedEssay(text, {
    id: `version-${version}`,
    chainId: 'chain',
    version,
    createdAt: version,
  });
}

async function loadOverviewAfterRestart(userId = USER_ID) {
  await restartSession(userId);
  await loadVocabularyOverview(userId);
  return useVocabularyStore.getState().overview;
}

async function loadCountsAfterRestart(userId = USER_ID) {
  const { topEntries } = await loadOverviewAfterRestart(userId);
  return Object.fromEntries(topEntries.map(({ word, count }) => [word, count]));
}

async function removeCaches() {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => /vocabulary(Totals|Overview)/.test(key)));
}

beforeEach(() => openAccount());

it('changes nothing when one result is applied twice', async () => {
  await seedResults([FIRST_ESSAY, SECOND_ESSAY]);
  const expectedStorage = await readAllStorage();

  await applyResult(USER_ID, FIRST_ESSAY);

  expect(await readAllStorage()).toEqual(expectedStorage);
});

it('counts two results that arrive together', async () => {
  await Promise.all([FIRST_ESSAY, SECOND_ESSAY].map((essay) => applyResult(USER_ID, essay)));

  expect(await loadCountsAfterRestart()).toEqual({ garden: 2, bridge: 1 });
});

it('keeps the counts of a deleted essay, also through a rebuild', async () => {
  await seedResults([FIRST_ESSAY, SECOND_ESSAY]);

  await deleteEssay(USER_ID, 'second');
  await removeCaches();

  expect(await loadCountsAfterRestart()).toEqual({ garden: 2, bridge: 1 });
});

it('does not inflate the counts over six revisions', async () => {
  const texts = ['A garden by a [rivver>river] bridge.', 'A bridge.'];
  await seedResults(range(7).map((index) => buildVersion(index + 1, texts[index % 2])));

  expect(await loadOverviewAfterRestart()).toMatchObject({
    topEntries: [
      { word: 'bridge', count: 1 },
      { word: 'garden', count: 1 },
    ],
    spellingFixCount: 1,
  });
});

it('does not count a revision again after the earlier version is deleted', async () => {
  await seedResults([buildVersion(1, 'A garden.')]);
  await deleteEssay(USER_ID, 'version-1');

  await seedResults([buildVersion(2, 'A garden and a bridge.')]);

  expect(await loadCountsAfterRestart()).toEqual({ garden: 1, bridge: 1 });
});

it('puts an older result in its place in the growth of the bank', async () => {
  await seedResults([SECOND_ESSAY, FIRST_ESSAY]);

  expect((await loadOverviewAfterRestart()).growth).toEqual([
    { timestamp: 1, bankSize: 0 },
    { timestamp: 2, bankSize: 1 },
  ]);
});

it('shows another account none of the words', async () => {
  await seedResults([FIRST_ESSAY]);

  expect(await loadCountsAfterRestart('user-2')).toEqual({});
});

describe('the caches', () => {
  it('let a screen open by reading the overview alone', async () => {
    await seedResults([FIRST_ESSAY, SECOND_ESSAY]);

    const keys = await listReadKeys(loadOverviewAfterRestart);

    expect(keys.filter((key) => key.includes('vocabulary'))).toEqual([
      `${KEY_PREFIX}vocabularyOverview`,
    ]);
  });

  it('let a result be added without reading the contributions of other essays', async () => {
    await seedResults([FIRST_ESSAY]);

    const keys = await listReadKeys(() => addVocabularyContribution(USER_ID, SECOND_ESSAY));

    expect(keys).not.toContain(`${KEY_PREFIX}vocabularyContribution:feedback-first`);
  });

  it('are rebuilt when the totals are damaged', async () => {
    await seedResults([FIRST_ESSAY]);
    await AsyncStorage.setItem(`${KEY_PREFIX}vocabularyTotalsChunk:0`, '"{damaged"');

    await seedResults([SECOND_ESSAY]);

    expect(await loadCountsAfterRestart()).toEqual({ garden: 2, bridge: 1 });
  });

  it('are rebuilt from the other contributions when one is damaged', async () => {
    await seedResults([FIRST_ESSAY, SECOND_ESSAY]);
    await AsyncStorage.setItem(`${KEY_PREFIX}vocabularyContribution:feedback-first`, '{damaged');
    await removeCaches();

    expect(await loadCountsAfterRestart()).toEqual({ garden: 1, bridge: 1 });
  });
});

describe.each([
  ['a crash at', (failedIndex) => (index) => index >= failedIndex],
  ['a failure of', (failedIndex) => (index) => index === failedIndex],
])('after %s', (_title, createFault) => {
  it.each([1, 2, 3, 4])(
    'cache write %i, the result is counted exactly once',
    async (failedIndex) => {
      await seedResults([FIRST_ESSAY]);
      failWrites(createFault(failedIndex));
      await addVocabularyContribution(USER_ID, SECOND_ESSAY);
      restoreWrites();

      expect(await loadCountsAfterRestart()).toEqual({ garden: 2, bridge: 1 });
      await addVocabularyContribution(USER_ID, SECOND_ESSAY);
      expect(await loadCountsAfterRestart()).toEqual({ garden: 2, bridge: 1 });
    },
  );
});

it('rejects when the contribution cannot be stored, so the result stays pending', async () => {
  failWrites(() => true);

  await expect(addVocabularyContribution(USER_ID, FIRST_ESSAY)).rejects.toThrow(
    'vocabularyContribution:feedback-first',
  );
});
