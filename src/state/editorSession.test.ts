import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAnalysedEssay, buildEssay, USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { editBody } from '../domain/editor/editorState';
import { readAllEssays } from '../storage/essayRecords';
import { getUserScope } from '../storage/keys';
import { createEditorSession } from './editorSession';
import { updateEssay } from './essays';
import { openDraft } from './openDraft';

async function startSession(request = {}, body) {
  const session = createEditorSession(USER_ID, await openDraft(USER_ID, request));
  if (body !== undefined) session.updateState((state) => editBody(state, body));
  return session;
}

const readEssays = () => readAllEssays(getUserScope(USER_ID));

it.each([
  {},
  { taskId: 'task-1' },
  { taskId: 'task-1', isTimed: true },
  { parentEssayId: 'essay-1' },
])('keeps no untouched draft for %j', async (request) => {
  await openAccount({ essays: [buildAnalysedEssay()] });
  const session = await startSession(request);

  await session.saveChanges();
  await session.closeDraft();

  expect(await readEssays()).toMatchObject([{ id: 'essay-1' }]);
});

it('stores a timed task before anything is typed', async () => {
  await openAccount();
  const session = await startSession({ taskId: 'task-1', isTimed: true });

  await session.saveChanges();

  expect(await readEssays()).toMatchObject([{ timer: { durationSeconds: 900 } }]);
});

it('removes a draft whose text has all been deleted', async () => {
  await openAccount({ essays: [buildEssay({ title: '', promptText: '' })] });
  const session = await startSession({ essayId: 'essay-1' }, ' ');

  await session.closeDraft();

  expect(await readEssays()).toEqual([]);
});

it('leaves a draft that was only read as it was', async () => {
  await openAccount({ essays: [buildEssay({ updatedAt: 1000 })] });
  const session = await startSession({ essayId: 'essay-1' });

  await session.closeDraft();

  expect(await readEssays()).toMatchObject([{ updatedAt: 1000 }]);
});

it('turns a failed essay into a draft when it is edited', async () => {
  await openAccount({ essays: [buildEssay({ status: 'failed', failureReason: 'model-failed' })] });
  const session = await startSession({ essayId: 'essay-1' }, 'A new start.');

  await session.saveChanges();

  expect(await readEssays()).toMatchObject([{ status: 'draft', wordCount: 3 }]);
});

it.each(['A late edit.', ''])(
  'ignores the body "%s" once the essay is being analysed',
  async (body) => {
    await openAccount({ essays: [buildEssay({ title: '', promptText: '' })] });
    const session = await startSession({ essayId: 'essay-1' }, body);
    await updateEssay(USER_ID, 'essay-1', () => ({ status: 'analysing' }));

    await session.closeDraft();

    expect(await readEssays()).toMatchObject([{ status: 'analysing', wordCount: 250 }]);
  },
);

it('does not submit the stored text when the latest text cannot be saved', async () => {
  await openAccount({ essays: [buildEssay()] });
  const session = await startSession({ essayId: 'essay-1' }, 'A better essay.');
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));

  await expect(session.submitDraft()).rejects.toThrow('write to storage key');

  expect(await readEssays()).toMatchObject([{ status: 'draft' }]);
});

describe('a revision', () => {
  it('takes the next version of the chain, the task and the corrections', async () => {
    const laterVersion = buildAnalysedEssay({ id: 'essay-3', chainId: 'essay-1', version: 3 });
    await openAccount({ essays: [buildAnalysedEssay({ taskId: 'task-10' }), laterVersion] });

    expect(await openDraft(USER_ID, { parentEssayId: 'essay-1' })).toMatchObject({
      chainId: 'essay-1',
      parentEssayId: 'essay-1',
      version: 4,
      taskId: 'task-10',
      status: 'draft',
      revision: { openCorrections: [{ original: 'are' }, { original: 'recieve' }] },
    });
  });

  it('resumes after a restart with its corrections anchored', async () => {
    const parent = buildAnalysedEssay({
      body: 'Secondly, the price of tickets are a big burden for poorer workers.',
    });
    await openAccount({ essays: [parent] });
    const session = await startSession({ parentEssayId: 'essay-1' }, `Yes. ${parent.body}`);
    await session.saveChanges();

    await restartSession();

    expect(await openDraft(USER_ID, { parentEssayId: 'essay-1' })).toMatchObject({
      version: 2,
      revision: { openCorrections: [{ startIndex: 36, endIndex: 39 }] },
    });
  });
});
