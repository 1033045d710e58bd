import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { PUZZLES } from '../../content/puzzles';
import type { Difficulty, Puzzle, PuzzleSentence } from '../../domain/puzzle/puzzle';
import type { PuzzleResult } from '../../domain/puzzle/puzzleResult';
import { selectNextPuzzle, suggestDifficulty } from '../../domain/puzzle/puzzleSelection';
import { isCorrectOrder, moveSentence, shuffleSentences } from '../../domain/puzzle/sentenceOrder';
import { playLightHaptic, playSuccessHaptic } from '../../services/haptics';
import { recordPuzzleResult, usePuzzleResults } from '../../state/puzzleResults';
import { runInBackground } from '../../state/runInBackground';

export interface Play {
  /** Also the id of the play's one result. */
  id: string;
  difficulty: Difficulty;
  puzzle: Puzzle;
  order: PuzzleSentence[];
  moveCount: number;
  status: 'ordering' | 'solved' | 'failed';
  isRetry: boolean;
}

interface PlayControls {
  play: Play;
  startPlay: (difficulty: Difficulty) => void;
  applyMove: (fromIndex: number, toIndex: number) => void;
  checkOrder: () => void;
  retryPlay: () => void;
}

export function usePuzzlePlay(): PlayControls {
  const results = usePuzzleResults();
  const [play, setPlay] = useState(() => createPlay(suggestDifficulty(PUZZLES, results), results));

  function applyMove(fromIndex: number, toIndex: number): void {
    if (fromIndex === toIndex) return;
    setPlay((current) => ({
      ...current,
      order: moveSentence(current.order, fromIndex, toIndex),
      moveCount: current.moveCount + 1,
    }));
  }

  function checkOrder(): void {
    const { id, puzzle, order, moveCount } = play;
    const isSolved = isCorrectOrder(puzzle, order);
    setPlay({ ...play, status: isSolved ? 'solved' : 'failed' });
    runInBackground(
      recordPuzzleResult({ id, puzzleId: puzzle.id, isSolved, moveCount, createdAt: Date.now() }),
    );
    if (isSolved) playSuccessHaptic();
    else playLightHaptic();
  }

  return {
    play,
    startPlay: (difficulty) => setPlay(createPlay(difficulty, results)),
    applyMove,
    checkOrder,
    retryPlay: () => setPlay({ ...play, status: 'ordering', isRetry: true }),
  };
}

function createPlay(difficulty: Difficulty, results: PuzzleResult[]): Play {
  const puzzle = selectNextPuzzle(PUZZLES[difficulty], results);
  return {
    id: randomUUID(),
    difficulty,
    puzzle,
    order: shuffleSentences(puzzle),
    moveCount: 0,
    status: 'ordering',
    isRetry: false,
  };
}
