import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';

import { DIFFICULTIES, type Difficulty, type Puzzle } from './puzzle';
import type { PuzzleResult } from './puzzleResult';

function isSolved(puzzle: Puzzle, results: PuzzleResult[]): boolean {
  return results.some((result) => result.puzzleId === puzzle.id && result.isSolved);
}

/** Returns 0 when none of `puzzles` has a result. */
function getLastPlayedAt(puzzles: Puzzle[], results: PuzzleResult[]): number {
  const puzzleIds = new Set(puzzles.map((puzzle) => puzzle.id));
  const matchingResults = results.filter((result) => puzzleIds.has(result.puzzleId));
  return maxBy(matchingResults, (result) => result.createdAt)?.createdAt ?? 0;
}

export function describeSolvedCount(puzzles: Puzzle[], results: PuzzleResult[]): string {
  const solvedCount = puzzles.filter((puzzle) => isSolved(puzzle, results)).length;
  return `${solvedCount} of ${puzzles.length} solved`;
}

/**
 * Prefers an unsolved puzzle, then the one played longest ago. The latest puzzle comes last,
 * because its answer has just been shown.
 */
export function selectNextPuzzle(puzzles: Puzzle[], results: PuzzleResult[]): Puzzle {
  const latestPuzzleId = maxBy(results, (result) => result.createdAt)?.puzzleId;
  const [nextPuzzle] = sortBy(
    puzzles,
    (puzzle) => puzzle.id === latestPuzzleId,
    (puzzle) => isSolved(puzzle, results),
    (puzzle) => getLastPlayedAt([puzzle], results),
  );
  if (nextPuzzle === undefined) {
    throw new Error('puzzles must not be empty');
  }
  return nextPuzzle;
}

/** Prefers a difficulty with unsolved puzzles, then the one played most recently. */
export function suggestDifficulty(
  puzzles: Record<Difficulty, Puzzle[]>,
  results: PuzzleResult[],
): Difficulty {
  const incompleteDifficulties = DIFFICULTIES.filter((difficulty) =>
    puzzles[difficulty].some((puzzle) => !isSolved(puzzle, results)),
  );
  return (
    maxBy(incompleteDifficulties, (difficulty) => getLastPlayedAt(puzzles[difficulty], results)) ??
    'hard'
  );
}
