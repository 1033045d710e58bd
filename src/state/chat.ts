import { randomUUID } from 'expo-crypto';

import type { CallableRequest } from '../domain/callables';
import { isAnalysed } from '../domain/essay';
import {
  appendMessage,
  buildChatHistory,
  GENERAL_THREAD_ID,
  getReplyId,
  type ChatMessage,
} from '../domain/tutor/chatMessage';
import { CallError } from '../firebase/callError';
import { storedPendingThreadIds } from '../storage/chatRecords';
import { getUserScope } from '../storage/keys';
import { queueAcknowledgement } from './acknowledgements';
import { sendChargedRequest } from './chargedRequests';
import { saveChatDraft } from './chatDrafts';
import { loadChatThread, updateChatThread } from './chatThreads';
import { loadEssay } from './essays';
import { usePreferencesStore } from './preferences';
import { runInBackground } from './runInBackground';

type TutorRequest = CallableRequest<'chatTutor'>;

const abortControllersByRequestId = new Map<string, AbortController>();

/**
 * Resolves once the message is stored; the reply arrives in the background and survives a restart.
 * A resend passes the failed message's id as `replacedId`.
 */
export async function sendChatMessage(
  userId: string,
  threadId: string,
  text: string,
  replacedId?: string,
): Promise<void> {
  const question: ChatMessage = {
    id: randomUUID(),
    threadId,
    role: 'user',
    text: text.trim(),
    isPending: true,
    createdAt: Date.now(),
  };
  await updateChatThread(userId, threadId, (messages) =>
    appendMessage(messages, question).filter(({ id }) => id !== replacedId),
  );
  runInBackground(resumeChatThread(userId, threadId));
}

export async function resumePendingMessages(userId: string): Promise<void> {
  const threadIds = await storedPendingThreadIds.listIds(getUserScope(userId));
  for (const threadId of threadIds) runInBackground(resumeChatThread(userId, threadId));
}

/** Loads a thread and gets the reply to its pending message. Each step can be repeated. */
export async function resumeChatThread(userId: string, threadId: string): Promise<void> {
  const messages = await loadChatThread(userId, threadId);
  const question = messages.find((message) => message.isPending);
  if (!question || abortControllersByRequestId.has(question.id)) return;

  const abortController = new AbortController();
  const { signal } = abortController;
  abortControllersByRequestId.set(question.id, abortController);
  try {
    if (!messages.some(({ id }) => id === getReplyId(question))) {
      const request = await buildRequest(userId, question, messages);
      const response = await sendChargedRequest(userId, 'chatTutor', request, signal);
      if (!response) return;
      await storeReply(userId, question, response.reply);
    }
    await queueAcknowledgement(userId, question.id);
    await replaceMessage(userId, { ...question, isPending: false });
  } catch (error) {
    if (!(error instanceof CallError)) throw error;
    const failureReason = error.details.reason;
    await replaceMessage(userId, { ...question, isPending: false, failureReason });
  } finally {
    abortControllersByRequestId.delete(question.id);
  }
}

/** Also discards a reply that is still on its way. */
export async function deleteChatThread(userId: string, essayId: string): Promise<void> {
  const question = (await loadChatThread(userId, essayId)).find((message) => message.isPending);
  await updateChatThread(userId, essayId, () => []);
  await saveChatDraft(userId, essayId, '');
  if (!question) return;
  abortControllersByRequestId.get(question.id)?.abort();
  await queueAcknowledgement(userId, question.id);
}

async function buildRequest(
  userId: string,
  question: ChatMessage,
  messages: ChatMessage[],
): Promise<TutorRequest> {
  return {
    requestId: question.id,
    message: question.text,
    history: buildChatHistory(messages),
    essay: await loadEssayContext(userId, question.threadId),
    explanationLanguage: usePreferencesStore.getState().explanationLanguage,
  };
}

async function loadEssayContext(userId: string, threadId: string): Promise<TutorRequest['essay']> {
  const essay = threadId === GENERAL_THREAD_ID ? undefined : await loadEssay(userId, threadId);
  if (!essay || !isAnalysed(essay)) return undefined;
  const { title, mode, body, promptText, sourceMaterial, feedback } = essay;
  return { title, mode, body, promptText, sourceMaterial, feedback };
}

/** Does nothing when the question has been deleted. */
function storeReply(userId: string, question: ChatMessage, text: string): Promise<void> {
  const { threadId } = question;
  const reply: ChatMessage = {
    id: getReplyId(question),
    threadId,
    role: 'tutor',
    text,
    createdAt: Date.now(),
  };
  return updateChatThread(userId, threadId, (messages) =>
    messages.some(({ id }) => id === question.id) ? appendMessage(messages, reply) : messages,
  );
}

function replaceMessage(userId: string, replacement: ChatMessage): Promise<void> {
  return updateChatThread(userId, replacement.threadId, (messages) =>
    messages.map((message) => (message.id === replacement.id ? replacement : message)),
  );
}
