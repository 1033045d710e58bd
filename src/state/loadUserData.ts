import { loadEssaySummaries } from './essays';
import { loadMistakeForecast } from './mistakes';
import { loadPreferences } from './preferences';
import { loadProfile } from './profile';
import { loadPuzzleResults } from './puzzleResults';
import { loadTaskAttempts } from './taskAttempts';

/** Reads what Home needs. Screens load the rest when they open. */
export async function loadUserData(userId: string): Promise<void> {
  await Promise.all([
    loadProfile(userId),
    loadPreferences(userId),
    loadEssaySummaries(userId),
    loadTaskAttempts(userId),
    loadPuzzleResults(userId),
    loadMistakeForecast(userId),
  ]);
}
