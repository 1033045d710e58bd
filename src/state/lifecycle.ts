import { Mutex } from 'async-mutex';
import { AppState } from 'react-native';

import { subscribeToAuthUser, type AuthUser } from '../firebase/auth';
import { storedLastUserId } from '../storage/deviceRecords';
import { isStorageFromNewerRelease, recordFormatVersion } from '../storage/formatVersion';
import { watchConnectivity } from './connectivity';
import { loadDeviceSettings, recordSignIn } from './device';
import { loadUserData } from './loadUserData';
import { loadGuestPuzzleResults } from './puzzleResults';
import { runInBackground } from './runInBackground';
import { useSessionStore } from './session';
import { watchStorageProblems } from './storageProblem';
import { synchroniseWithServer } from './synchronise';

const sessionMutex = new Mutex();

/** Restores the session and keeps it in step with Firebase. Returns a function that stops it. */
export function startLifecycle(): () => void {
  watchStorageProblems();
  changeSession(restoreSession);
  const stopWatchingAuth = subscribeToAuthUser((user) => changeSession(() => followAuthUser(user)));
  const stopWatchingConnectivity = watchConnectivity(synchroniseWithServer);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') synchroniseWithServer();
  });
  return () => {
    stopWatchingAuth();
    stopWatchingConnectivity();
    appStateSubscription.remove();
  };
}

function changeSession(change: () => Promise<void>): void {
  sessionMutex
    .runExclusive(change)
    .catch(() => useSessionStore.setState({ status: 'storage-failed' }));
}

/** Opens the last account at once: on a weak connection Firebase can take a minute to confirm it. */
async function restoreSession(): Promise<void> {
  if (await isStorageFromNewerRelease()) {
    useSessionStore.setState({ status: 'storage-too-new' });
    return;
  }
  runInBackground(recordFormatVersion());
  await loadDeviceSettings();
  await openSession(await storedLastUserId.read('device'));
}

async function followAuthUser(user: AuthUser | undefined): Promise<void> {
  const session = useSessionStore.getState();
  if (session.status !== 'ready') return;
  useSessionStore.setState({ email: user?.email });
  if (user?.userId === session.userId) return;
  runInBackground(rememberUser(user));
  await openSession(user?.userId);
}

async function rememberUser(user: AuthUser | undefined): Promise<void> {
  if (user) await Promise.all([storedLastUserId.write('device', user.userId), recordSignIn()]);
  else await storedLastUserId.remove('device');
}

async function openSession(userId: string | undefined): Promise<void> {
  useSessionStore.setState({ status: 'loading', userId });
  if (userId) await loadUserData(userId);
  else await loadGuestPuzzleResults();
  useSessionStore.setState({ status: 'ready' });
  synchroniseWithServer();
}
