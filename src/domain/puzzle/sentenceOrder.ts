import shuffle from 'lodash/shuffle';

import type { Puzzle, PuzzleSentence } from './puzzle';

/** At most this many sentences start in their correct position, so a shuffle is never solved. */
const MAX_INITIAL_CORRECT_COUNT = 1;

export function shuffleSentences(puzzle: Puzzle): PuzzleSentence[] {
  let order: PuzzleSentence[];
  do {
    order = shuffle(puzzle.sentences);
  } while (countCorrectPositions(puzzle, order) > MAX_INITIAL_CORRECT_COUNT);
  return order;
}

export function moveSentence(
  order: PuzzleSentence[],
  fromIndex: number,
  toIndex: number,
): PuzzleSentence[] {
  const nextOrder = [...order];
  const movedSentences = nextOrder.splice(fromIndex, 1);
  nextOrder.splice(toIndex, 0, ...movedSentences);
  return nextOrder;
}

export function countCorrectPositions(puzzle: Puzzle, order: PuzzleSentence[]): number {
  return order.filter((sentence, index) => sentence === puzzle.sentences[index]).length;
}

export function isCorrectOrder(puzzle: Puzzle, order: PuzzleSentence[]): boolean {
  return countCorrectPositions(puzzle, order) === puzzle.sentences.length;
}
