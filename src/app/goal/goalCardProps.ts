import type { Goal } from '../../domain/preferences';

/** The props of a card that edits one part of an unsaved goal. */
export interface GoalCardProps {
  goal: Goal;
  onChange: (goal: Goal) => void;
}
