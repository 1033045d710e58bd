import type { ExamMode } from '../examModes';
import type { Level } from '../profile';
import type { SourceMaterial } from '../sourceMaterial';

/** The fields that a task's author writes. */
export interface TaskContent {
  /** Stored in essays and attempts, so it must never change. */
  id: string;
  title: string;
  mode: ExamMode;
  prompt: string;
  sourceMaterial?: SourceMaterial;
  tips: string[];
  minWords: number;
  maxWords: number;
  minutes: number;
}

export interface Task extends TaskContent {
  level: Level;
  /** The 1-based position in the whole course. */
  order: number;
  /** The overall score on this task that unlocks the next task. */
  unlockScore: number;
}
