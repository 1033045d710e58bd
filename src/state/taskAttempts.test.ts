import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildAnalysedEssay, USER_ID } from '../../test/fixtures/records';
import { openAccount, restartSession } from '../../test/support/app/account';
import { deleteEssay } from './deleteEssay';
import { recordTaskAttempt, useTaskAttemptStore } from './taskAttempts';

const ESSAY = buildAnalysedEssay(
  { taskId: 'task-1' },
  { id: 'feedback-1', overall: 55, createdAt: 1000 },
);
const ATTEMPT = { id: 'feedback-1', taskId: 'task-1', overall: 55, createdAt: 1000 };

function getAttempts() {
  return useTaskAttemptStore.getState().attempts;
}

beforeEach(() => openAccount({ essays: [ESSAY] }));

describe('recordTaskAttempt', () => {
  it('keeps the attempt after a restart', async () => {
    await recordTaskAttempt(USER_ID, ESSAY);
    await restartSession();

    expect(getAttempts()).toEqual([ATTEMPT]);
  });

  it('counts the same feedback once', async () => {
    await recordTaskAttempt(USER_ID, ESSAY);
    await recordTaskAttempt(USER_ID, ESSAY);

    expect(getAttempts()).toEqual([ATTEMPT]);
  });

  it('ignores an essay with no task', async () => {
    await recordTaskAttempt(USER_ID, buildAnalysedEssay());

    expect(getAttempts()).toEqual([]);
  });

  it('keeps the attempt when its essay is deleted', async () => {
    await recordTaskAttempt(USER_ID, ESSAY);
    await deleteEssay(USER_ID, ESSAY.id);
    await restartSession();

    expect(getAttempts()).toEqual([ATTEMPT]);
  });

  it('hides the attempt from another account', async () => {
    await openAccount({ userId: 'user-2' });
    await recordTaskAttempt(USER_ID, ESSAY);

    expect(getAttempts()).toEqual([]);
  });

  it('rejects when the write fails, so that the result is applied again', async () => {
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk full'));

    await expect(recordTaskAttempt(USER_ID, ESSAY)).rejects.toThrow('taskAttempt:feedback-1');
  });
});
