import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';

import { buildAnalysedEssay, USER_ID } from '../../../test/fixtures/records';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';
import { seedTaskScores } from '../../../test/support/app/seedTaskScores';
import { recordTaskAttempt } from '../../state/taskAttempts';

async function openFeedback(taskId, overall) {
  const essay = buildAnalysedEssay({ taskId }, { overall });
  await renderApp({ route: 'Feedback', params: { essayId: essay.id }, essays: [essay] });
  await screen.findByRole('button', { name: 'Revise' });
  return essay;
}

beforeEach(() => notificationAsync.mockClear());

describe('TaskResultCard', () => {
  it.each([
    ['task-1', 50, 'Task 1 passed!'],
    ['task-8', 50, 'Beginner level complete!'],
    ['task-32', 80, 'You have passed all 32 tasks. Well done!'],
    ['task-1', 43, '7 more points to pass'],
  ])('for %s with a score of %i says "%s"', async (taskId, overall, expectedText) => {
    await openFeedback(taskId, overall);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('keeps a task passed after a lower score', async () => {
    await seedTaskScores([55]);
    await openFeedback('task-1', 40);

    expect(screen.getByText('You have passed task 1')).toBeOnTheScreen();
  });

  it('is absent for an essay with no task', async () => {
    await openFeedback(undefined, 72);

    expect(screen.queryByText(/\bpass/i)).toBeNull();
  });

  it('opens the task that it unlocked', async () => {
    await openFeedback('task-1', 55);
    await pressButton('Go to task 2');

    expect(await screen.findByRole('heading', { name: 'A day to remember' })).toBeOnTheScreen();
  });

  it('plays one haptic for a new pass', async () => {
    const essay = await openFeedback('task-1', 55);
    await act(() => recordTaskAttempt(USER_ID, essay));

    expect(notificationAsync).toHaveBeenCalledTimes(1);
  });

  it('plays no haptic for a pass from an earlier launch', async () => {
    await openFeedback('task-1', 55);

    expect(notificationAsync).not.toHaveBeenCalled();
  });
});
