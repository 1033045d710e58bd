import { screen } from '@testing-library/react-native';

import { pressButton, renderApp } from '../../../test/support/app/renderApp';
import { seedTaskScores } from '../../../test/support/app/seedTaskScores';

describe('NextTaskRow', () => {
  it('shows the first task that is not passed', async () => {
    await seedTaskScores([55, 60, 49]);
    await renderApp({ tab: 'Home' });

    expect(await screen.findByText('Task 3 · TOEFL Email · 7 min')).toBeOnTheScreen();
  });

  it('leads to Practice when every task is passed', async () => {
    await seedTaskScores(Array(32).fill(80));
    await renderApp({ tab: 'Home' });
    await pressButton(/All 32 tasks passed/);

    expect(await screen.findByText('32 of 32 passed')).toBeOnTheScreen();
  });
});
