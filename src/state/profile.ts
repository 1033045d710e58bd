import { Mutex } from 'async-mutex';

import type { ExamMode } from '../domain/examModes';
import type { Profile } from '../domain/profile';
import { callAsUser } from '../firebase/callables';
import { writeDefaultMode } from '../firebase/profile';
import { storedPendingDefaultMode, storedProfile } from '../storage/accountRecords';
import { getUserScope } from '../storage/keys';
import { createUserStore } from './createUserStore';
import { runInBackground } from './runInBackground';
import { isCurrentUser } from './session';

interface ProfileState {
  /** A cache of the server's profile. Undefined until its first reply on this phone. */
  profile?: Profile;
  pendingDefaultMode?: ExamMode;
}

export const useProfileStore = createUserStore<ProfileState>({});

const synchronisationMutex = new Mutex();

export function selectDefaultMode({ profile, pendingDefaultMode }: ProfileState): ExamMode {
  return pendingDefaultMode ?? profile?.defaultMode ?? 'general';
}

export async function loadProfile(userId: string): Promise<void> {
  const scope = getUserScope(userId);
  const [profile, pendingDefaultMode] = await Promise.all([
    storedProfile.read(scope),
    storedPendingDefaultMode.read(scope),
  ]);
  useProfileStore.setStateFor(userId, { profile, pendingDefaultMode });
}

/** Fetches the profile, which the first call creates, and sends a default mode that is waiting. */
export function refreshProfile(userId: string): Promise<void> {
  return synchronisationMutex.runExclusive(async () => {
    cacheProfile(userId, await callAsUser(userId, 'ensureProfile', {}));
    await sendPendingDefaultMode(userId);
  });
}

/** Applies the fields, such as `balanceTenths`, that a callable returned. */
export function updateCachedProfile(userId: string, changes: Partial<Profile>): void {
  if (!isCurrentUser(userId)) return;
  const { profile } = useProfileStore.getState();
  if (profile) cacheProfile(userId, { ...profile, ...changes });
}

export async function setDefaultMode(userId: string, defaultMode: ExamMode): Promise<void> {
  useProfileStore.setStateFor(userId, { pendingDefaultMode: defaultMode });
  await storedPendingDefaultMode.write(getUserScope(userId), defaultMode);
  await refreshProfile(userId);
}

function cacheProfile(userId: string, profile: Profile): void {
  useProfileStore.setStateFor(userId, { profile });
  runInBackground(storedProfile.write(getUserScope(userId), profile));
}

async function sendPendingDefaultMode(userId: string): Promise<void> {
  const defaultMode = await storedPendingDefaultMode.read(getUserScope(userId));
  if (!defaultMode) return;
  await writeDefaultMode(userId, defaultMode);
  updateCachedProfile(userId, { defaultMode });
  const hasNewerChoice = useProfileStore.getState().pendingDefaultMode !== defaultMode;
  if (hasNewerChoice) return;
  useProfileStore.setStateFor(userId, { pendingDefaultMode: undefined });
  await storedPendingDefaultMode.remove(getUserScope(userId));
}
