import type { PuzzleResult } from './puzzleResult';

/** Returns a fraction from 0 to 1, or undefined when `results` is empty. */
export function calculateSolveRate(results: PuzzleResult[]): number | undefined {
  if (results.length === 0) {
    return undefined;
  }
  return results.filter((result) => result.isSolved).length / results.length;
}
