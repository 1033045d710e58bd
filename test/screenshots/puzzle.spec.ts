import { PUZZLES } from '../../src/content/puzzles';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import {
  dragIntoOrder,
  listSentenceTexts,
  openGuestPuzzle,
  startDrag,
} from '../support/browser/puzzle';

test.beforeEach(({ page }) => openGuestPuzzle(page));

test('an easy puzzle', async ({ page }) => {
  await captureScreen(page, 'puzzle-easy');

  const { x, y } = await startDrag(page, (await listSentenceTexts(page))[1]);
  await page.mouse.move(x, y - 24, { steps: 4 });
  await captureScreen(page, 'puzzle-dragging');
  await page.mouse.up();

  await dragIntoOrder(page, PUZZLES.easy[0]);
  await pressButton(page, 'Check');
  await expect(page.getByText(/^Solved in/)).toBeVisible();
  await captureScreen(page, 'puzzle-solved');

  await page.getByText(/^Your solve rate/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'puzzle-solve-rate');
});

test('a hard puzzle', async ({ page }) => {
  await page.getByRole('tab', { name: 'Hard' }).click();
  await captureScreen(page, 'puzzle-hard');

  await pressButton(page, 'Check');
  await expect(page.getByText(/in the right place/)).toBeVisible();
  await captureScreen(page, 'puzzle-failed');
});
