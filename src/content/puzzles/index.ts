import type { Difficulty, Puzzle } from '../../domain/puzzle/puzzle';
import { EASY_PUZZLES } from './easy';
import { HARD_ESSAY_PUZZLES } from './hardEssays';
import { HARD_STORY_PUZZLES } from './hardStories';
import { MEDIUM_ESSAY_PUZZLES } from './mediumEssays';
import { MEDIUM_STORY_PUZZLES } from './mediumStories';

/** Each list is in the order of play. */
export const PUZZLES: Record<Difficulty, Puzzle[]> = {
  easy: EASY_PUZZLES,
  medium: [...MEDIUM_STORY_PUZZLES, ...MEDIUM_ESSAY_PUZZLES],
  hard: [...HARD_STORY_PUZZLES, ...HARD_ESSAY_PUZZLES],
};
