import max from 'lodash/max';
import minBy from 'lodash/minBy';

import { formatCount } from '../formatCount';
import { LEVELS, type Level } from '../profile';
import type { Task } from './task';
import type { TaskAttempt } from './taskAttempt';

export interface TaskProgress {
  task: Task;
  bestScore: number | undefined;
  attemptCount: number;
  isPassed: boolean;
  /** The task to pass first; undefined when `task` is unlocked. */
  blockingTask: Task | undefined;
}

/**
 * Attempts are stored on the phone and `profileLevel` on the server. Tasks below `profileLevel`
 * count as passed, so completed levels stay open on a new phone.
 */
export function listTaskProgress(
  tasks: Task[],
  attempts: TaskAttempt[],
  profileLevel: Level,
): TaskProgress[] {
  const results = tasks.map((task) => {
    const scores = attempts
      .filter(({ taskId }) => taskId === task.id)
      .map(({ overall }) => overall);
    const isLevelComplete = LEVELS.indexOf(task.level) < LEVELS.indexOf(profileLevel);
    const isPassed = isLevelComplete || scores.some((score) => score >= task.unlockScore);
    return { task, bestScore: max(scores), attemptCount: scores.length, isPassed };
  });

  return results.map((result, index) => {
    const previous = results[index - 1];
    const isUnlocked = previous === undefined || previous.isPassed || result.isPassed;
    return { ...result, blockingTask: isUnlocked ? undefined : previous.task };
  });
}

/** Returns the first task that is not passed, or undefined when the course is complete. */
export function findCurrentTask(progressList: TaskProgress[]): Task | undefined {
  return progressList.find((progress) => !progress.isPassed)?.task;
}

export function countPassedTasks(progressList: TaskProgress[]): number {
  return progressList.filter((progress) => progress.isPassed).length;
}

export function findFirstPass(task: Task, attempts: TaskAttempt[]): TaskAttempt | undefined {
  const passes = attempts.filter(
    ({ taskId, overall }) => taskId === task.id && overall >= task.unlockScore,
  );
  return minBy(passes, (attempt) => attempt.createdAt);
}

export function describeUnlockCondition(blockingTask: Task): string {
  return `Score ${blockingTask.unlockScore} on task ${blockingTask.order} to unlock`;
}

export function describePointsToPass(task: Task, overall: number): string {
  return `${formatCount(task.unlockScore - overall, 'more point')} to pass`;
}
