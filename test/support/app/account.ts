import type { Essay } from '../../../src/domain/essay';
import { DEFAULT_PREFERENCES, type Preferences } from '../../../src/domain/preferences';
import type { Profile } from '../../../src/domain/profile';
import { loadUserData } from '../../../src/state/loadUserData';
import { useSessionStore } from '../../../src/state/session';
import { watchStorageProblems } from '../../../src/state/storageProblem';
import { storedPreferences, storedProfile } from '../../../src/storage/accountRecords';
import { storedLastUserId } from '../../../src/storage/deviceRecords';
import { writeEssay } from '../../../src/storage/essayRecords';
import { getUserScope } from '../../../src/storage/keys';
import { setAuthUser, stubCallable } from '../../fakes/fakeFirebase';
import { buildProfile, USER_ID } from '../../fixtures/records';

export interface AccountOptions {
  userId?: string;
  essays?: Essay[];
  profile?: Partial<Profile>;
  /** `hasAiConsent` is true unless given. */
  preferences?: Partial<Preferences>;
}

/** Puts a signed-in account in storage and in the fake Firebase, as an earlier launch would. */
export async function seedAccount({
  userId = USER_ID,
  essays = [],
  ...options
}: AccountOptions = {}) {
  const scope = getUserScope(userId);
  const profile = buildProfile({ id: userId, authUserId: userId, ...options.profile });
  await storedLastUserId.write('device', userId);
  await storedProfile.write(scope, profile);
  await storedPreferences.write(scope, {
    ...DEFAULT_PREFERENCES,
    hasAiConsent: true,
    ...options.preferences,
  });
  for (const essay of essays) await writeEssay(scope, essay);
  stubCallable('ensureProfile', () => profile);
  stubCallable('acknowledgeResult', () => ({}));
  setAuthUser(userId);
}

/** Seeds an account and loads its stores, for state tests that render nothing. */
export async function openAccount(options: AccountOptions = {}) {
  watchStorageProblems();
  await seedAccount(options);
  await restartSession(options.userId);
}

/** Empties the stores and loads them from storage, as a restart does. */
export async function restartSession(userId = USER_ID) {
  useSessionStore.setState({ status: 'loading', userId: undefined });
  useSessionStore.setState({ status: 'ready', userId });
  await loadUserData(userId);
}
