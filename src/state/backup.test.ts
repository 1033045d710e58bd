import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakeBillingClient } from '../../test/fakes/fakeBillingClient';
import { stubCallable } from '../../test/fakes/fakeFirebase';
import { buildAnalysedEssay, buildEssay, USER_ID } from '../../test/fixtures/records';
import { openAccount } from '../../test/support/app/account';
import {
  failWrites,
  flushPromises,
  readAllStorage,
  restoreWrites,
} from '../../test/support/app/storageFaults';
import { provideServices } from '../services/services';
import { exportBackup, importBackup } from './backup';
import { updateChatThread } from './chatThreads';
import { recordPuzzleResult } from './puzzleResults';
import { applyResult } from './results';
import { synchroniseWithServer } from './synchronise';

const ESSAY = buildAnalysedEssay({ taskId: 'task-1' });
const MESSAGE = { id: 'message-1', threadId: ESSAY.id, role: 'user', text: 'Why?', createdAt: 1 };

const fileTransfer = { shareJsonFile: jest.fn(), pickFile: jest.fn() };
let backupText;
let originalStorage;

function importText(text, sizeBytes = text.length) {
  fileTransfer.pickFile.mockResolvedValue({ sizeBytes, readText: async () => text });
  return importBackup(USER_ID);
}

function changeBackup(changes) {
  return JSON.stringify({ ...JSON.parse(backupText), ...changes });
}

async function reinstallApp() {
  await AsyncStorage.clear();
  await openAccount();
}

beforeEach(async () => {
  provideServices({ fileTransfer, billingClient: createFakeBillingClient() });
  await openAccount({
    essays: [ESSAY, buildEssay({ id: 'draft' })],
    preferences: { personalWords: ['pho'] },
  });
  await applyResult(USER_ID, ESSAY);
  await updateChatThread(USER_ID, ESSAY.id, () => [MESSAGE]);
  await recordPuzzleResult({
    id: 'play-1',
    puzzleId: 'easy-1',
    isSolved: true,
    moveCount: 3,
    createdAt: 1,
  });
  await exportBackup(USER_ID);
  [, backupText] = fileTransfer.shareJsonFile.mock.lastCall;
  originalStorage = await readAllStorage();
});

it.each([
  ['the file as exported', (text) => text],
  ['a byte-order mark', (text) => `\ufeff${text}`],
  [
    'indentation and CRLF',
    (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'),
  ],
])('restores every record on a clean install, given %s', async (_description, saveText) => {
  await reinstallApp();

  await importText(saveText(backupText));

  expect(await readAllStorage()).toEqual(originalStorage);
});

it('adds no duplicates when the records are already here', async () => {
  await importText(backupText);

  expect(await readAllStorage()).toEqual(originalStorage);
});

it('completes an interrupted import when it is repeated', async () => {
  await reinstallApp();
  failWrites((writeIndex) => writeIndex > 4);
  await Promise.allSettled([importText(backupText)]);
  restoreWrites();

  await importText(backupText);

  expect(await readAllStorage()).toEqual(originalStorage);
});

it('makes as many storage calls for 100 essays with chats as for 10', async () => {
  async function countStorageCalls(essayCount) {
    const ids = Array.from({ length: essayCount }, (_item, index) => `essay-${index}`);
    const essays = ids.map((id) => buildEssay({ id }));
    const chatMessages = ids.map((threadId) => ({ ...MESSAGE, threadId }));
    await reinstallApp();
    const mocks = ['getAllKeys', 'multiGet', 'multiSet', 'multiRemove'].map((name) =>
      AsyncStorage[name].mockClear(),
    );
    await importText(changeBackup({ essays, chatMessages }));
    return mocks.map(({ mock }) => mock.calls.length);
  }

  expect(await countStorageCalls(100)).toEqual(await countStorageCalls(10));
});

it('sends no paid request for work that was pending in the file', async () => {
  const paidCalls = [
    stubCallable('analyseEssay', () => ({})),
    stubCallable('chatTutor', () => ({})),
  ];
  await reinstallApp();

  await importText(
    changeBackup({
      essays: [buildEssay({ status: 'analysing', pendingRequestId: 'request-1' })],
      chatMessages: [{ ...MESSAGE, isPending: true }],
    }),
  );
  synchroniseWithServer();
  await flushPromises();

  expect(paidCalls.flatMap((stub) => stub.mock.calls)).toEqual([]);
});

describe.each([
  ['a truncated file', 'damaged', () => importText(backupText.slice(0, -20))],
  [
    'one invalid essay among valid ones',
    'damaged',
    () => importText(changeBackup({ essays: [buildEssay({ id: 'valid' }), {}] })),
  ],
  [
    'corrections that do not match their essay',
    'damaged',
    () => importText(changeBackup({ essays: [{ ...ESSAY, body: 'Edited' }] })),
  ],
  ['another app’s JSON', 'foreign', () => importText('{"version":1,"notes":[]}')],
  ['a PDF', 'foreign', () => importText('%PDF-1.7')],
  ['an empty file', 'foreign', () => importText('')],
  ['a later version', 'newer-version', () => importText(changeBackup({ version: 2 }))],
  ['a file over 100 MB', 'too-large', () => importText(backupText, 100_000_001)],
])('%s', (_description, problem, importFile) => {
  it(`is rejected as ${problem}`, async () => {
    await expect(importFile()).rejects.toMatchObject({ problem });
  });

  it('changes nothing', async () => {
    await Promise.allSettled([importFile()]);

    expect(await readAllStorage()).toEqual(originalStorage);
  });
});
