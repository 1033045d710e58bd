import { useMemo } from 'react';

import { TASKS } from '../content/tasks';
import { listTaskProgress, type TaskProgress } from '../domain/practice/taskProgress';
import { useProfileStore } from '../state/profile';
import { useTaskAttemptStore } from '../state/taskAttempts';

/** One entry for each task, in course order. */
export function useTaskProgress(): TaskProgress[] {
  const attempts = useTaskAttemptStore((state) => state.attempts);
  const level = useProfileStore((state) => state.profile?.level ?? 'beginner');
  return useMemo(() => listTaskProgress(TASKS, attempts, level), [attempts, level]);
}
