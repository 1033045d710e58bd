import { z } from 'zod';

import { errorReasonSchema } from '../errorReasons';
import { MAX_CHAT_HISTORY_MESSAGES, MAX_TUTOR_REPLY_LENGTH } from '../limits';
import { idSchema, timestampSchema } from '../primitives';

export const GENERAL_THREAD_ID = 'general';

export const chatMessageSchema = z.object({
  /** The id of a user message is also the `requestId` that pays for its reply. */
  id: idSchema,
  /** The id of the essay that the thread is about, or GENERAL_THREAD_ID. */
  threadId: idSchema,
  role: z.enum(['user', 'tutor']),
  text: z.string().min(1).max(MAX_TUTOR_REPLY_LENGTH),
  /** True from before the call until the reply is stored, or the call has failed. */
  isPending: z.boolean().optional(),
  failureReason: errorReasonSchema.optional(),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export function getReplyId(question: ChatMessage): string {
  return `${question.id}-reply`;
}

/** A thread is ordered by `createdAt`, so that value must rise even if the phone's clock goes back. */
export function appendMessage(messages: ChatMessage[], message: ChatMessage): ChatMessage[] {
  const createdAt = Math.max(message.createdAt, (messages.at(-1)?.createdAt ?? 0) + 1);
  return [...messages, { ...message, createdAt }];
}

/** The context for the model: the latest messages, without the questions that have no reply. */
export function buildChatHistory(messages: ChatMessage[]): Pick<ChatMessage, 'role' | 'text'>[] {
  return messages
    .filter((message) => !message.isPending && !message.failureReason)
    .slice(-MAX_CHAT_HISTORY_MESSAGES)
    .map(({ role, text }) => ({ role, text }));
}
