import type { Preferences } from '../domain/preferences';
import { updatePreferences } from '../state/preferences';
import { runInBackground } from '../state/runInBackground';
import { useUserId } from './useUserId';

export function useUpdatePreferences(): (changes: Partial<Preferences>) => void {
  const userId = useUserId();
  return (changes) => runInBackground(updatePreferences(userId, changes));
}
