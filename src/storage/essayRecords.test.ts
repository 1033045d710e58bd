import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildEssay } from '../../test/fixtures/records';
import { listReadKeys } from '../../test/support/app/listReadKeys';
import { failWrites, readAllStorage, restoreWrites } from '../../test/support/app/storageFaults';
import { readAllEssays, readEssay, readSummaries, writeEssay } from './essayRecords';
import { eraseScope } from './records';
import { setStorageProblemListener, StorageWriteError } from './storageProblems';

const SCOPE = 'user:a';

async function listTitles(scope = SCOPE) {
  return (await readSummaries(scope)).map((summary) => summary.title);
}

it('loads 200 essays of 15 KB', async () => {
  const body = 'word '.repeat(3000);
  for (let index = 0; index < 200; index += 1)
    await writeEssay(SCOPE, buildEssay({ id: `essay-${index}`, body }));

  const essays = await readAllEssays(SCOPE);

  expect(essays.filter((essay) => essay.body === body)).toHaveLength(200);
});

it('shows one account nothing of an account whose id extends its own', async () => {
  await writeEssay('user:ab', buildEssay());

  expect(await listTitles('user:a')).toEqual([]);
});

it.each([0, 1, 2])(
  'keeps the summary equal to the essay when writes stop at index %i',
  async (stopIndex) => {
    await writeEssay(SCOPE, buildEssay({ title: 'Before' }));
    await readSummaries(SCOPE);
    failWrites((writeIndex) => writeIndex >= stopIndex);

    await Promise.allSettled([writeEssay(SCOPE, buildEssay({ title: 'After' }))]);
    restoreWrites();

    expect(await listTitles()).toEqual([(await readEssay(SCOPE, 'essay-1')).title]);
  },
);

it('reads no essay once the summaries are stored', async () => {
  await writeEssay(SCOPE, buildEssay());
  await readSummaries(SCOPE);

  expect(await listReadKeys(() => readSummaries(SCOPE))).toEqual([
    'greenpen:user:a:essaySummary:essay-1',
  ]);
});

it('refuses to store an essay that could not be read back', async () => {
  await expect(writeEssay(SCOPE, buildEssay({ title: 'x'.repeat(201) }))).rejects.toThrow(
    StorageWriteError,
  );
});

describe('an unreadable record', () => {
  it('leaves the other essays readable', async () => {
    await writeEssay(SCOPE, buildEssay({ title: 'Intact' }));
    await AsyncStorage.setItem('greenpen:user:a:essay:damaged-1', '{"id":');

    expect(await listTitles()).toEqual(['Intact']);
  });

  it('is reported', async () => {
    const listener = jest.fn();
    setStorageProblemListener(listener);
    await AsyncStorage.setItem('greenpen:user:a:essay:damaged-2', '{"id":7}');

    await readSummaries(SCOPE);

    expect(listener).toHaveBeenCalledWith('read-failed');
  });

  it('is copied before its key is written again', async () => {
    await AsyncStorage.setItem('greenpen:user:a:essay:damaged-3', '{"body":"My text');
    await readEssay(SCOPE, 'damaged-3');

    await writeEssay(SCOPE, buildEssay({ id: 'damaged-3' }));

    expect(Object.values(await readAllStorage())).toContain('{"body":"My text');
  });

  it('does not fail the batch that it is read in', async () => {
    await writeEssay(SCOPE, buildEssay({ title: 'Intact' }));
    AsyncStorage.multiGet.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));

    expect(await listTitles()).toEqual(['Intact']);
  });
});

describe('eraseScope', () => {
  it('keeps the records of other accounts', async () => {
    await writeEssay(SCOPE, buildEssay({ title: 'Kept' }));

    await eraseScope('user:deleted-1');

    expect(await listTitles()).toEqual(['Kept']);
  });

  it('leaves no key, even after a late write', async () => {
    await writeEssay('user:deleted-2', buildEssay());

    await eraseScope('user:deleted-2');
    await writeEssay('user:deleted-2', buildEssay());

    expect(await readAllStorage()).toEqual({});
  });
});
