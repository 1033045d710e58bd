import { discardAnalysis } from './analysis';
import { deleteChatThread } from './chat';
import { loadEssay, removeEssayRecord } from './essays';
import { deleteMistakeCards } from './mistakes';

/**
 * The essay goes after what belongs to it, so an interrupted deletion can be repeated from History.
 * Its vocabulary counts and its task attempt stay.
 */
export async function deleteEssay(userId: string, essayId: string): Promise<void> {
  const essay = await loadEssay(userId, essayId);
  await deleteChatThread(userId, essayId);
  await deleteMistakeCards(userId, essayId);
  await removeEssayRecord(userId, essayId);
  if (essay?.pendingRequestId) await discardAnalysis(userId, essay.pendingRequestId);
}
