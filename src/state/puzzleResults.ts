import unionBy from 'lodash/unionBy';

import type { PuzzleResult } from '../domain/puzzle/puzzleResult';
import { getUserScope, type Scope } from '../storage/keys';
import { storedPuzzleResults } from '../storage/practiceRecords';
import { createUserStore } from './createUserStore';
import { runInBackground } from './runInBackground';
import { useSessionStore } from './session';

/** Holds the guest's results while nobody is signed in. */
const usePuzzleResultStore = createUserStore<{ results: PuzzleResult[] }>({ results: [] });

export function usePuzzleResults(): PuzzleResult[] {
  return usePuzzleResultStore((state) => state.results);
}

export async function loadGuestPuzzleResults(): Promise<void> {
  usePuzzleResultStore.setState({ results: await storedPuzzleResults.readAll('guest') });
}

/** Also moves the guest's results to the account. */
export async function loadPuzzleResults(userId: string): Promise<void> {
  const scope = getUserScope(userId);
  const [guestResults, userResults] = await Promise.all([
    storedPuzzleResults.readAll('guest'),
    storedPuzzleResults.readAll(scope),
  ]);
  usePuzzleResultStore.setStateFor(userId, { results: unionBy(userResults, guestResults, 'id') });
  runInBackground(moveGuestResults(guestResults, scope));
}

/** Writes before it removes, so an interrupted move loses nothing and resumes at the next load. */
async function moveGuestResults(results: PuzzleResult[], scope: Scope): Promise<void> {
  for (const result of results) {
    await storedPuzzleResults.write(scope, result.id, result);
    await storedPuzzleResults.remove('guest', result.id);
  }
}

/** Keeps only the first result for each `id`, so later checks in one play change nothing. */
export async function recordPuzzleResult(result: PuzzleResult): Promise<void> {
  const { userId } = useSessionStore.getState();
  const { results } = usePuzzleResultStore.getState();
  if (results.some(({ id }) => id === result.id)) return;
  usePuzzleResultStore.setState({ results: [...results, result] });
  await storedPuzzleResults.write(userId ? getUserScope(userId) : 'guest', result.id, result);
}
