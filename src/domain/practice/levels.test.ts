import { findTask } from '../../content/tasks';
import { getLevelAfterResult } from './levels';

describe('getLevelAfterResult', () => {
  it.each([
    ['beginner', 'task-8', 50, 'intermediate'],
    ['intermediate', 'task-16', 60, 'advanced'],
    ['advanced', 'task-24', 70, 'expert'],
  ])('raises %s when %s scores %i', (level, taskId, overall, expectedLevel) => {
    expect(getLevelAfterResult(level, findTask(taskId), overall)).toBe(expectedLevel);
  });

  it.each([
    ['beginner', 'task-8', 49],
    ['intermediate', 'task-16', 59],
    ['advanced', 'task-24', 69],
  ])('keeps %s when %s scores %i', (level, taskId, overall) => {
    expect(getLevelAfterResult(level, findTask(taskId), overall)).toBe(level);
  });

  it('keeps the level for a task that is not its last', () => {
    expect(getLevelAfterResult('beginner', findTask('task-7'), 100)).toBe('beginner');
  });

  it('keeps the level for the last task of an earlier level', () => {
    expect(getLevelAfterResult('intermediate', findTask('task-8'), 100)).toBe('intermediate');
  });

  it('keeps the level for the last task of a later level', () => {
    expect(getLevelAfterResult('beginner', findTask('task-24'), 100)).toBe('beginner');
  });

  it('keeps expert after the last task of the course', () => {
    expect(getLevelAfterResult('expert', findTask('task-32'), 100)).toBe('expert');
  });
});
