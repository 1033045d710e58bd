import { isAnalysed } from '../domain/essay';
import { createExercise, type Exercise } from '../domain/mistakes/exercise';
import type { MistakeCard } from '../domain/mistakes/mistakeCard';
import { listDueCards } from '../domain/mistakes/schedule';
import { readEssay } from '../storage/essayRecords';
import { getUserScope } from '../storage/keys';
import { discardMistakeCard, loadMistakeCards } from './mistakes';

const MAX_ROUND_LENGTH = 10;

/** The exercises for one round. A card with no readable essay would stay due, so it is discarded. */
export async function loadDueExercises(userId: string): Promise<Exercise[]> {
  const exercises: Exercise[] = [];
  for (const card of listDueCards(await loadMistakeCards(userId), Date.now())) {
    const exercise = await loadExercise(userId, card);
    if (exercise) exercises.push(exercise);
    else await discardMistakeCard(userId, card);
    if (exercises.length === MAX_ROUND_LENGTH) break;
  }
  return exercises;
}

/** Uses the newest essay that contains the card's mistake. */
async function loadExercise(userId: string, card: MistakeCard): Promise<Exercise | undefined> {
  for (const essayId of card.essayIds.toReversed()) {
    const essay = await readEssay(getUserScope(userId), essayId);
    const exercise = essay && isAnalysed(essay) && createExercise(card, essay);
    if (exercise) return exercise;
  }
  return undefined;
}
