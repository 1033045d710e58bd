import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook, waitFor } from '@testing-library/react-native';

import { openAccount, restartSession } from '../../test/support/app/account';
import { storedPuzzleResults } from '../storage/practiceRecords';
import { loadGuestPuzzleResults, recordPuzzleResult, usePuzzleResults } from './puzzleResults';
import { useSessionStore } from './session';

const RESULT = {
  id: 'play-1',
  puzzleId: 'mint-tea',
  isSolved: false,
  moveCount: 2,
  createdAt: 1000,
};

function getResults() {
  return renderHook(usePuzzleResults).result.current;
}

describe('an account', () => {
  beforeEach(async () => {
    await openAccount();
    await recordPuzzleResult(RESULT);
  });

  it('keeps a result after a restart', async () => {
    await restartSession();

    expect(getResults()).toEqual([RESULT]);
  });

  it('keeps only the first result of a play', async () => {
    await recordPuzzleResult({ ...RESULT, isSolved: true });
    await restartSession();

    expect(getResults()).toEqual([RESULT]);
  });

  it('hides its results from a guest', async () => {
    useSessionStore.setState({ userId: undefined });
    await loadGuestPuzzleResults();

    expect(getResults()).toEqual([]);
  });
});

describe("a guest's result", () => {
  beforeEach(async () => {
    await loadGuestPuzzleResults();
    await recordPuzzleResult(RESULT);
  });

  it('is stored', async () => {
    await loadGuestPuzzleResults();

    expect(getResults()).toEqual([RESULT]);
  });

  it('moves to the account at sign-in', async () => {
    await restartSession('user-1');

    await waitFor(async () => expect(await storedPuzzleResults.readAll('guest')).toEqual([]));
    expect(await storedPuzzleResults.readAll('user:user-1')).toEqual([RESULT]);
  });

  it('counts once after an interrupted move', async () => {
    await storedPuzzleResults.write('user:user-1', RESULT.id, RESULT);
    await restartSession('user-1');

    expect(getResults()).toEqual([RESULT]);
  });

  it('is kept when the move cannot write', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));
    await restartSession('user-1');
    await restartSession('user-1');

    expect(getResults()).toEqual([RESULT]);
  });
});
