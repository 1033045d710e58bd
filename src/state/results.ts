import type { AnalysedEssay } from '../domain/essay';
import { addMistakeCards } from './mistakes';
import { recordTaskAttempt } from './taskAttempts';
import { addVocabularyContribution } from './vocabulary';

/** Each step is idempotent by feedback id, so applying a result again changes nothing. */
export async function applyResult(userId: string, essay: AnalysedEssay): Promise<void> {
  await recordTaskAttempt(userId, essay);
  await addVocabularyContribution(userId, essay);
  await addMistakeCards(userId, essay);
}
