import { UNLOCK_SCORES } from '../../domain/practice/levels';
import type { Task, TaskContent } from '../../domain/practice/task';
import { LEVELS, type Level } from '../../domain/profile';
import { ADVANCED_TASKS } from './advanced';
import { BEGINNER_TASKS } from './beginner';
import { EXPERT_TASKS } from './expert';
import { INTERMEDIATE_TASKS } from './intermediate';

const TASKS_BY_LEVEL: Record<Level, TaskContent[]> = {
  beginner: BEGINNER_TASKS,
  intermediate: INTERMEDIATE_TASKS,
  advanced: ADVANCED_TASKS,
  expert: EXPERT_TASKS,
};

/** In course order. All people, places and figures in the tasks are fictional. */
export const TASKS: Task[] = LEVELS.flatMap((level) =>
  TASKS_BY_LEVEL[level].map((task) => ({ ...task, level, unlockScore: UNLOCK_SCORES[level] })),
).map((task, index) => ({ ...task, order: index + 1 }));

export function findTask(taskId: string | undefined): Task | undefined {
  return TASKS.find((task) => task.id === taskId);
}
