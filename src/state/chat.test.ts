import { rejectWith, rejectWithNetworkError, stubCallable } from '../../test/fakes/fakeFirebase';
import { buildAnalysedEssay, USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import {
  failWrites,
  flushPromises,
  readAllStorage,
  restoreWrites,
} from '../../test/support/app/storageFaults';
import { deleteChatThread, resumePendingMessages, sendChatMessage } from './chat';
import { saveChatDraft } from './chatDrafts';
import { loadChatThread, useChatStore } from './chatThreads';
import { useConnectivityStore } from './connectivity';
import { useProfileStore } from './profile';
import { useSessionStore } from './session';

const RESPONSE = { reply: 'Start with a plan.', balanceTenths: 28 };

async function sendMessage(text, threadId = 'general', replacedId = undefined) {
  await sendChatMessage(USER_ID, threadId, text, replacedId);
  await flushPromises();
}

async function listTexts(threadId = 'general') {
  return (await loadChatThread(USER_ID, threadId)).map(({ text }) => text);
}

/** Ends the running requests, as killing the app does, and starts again from storage. */
async function relaunchApp() {
  useSessionStore.setState({ userId: undefined });
  await flushPromises();
  await restartSession();
  await resumePendingMessages(USER_ID);
  await flushPromises();
}

/** Returns a function that delivers the reply. */
function deferReply() {
  let resolveReply;
  stubCallable('chatTutor', () => new Promise((resolve) => (resolveReply = resolve)));
  return () => {
    resolveReply(RESPONSE);
    return flushPromises();
  };
}

function listRequestIds(stub) {
  return [...new Set(stub.mock.calls.map(([request]) => request.requestId))];
}

let chatTutor;

beforeEach(async () => {
  await openAccount({ essays: [buildAnalysedEssay()], preferences: { explanationLanguage: 'ar' } });
  chatTutor = stubCallable('chatTutor', () => RESPONSE);
});

afterEach(restoreWrites);

it('stores the question and its reply', async () => {
  await sendMessage(' How do I start? ');

  expect(await listTexts()).toEqual(['How do I start?', 'Start with a plan.']);
});

it('caches the balance that the server returns', async () => {
  await sendMessage('How do I start?');

  expect(useProfileStore.getState().profile.balanceTenths).toBe(28);
});

it('lets the server delete a stored reply', async () => {
  const acknowledgeResult = stubCallable('acknowledgeResult', () => ({}));

  await sendMessage('How do I start?');

  expect(acknowledgeResult.mock.calls).toEqual([[{ requestId: listRequestIds(chatTutor)[0] }]]);
});

it("sends the essay, the explanation language and that thread's history", async () => {
  await sendMessage('A general question');
  await sendMessage('First', 'essay-1');

  await sendMessage('Second', 'essay-1');

  expect(chatTutor.mock.lastCall[0]).toMatchObject({
    message: 'Second',
    history: [
      { role: 'user', text: 'First' },
      { role: 'tutor', text: 'Start with a plan.' },
    ],
    essay: { title: 'Free public transport', feedback: { overall: 72 } },
    explanationLanguage: 'ar',
  });
});

it('marks a question as failed when the model fails', async () => {
  chatTutor.mockImplementation(() => rejectWith({ reason: 'model-failed' }));

  await sendMessage('How do I start?');

  expect(await loadChatThread(USER_ID, 'general')).toMatchObject([
    { text: 'How do I start?', isPending: false, failureReason: 'model-failed' },
  ]);
});

it('resends a failed question under a new request id', async () => {
  chatTutor.mockImplementationOnce(() => rejectWith({ reason: 'model-failed' }));
  await sendMessage('How do I start?');

  await sendMessage('How do I start?', 'general', listRequestIds(chatTutor)[0]);

  expect(listRequestIds(chatTutor)).toHaveLength(2);
  expect(await listTexts()).toEqual(['How do I start?', 'Start with a plan.']);
});

it('repeats the same request when the connection returns', async () => {
  chatTutor.mockImplementationOnce(rejectWithNetworkError);
  await sendMessage('How do I start?');

  useConnectivityStore.setState({ isOnline: true });
  await flushPromises();

  expect(listRequestIds(chatTutor)).toHaveLength(1);
  expect(await listTexts()).toEqual(['How do I start?', 'Start with a plan.']);
});

it('repeats the same request after a restart', async () => {
  chatTutor.mockImplementationOnce(rejectWithNetworkError);
  await sendMessage('How do I start?');

  await relaunchApp();

  expect(listRequestIds(chatTutor)).toHaveLength(1);
  expect(await listTexts()).toEqual(['How do I start?', 'Start with a plan.']);
});

it.each([0, 1, 2, 3])(
  'stores the reply once when writes fail from write %i',
  async (firstIndex) => {
    const deliverReply = deferReply();
    await sendMessage('How do I start?');
    failWrites((writeIndex) => writeIndex >= firstIndex);
    await deliverReply();
    restoreWrites();
    stubCallable('chatTutor', () => RESPONSE);

    await relaunchApp();

    expect(await loadChatThread(USER_ID, 'general')).toMatchObject([
      { text: 'How do I start?', isPending: false },
      { text: 'Start with a plan.' },
    ]);
  },
);

it('sends nothing when the question cannot be stored', async () => {
  failWrites(() => true);

  await expect(sendMessage('How do I start?')).rejects.toThrow('write to storage key');

  expect(chatTutor).not.toHaveBeenCalled();
});

it('keeps a late reply out of another account', async () => {
  const deliverReply = deferReply();
  await sendMessage('How do I start?');
  await openAccount({ userId: 'user-2' });

  await deliverReply();

  expect(useChatStore.getState().messagesByThreadId.size).toBe(0);
  expect(await loadChatThread('user-2', 'general')).toEqual([]);
});

it('deletes one thread and keeps the others', async () => {
  await sendMessage('About essay 1', 'essay-1');
  await sendMessage('About essay 10', 'essay-10');

  await deleteChatThread(USER_ID, 'essay-1');

  expect(await listTexts('essay-1')).toEqual([]);
  expect(await listTexts('essay-10')).toEqual(['About essay 10', 'Start with a plan.']);
});

it('leaves no record of a thread that is deleted while its reply is on the way', async () => {
  const deliverReply = deferReply();
  await sendMessage('About my essay', 'essay-1');
  await saveChatDraft(USER_ID, 'essay-1', 'And also');

  await deleteChatThread(USER_ID, 'essay-1');
  await deliverReply();

  expect(Object.keys(await readAllStorage()).filter((key) => /chat/i.test(key))).toEqual([]);
});
