import { taskAttemptSchema } from '../domain/practice/taskAttempt';
import { puzzleResultSchema } from '../domain/puzzle/puzzleResult';
import { defineCollection } from './defineCollection';

export const storedTaskAttempts = defineCollection('taskAttempt', taskAttemptSchema);
export const storedPuzzleResults = defineCollection('puzzleResult', puzzleResultSchema);
