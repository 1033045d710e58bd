import { screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, ScrollView } from 'react-native';

import {
  launchApp,
  pressButton,
  pressGuardedButton,
  renderApp,
} from '../../../test/support/app/renderApp';
import { storedPuzzleResults } from '../../storage/practiceRecords';

// Every puzzle starts with its first sentence last.
jest.mock('lodash/shuffle', () => (items) => [...items.slice(1), items[0]]);

// Auto-scroll needs the native tag of the ScrollView, and the preset's mock has none.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

const MOVE_FIRST_SENTENCE_UP = 'Move up: Last year I decided to learn how to cook.';

async function solvePuzzle() {
  await pressButton(MOVE_FIRST_SENTENCE_UP);
  await pressButton(MOVE_FIRST_SENTENCE_UP);
  await pressButton(MOVE_FIRST_SENTENCE_UP);
  await pressGuardedButton('Check');
}

describe('for an account', () => {
  beforeEach(() => renderApp({ route: 'Puzzle' }));

  it('is solved with the move buttons', async () => {
    await solvePuzzle();

    expect(screen.getByText('Solved in 3 moves')).toBeOnTheScreen();
  });

  it('stores the result', async () => {
    await solvePuzzle();

    expect(await storedPuzzleResults.readAll('user:user-1')).toMatchObject([
      { puzzleId: 'learning-to-cook', isSolved: true, moveCount: 3 },
    ]);
  });

  it('stores only the first check of a play', async () => {
    await pressGuardedButton('Check');
    await pressGuardedButton('Try again');
    await solvePuzzle();

    expect(await storedPuzzleResults.readAll('user:user-1')).toMatchObject([{ isSolved: false }]);
  });

  it('announces the new position of a moved sentence', async () => {
    await pressButton(MOVE_FIRST_SENTENCE_UP);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Moved to position 3 of 4',
    );
  });

  it('cannot move the last sentence down', async () => {
    expect(await screen.findByRole('button', { name: /^Move down: Last year/ })).toBeDisabled();
  });

  it('counts the correct positions of a wrong order', async () => {
    await pressButton(MOVE_FIRST_SENTENCE_UP);
    await pressGuardedButton('Check');

    expect(screen.getByText('1 of 4 in the right place')).toBeOnTheScreen();
  });

  it('explains the clues after a check', async () => {
    await pressGuardedButton('Check');

    expect(screen.getByText('“At first” shows the earliest stage of learning.')).toBeOnTheScreen();
  });

  it('continues with the next puzzle', async () => {
    await pressGuardedButton('Check');
    await pressGuardedButton('Next puzzle');

    expect(screen.getByRole('heading', { name: 'The lost wallet' })).toBeOnTheScreen();
  });

  it('keeps the review on screen when a second tap follows Check at once', async () => {
    await pressGuardedButton('Check');
    await pressButton('Next puzzle');

    expect(screen.getByText('Here is the right order.')).toBeOnTheScreen();
  });

  it('changes the difficulty', async () => {
    await userEvent.press(await screen.findByRole('tab', { name: 'Hard' }));

    expect(screen.getAllByRole('button', { name: /^Move up/ })).toHaveLength(7);
  });

  it('shows the progress on Home', async () => {
    await solvePuzzle();
    await pressButton('Back');

    expect(await screen.findByText('Easy · 1 of 12 solved')).toBeOnTheScreen();
  });
});

describe('for a guest', () => {
  it('stores the result', async () => {
    await launchApp();
    await pressButton('Try a puzzle first');
    await solvePuzzle();

    expect(await storedPuzzleResults.readAll('guest')).toMatchObject([{ isSolved: true }]);
  });
});
