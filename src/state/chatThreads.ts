import { Mutex } from 'async-mutex';
import difference from 'lodash/difference';
import differenceBy from 'lodash/differenceBy';

import type { ChatMessage } from '../domain/tutor/chatMessage';
import {
  getChatRecordId,
  readThreadMessages,
  storedChatMessages,
  storedPendingThreadIds,
} from '../storage/chatRecords';
import { getUserScope } from '../storage/keys';
import { createUserStore } from './createUserStore';

interface ChatState {
  /** The threads opened or changed since launch, each with its oldest message first. */
  messagesByThreadId: ReadonlyMap<string, ChatMessage[]>;
}

export const useChatStore = createUserStore<ChatState>({ messagesByThreadId: new Map() });

/** Keeps a new message, an arriving reply and a deletion from interleaving. */
const chatMutex = new Mutex();

export function loadChatThread(userId: string, threadId: string): Promise<ChatMessage[]> {
  return chatMutex.runExclusive(async () => {
    const messages = await readThreadMessages(getUserScope(userId), threadId);
    cacheThread(userId, threadId, messages);
    return messages;
  });
}

/** Stores the thread that `getMessages` returns. Only the messages that changed are written. */
export function updateChatThread(
  userId: string,
  threadId: string,
  getMessages: (storedMessages: ChatMessage[]) => ChatMessage[],
): Promise<void> {
  const scope = getUserScope(userId);
  return chatMutex.runExclusive(async () => {
    const storedMessages = await readThreadMessages(scope, threadId);
    const messages = getMessages(storedMessages);
    const hasPendingMessage = messages.some((message) => message.isPending);

    // The thread id is written first and removed last, so no interruption hides a pending message.
    if (hasPendingMessage) await storedPendingThreadIds.write(scope, threadId, threadId);
    for (const message of difference(messages, storedMessages)) {
      await storedChatMessages.write(scope, getChatRecordId(message), message);
    }
    for (const message of differenceBy(storedMessages, messages, 'id')) {
      await storedChatMessages.remove(scope, getChatRecordId(message));
    }
    cacheThread(userId, threadId, messages);
    if (!hasPendingMessage) await storedPendingThreadIds.remove(scope, threadId);
  });
}

/** Stores the messages that are not stored yet. None of `messages` may be pending. */
export function importChatMessages(userId: string, messages: ChatMessage[]): Promise<void> {
  const scope = getUserScope(userId);
  return chatMutex.runExclusive(async () => {
    const storedIds = new Set(await storedChatMessages.listIds(scope));
    const newMessages = messages.filter((message) => !storedIds.has(getChatRecordId(message)));
    await storedChatMessages.writeMany(
      scope,
      newMessages.map((message) => [getChatRecordId(message), message]),
    );
  });
}

function cacheThread(userId: string, threadId: string, messages: ChatMessage[]): void {
  useChatStore.setStateFor(userId, ({ messagesByThreadId }) => ({
    messagesByThreadId: new Map(messagesByThreadId).set(threadId, messages),
  }));
}
