import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { MAX_DRAFT_LENGTH } from '../domain/limits';
import { idSchema } from '../domain/primitives';
import { chatMessageSchema, type ChatMessage } from '../domain/tutor/chatMessage';
import { defineCollection } from './defineCollection';
import type { Scope } from './keys';

/** One record for each message, so that a long thread never reaches Android's row size limit. */
export const storedChatMessages = defineCollection('chatMessage', chatMessageSchema);

/** The unsent text of each thread, by thread id. */
export const storedChatDrafts = defineCollection('chatDraft', z.string().max(MAX_DRAFT_LENGTH));

/** The ids of the threads that may hold a pending message, so that a launch reads no others. */
export const storedPendingThreadIds = defineCollection('pendingChatThread', idSchema);

export function getChatRecordId({ threadId, id }: ChatMessage): string {
  return `${threadId}:${id}`;
}

/** Oldest first. */
export async function readThreadMessages(scope: Scope, threadId: string): Promise<ChatMessage[]> {
  const recordIds = await storedChatMessages.listIds(scope);
  const threadRecordIds = recordIds.filter((recordId) => recordId.startsWith(`${threadId}:`));
  return sortBy(await storedChatMessages.readMany(scope, threadRecordIds), 'createdAt');
}
