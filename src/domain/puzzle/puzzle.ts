export const DIFFICULTIES = ['easy', 'medium', 'hard'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

export const DIFFICULTY_LABELS: Record<Difficulty, string> = {
  easy: 'Easy',
  medium: 'Medium',
  hard: 'Hard',
};

export interface PuzzleSentence {
  text: string;
  /** Explains to the learner why the sentence has its position. */
  clue: string;
}

export interface Puzzle {
  /** Stored in results, so it must never change. */
  id: string;
  title: string;
  /** In the correct order. */
  sentences: PuzzleSentence[];
}
