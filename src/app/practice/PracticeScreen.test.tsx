import { screen } from '@testing-library/react-native';

import { buildEssay } from '../../../test/fixtures/records';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';
import { seedTaskScores } from '../../../test/support/app/seedTaskScores';

async function openPractice(scores = [], essays = []) {
  await seedTaskScores(scores);
  await renderApp({ tab: 'Practice', essays });
}

function findTaskCard(order) {
  return screen.findByRole('button', { name: new RegExp(`^Task ${order}:`) });
}

describe('PracticeScreen', () => {
  it('shows the condition on a locked task', async () => {
    await openPractice();

    expect(await findTaskCard(2)).toHaveAccessibleName(
      'Task 2: A day to remember. Score 50 on task 1 to unlock',
    );
  });

  it('shows the best score and attempts of a passed task', async () => {
    await openPractice([55]);

    expect(await findTaskCard(1)).toHaveAccessibleName(
      'Task 1: A place you love. Passed. General · 1 attempt. Best 55',
    );
  });

  it('marks a task that has a draft', async () => {
    await openPractice([], [buildEssay({ taskId: 'task-1' })]);

    expect(await findTaskCard(1)).toHaveTextContent(/Draft/);
  });

  it('counts the passed tasks', async () => {
    await openPractice([55, 70, 49]);

    expect(await screen.findByText('2 of 32 passed')).toBeOnTheScreen();
  });

  it('opens the next level after the last task of a level', async () => {
    await openPractice(Array(8).fill(50));

    expect(await findTaskCard(9)).toHaveAccessibleName(
      'Task 9: A polite complaint. TOEFL Email · 100–150 words',
    );
  });

  it('lists the tasks of a locked level on request', async () => {
    await openPractice();
    await pressButton('Expert. Score 70 on task 24 to unlock. Show tasks');

    expect(await findTaskCard(32)).toBeOnTheScreen();
  });

  it('opens a task', async () => {
    await openPractice();
    await pressButton(/^Task 1:/);

    expect(await screen.findByText(/^Describe a place that you love/)).toBeOnTheScreen();
  });
});
