import { discardAnalysis } from './analysis';
import { loadEssay, removeEssayRecord } from './essays';

export async function deleteEssay(userId: string, essayId: string): Promise<void> {
  const essay = await loadEssay(userId, essayId);
  await removeEssayRecord(userId, essayId);
  if (essay?.pendingRequestId) await discardAnalysis(userId, essay.pendingRequestId);
}
