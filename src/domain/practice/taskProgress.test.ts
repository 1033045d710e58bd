import { findTask, TASKS } from '../../content/tasks';
import { findCurrentTask, findFirstPass, listTaskProgress } from './taskProgress';

function createAttempts(taskId, scores) {
  return scores.map((overall, index) => ({
    id: `feedback-${index + 1}`,
    taskId,
    overall,
    createdAt: index,
  }));
}

function getProgress(taskId, attempts, profileLevel = 'beginner') {
  return listTaskProgress(TASKS, attempts, profileLevel).find(({ task }) => task.id === taskId);
}

describe('listTaskProgress', () => {
  it('unlocks only task 1 at the start', () => {
    const unlockedIds = listTaskProgress(TASKS, [], 'beginner')
      .filter(({ blockingTask }) => blockingTask === undefined)
      .map(({ task }) => task.id);

    expect(unlockedIds).toEqual(['task-1']);
  });

  describe.each([
    ['task-1', 'task-2', 50],
    ['task-8', 'task-9', 50],
    ['task-9', 'task-10', 60],
    ['task-16', 'task-17', 60],
    ['task-17', 'task-18', 70],
    ['task-24', 'task-25', 70],
    ['task-25', 'task-26', 80],
    ['task-31', 'task-32', 80],
  ])('from %s to %s', (taskId, nextTaskId, unlockScore) => {
    it(`unlocks at ${unlockScore}`, () => {
      const attempts = createAttempts(taskId, [unlockScore]);

      expect(getProgress(nextTaskId, attempts).blockingTask).toBeUndefined();
    });

    it(`stays locked at ${unlockScore - 1}`, () => {
      const attempts = createAttempts(taskId, [unlockScore - 1]);

      expect(getProgress(nextTaskId, attempts).blockingTask.id).toBe(taskId);
    });
  });

  it('keeps the best score after a lower one', () => {
    expect(getProgress('task-1', createAttempts('task-1', [40, 68, 30]))).toMatchObject({
      bestScore: 68,
      attemptCount: 3,
      isPassed: true,
    });
  });

  it('reports a best score of 0', () => {
    expect(getProgress('task-1', createAttempts('task-1', [0])).bestScore).toBe(0);
  });
});

describe('findCurrentTask', () => {
  it('returns the task after the last pass', () => {
    const progressList = listTaskProgress(TASKS, createAttempts('task-1', [55]), 'beginner');

    expect(findCurrentTask(progressList).id).toBe('task-2');
  });

  it('returns the first task of the profile level on a phone with no attempts', () => {
    expect(findCurrentTask(listTaskProgress(TASKS, [], 'advanced')).id).toBe('task-17');
  });

  it('returns undefined when every task is passed', () => {
    const attempts = TASKS.flatMap((task) => createAttempts(task.id, [80]));

    expect(findCurrentTask(listTaskProgress(TASKS, attempts, 'expert'))).toBeUndefined();
  });
});

describe('findFirstPass', () => {
  it('returns the earliest attempt that reached the unlock score', () => {
    const attempts = createAttempts('task-1', [49, 50, 90]).reverse();

    expect(findFirstPass(findTask('task-1'), attempts).id).toBe('feedback-2');
  });

  it('ignores a pass on another task', () => {
    expect(findFirstPass(findTask('task-2'), createAttempts('task-1', [90]))).toBeUndefined();
  });
});
