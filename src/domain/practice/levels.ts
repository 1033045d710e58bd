import { LEVELS, type Level } from '../profile';
import type { Task } from './task';

const TASKS_PER_LEVEL = 8;

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
  expert: 'Expert',
};

export const UNLOCK_SCORES: Record<Level, number> = {
  beginner: 50,
  intermediate: 60,
  advanced: 70,
  expert: 80,
};

/** Raises the level by one when `overall` passes the last task of `currentLevel`. */
export function getLevelAfterResult(currentLevel: Level, task: Task, overall: number): Level {
  const isLastTaskOfLevel = task.level === currentLevel && task.order % TASKS_PER_LEVEL === 0;
  if (!isLastTaskOfLevel || overall < task.unlockScore) {
    return currentLevel;
  }
  return LEVELS[LEVELS.indexOf(currentLevel) + 1] ?? currentLevel;
}
