import { isAnalysed } from '../domain/essay';
import { createExercise, type Exercise } from '../domain/mistakes/exercise';
import type { MistakeCard } from '../domain/mistakes/mistakeCard';
import { listDueCards } from '../domain/mistakes/schedule';
import { readEssay } from '../storage/essayRecords';
import { getUserScope } from '../storage/keys';
import { deleteMistakeCards, loadMistakeCards } from './mistakes';

const MAX_ROUND_LENGTH = 10;

/** The exercises for one round of review. */
export async function loadDueExercises(userId: string): Promise<Exercise[]> {
  const exercises: Exercise[] = [];
  for (const card of listDueCards(await loadMistakeCards(userId), Date.now())) {
    const exercise = await loadExercise(userId, card);
    if (exercise) exercises.push(exercise);
    if (exercises.length === MAX_ROUND_LENGTH) break;
  }
  return exercises;
}

/** Uses the card's newest essay. A missing essay means an interrupted deletion, which this finishes. */
async function loadExercise(userId: string, card: MistakeCard): Promise<Exercise | undefined> {
  for (const essayId of card.essayIds.toReversed()) {
    const essay = await readEssay(getUserScope(userId), essayId);
    if (essay && isAnalysed(essay)) return createExercise(card, essay);
    await deleteMistakeCards(userId, essayId);
  }
  return undefined;
}
