import { getUserScope } from '../../../src/storage/keys';
import { storedTaskAttempts } from '../../../src/storage/practiceRecords';
import { USER_ID } from '../../fixtures/records';
import { buildTaskAttempts } from '../../fixtures/taskAttempts';

export async function seedTaskScores(scores: number[]) {
  for (const attempt of buildTaskAttempts(scores)) {
    await storedTaskAttempts.write(getUserScope(USER_ID), attempt.id, attempt);
  }
}
