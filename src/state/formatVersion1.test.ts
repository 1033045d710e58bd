import AsyncStorage from '@react-native-async-storage/async-storage';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';
import sortBy from 'lodash/sortBy';

import BACKUP from '../../test/fixtures/formatVersion1/backup.generated.json';
import STORAGE from '../../test/fixtures/formatVersion1/storage.generated.json';
import { USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { provideServices } from '../services/services';
import { exportBackup, importBackup } from './backup';
import { useStorageProblemStore } from './storageProblem';
import { loadVocabularyOverview, loadVocabularyTotals } from './vocabulary';

// Release 1.0.0 wrote both fixtures from one account. Every later release must open them, so never
// regenerate them: add a migration instead.

const fileTransfer = {
  shareJsonFile: jest.fn(),
  pickFile: async () => ({ sizeBytes: 1, readText: async () => JSON.stringify(BACKUP) }),
};

function sortRecords(backup) {
  return mapValues(omit(backup, 'version', 'exportedAt'), (value) =>
    Array.isArray(value) ? sortBy(value, 'id') : value,
  );
}

async function readAllRecords() {
  await exportBackup(USER_ID);
  return sortRecords(JSON.parse(fileTransfer.shareJsonFile.mock.lastCall[1]));
}

async function openStoredFixture() {
  await AsyncStorage.multiSet(Object.entries(STORAGE));
  await restartSession();
}

beforeEach(async () => {
  provideServices({ fileTransfer });
  await openAccount();
});

it('opens every record stored in format version 1', async () => {
  await openStoredFixture();

  expect(await readAllRecords()).toMatchObject(sortRecords(BACKUP));
});

it('reports none of its summaries or caches as damaged', async () => {
  await openStoredFixture();

  await loadVocabularyOverview(USER_ID);
  await loadVocabularyTotals(USER_ID);

  expect(useStorageProblemStore.getState().problem).toBeUndefined();
});

it('imports every record of a version 1 backup file', async () => {
  await importBackup(USER_ID);

  expect(await readAllRecords()).toMatchObject(sortRecords(BACKUP));
});
