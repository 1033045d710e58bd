import { MAX_DRAFT_LENGTH } from '../domain/limits';
import { storedChatDrafts } from '../storage/chatRecords';
import { getUserScope } from '../storage/keys';

export async function loadChatDraft(userId: string, threadId: string): Promise<string> {
  return (await storedChatDrafts.read(getUserScope(userId), threadId)) ?? '';
}

/** A `text` above MAX_DRAFT_LENGTH leaves the stored draft as it is. */
export async function saveChatDraft(userId: string, threadId: string, text: string): Promise<void> {
  const scope = getUserScope(userId);
  if (text === '') await storedChatDrafts.remove(scope, threadId);
  else if (text.length <= MAX_DRAFT_LENGTH) await storedChatDrafts.write(scope, threadId, text);
}
