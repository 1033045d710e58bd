import { DEFAULT_PREFERENCES, type Preferences } from '../domain/preferences';
import { storedPreferences } from '../storage/accountRecords';
import { getUserScope } from '../storage/keys';
import { createUserStore } from './createUserStore';
import { isCurrentUser } from './session';

export const usePreferencesStore = createUserStore<Preferences>(DEFAULT_PREFERENCES);

export async function loadPreferences(userId: string): Promise<void> {
  const preferences = await storedPreferences.read(getUserScope(userId));
  if (preferences) usePreferencesStore.setStateFor(userId, preferences);
}

/** The change takes effect at once; the promise settles when it is stored. */
export async function updatePreferences(
  userId: string,
  changes: Partial<Preferences>,
): Promise<void> {
  if (!isCurrentUser(userId)) return;
  usePreferencesStore.setState(changes);
  await storedPreferences.write(getUserScope(userId), usePreferencesStore.getState());
}
