import { loadEssaySummaries } from './essays';
import { loadPreferences } from './preferences';
import { loadProfile } from './profile';

/** Reads what Home needs. Screens load the rest when they open. */
export async function loadUserData(userId: string): Promise<void> {
  await Promise.all([loadProfile(userId), loadPreferences(userId), loadEssaySummaries(userId)]);
}
