import unionBy from 'lodash/unionBy';

import type { AnalysedEssay } from '../domain/essay';
import type { TaskAttempt } from '../domain/practice/taskAttempt';
import { getUserScope } from '../storage/keys';
import { storedTaskAttempts } from '../storage/practiceRecords';
import { createUserStore } from './createUserStore';

interface TaskAttemptState {
  attempts: TaskAttempt[];
  /** The latest attempt recorded since launch, until its celebration has played. */
  uncelebratedAttemptId?: string;
}

export const useTaskAttemptStore = createUserStore<TaskAttemptState>({ attempts: [] });

export async function loadTaskAttempts(userId: string): Promise<void> {
  const attempts = await storedTaskAttempts.readAll(getUserScope(userId));
  cacheAttempts(userId, attempts);
}

/** Idempotent by feedback id. Does nothing for an essay with no `taskId`. */
export async function recordTaskAttempt(userId: string, essay: AnalysedEssay): Promise<void> {
  if (essay.taskId === undefined) return;
  const { id, overall, createdAt } = essay.feedback;
  const attempt = { id, taskId: essay.taskId, overall, createdAt };
  await storedTaskAttempts.write(getUserScope(userId), id, attempt);
  cacheAttempts(userId, [attempt]);
  useTaskAttemptStore.setStateFor(userId, { uncelebratedAttemptId: id });
}

export function markAttemptCelebrated(): void {
  useTaskAttemptStore.setState({ uncelebratedAttemptId: undefined });
}

function cacheAttempts(userId: string, attempts: TaskAttempt[]): void {
  useTaskAttemptStore.setStateFor(userId, (state) => ({
    attempts: unionBy(attempts, state.attempts, 'id'),
  }));
}
