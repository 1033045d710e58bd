import { useEffect } from 'react';

import type { ChatMessage } from '../../domain/tutor/chatMessage';
import { useUserId } from '../../hooks/useUserId';
import { resumeChatThread } from '../../state/chat';
import { useChatStore } from '../../state/chatThreads';
import { runInBackground } from '../../state/runInBackground';

/** The thread's messages, oldest first. Undefined while they load. */
export function useChatThread(threadId: string): ChatMessage[] | undefined {
  const userId = useUserId();
  useEffect(() => runInBackground(resumeChatThread(userId, threadId)), [userId, threadId]);
  return useChatStore((state) => state.messagesByThreadId.get(threadId));
}
