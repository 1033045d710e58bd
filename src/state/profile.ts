import { Mutex } from 'async-mutex';
import isEqual from 'lodash/isEqual';

import type { CallableRequest, CallableResponse } from '../domain/callables';
import type { ExamMode } from '../domain/examModes';
import type { Profile } from '../domain/profile';
import { callAsUser } from '../firebase/callables';
import { CallError } from '../firebase/callError';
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

const defaultModeMutex = new Mutex();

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

/** Fetches the profile, which the first call creates. */
export async function refreshProfile(userId: string): Promise<void> {
  const profileAtRequest = getCachedProfile();
  const profile = await callAsUser(userId, 'ensureProfile', {});
  if (hasProfileChanged(profileAtRequest)) await refreshProfile(userId);
  else cacheProfile(userId, profile);
}

/** For a callable that changes the balance, which it reports in its response or its refusal. */
export async function callAndCacheBalance<
  Name extends 'analyseEssay' | 'chatTutor' | 'verifyPurchase',
>(userId: string, name: Name, request: CallableRequest<Name>): Promise<CallableResponse<Name>> {
  // The server answers `account-deleted` to a new user whose profile it has not yet created.
  if (!getCachedProfile()) await refreshProfile(userId);
  const profileAtRequest = getCachedProfile();

  function cacheBalance(balanceTenths: number | undefined): void {
    if (balanceTenths === undefined) return;
    const mayBeStale = hasProfileChanged(profileAtRequest);
    updateCachedProfile(userId, { balanceTenths });
    if (mayBeStale) runInBackground(refreshProfile(userId));
  }

  try {
    const response = await callAsUser(userId, name, request);
    cacheBalance(response.balanceTenths);
    return response;
  } catch (error) {
    if (error instanceof CallError) cacheBalance(error.details.balanceTenths);
    throw error;
  }
}

export function updateCachedProfile(userId: string, changes: Partial<Profile>): void {
  const profile = getCachedProfile();
  if (profile && isCurrentUser(userId)) cacheProfile(userId, { ...profile, ...changes });
}

export async function setDefaultMode(userId: string, defaultMode: ExamMode): Promise<void> {
  useProfileStore.setStateFor(userId, { pendingDefaultMode: defaultMode });
  await storedPendingDefaultMode.write(getUserScope(userId), defaultMode);
  await sendPendingDefaultMode(userId);
}

export function sendPendingDefaultMode(userId: string): Promise<void> {
  return defaultModeMutex.runExclusive(async () => {
    const defaultMode = await storedPendingDefaultMode.read(getUserScope(userId));
    if (!defaultMode) return;
    await writeDefaultMode(userId, defaultMode);
    updateCachedProfile(userId, { defaultMode });
    const hasNewerChoice = useProfileStore.getState().pendingDefaultMode !== defaultMode;
    if (hasNewerChoice) return;
    useProfileStore.setStateFor(userId, { pendingDefaultMode: undefined });
    await storedPendingDefaultMode.remove(getUserScope(userId));
  });
}

function getCachedProfile(): Profile | undefined {
  return useProfileStore.getState().profile;
}

/** Replies arrive in any order, so one that finds the cache changed may be older than the cache. */
function hasProfileChanged(profileAtRequest: Profile | undefined): boolean {
  return !isEqual(getCachedProfile(), profileAtRequest);
}

function cacheProfile(userId: string, profile: Profile): void {
  useProfileStore.setStateFor(userId, { profile });
  runInBackground(storedProfile.write(getUserScope(userId), profile));
}
