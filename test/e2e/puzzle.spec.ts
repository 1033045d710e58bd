import { PUZZLES } from '../../src/content/puzzles';
import { expect, test } from '../support/browser/fixtures';
import {
  dragIntoOrder,
  listSentenceTexts,
  openGuestPuzzle,
  startDrag,
} from '../support/browser/puzzle';
import { pressButton } from '../support/browser/pressButton';
import { signIn, signUp } from '../support/browser/signIn';
import { createEmail } from '../support/server/accounts';

test('acceptance check 10: an easy puzzle dragged into order is solved, and Stats updates', async ({
  page,
}) => {
  await signUp(page);
  await pressButton(page, /Paragraph puzzle/);
  await pressButton(page, 'Check');
  await pressButton(page, /See all your progress/);
  await expect(page.getByLabel('Puzzles solved: 0%')).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Next puzzle');

  await dragIntoOrder(page, PUZZLES.easy[1]);
  await pressButton(page, 'Check');

  await expect(page.getByText(/^Solved in \d moves?$/)).toBeVisible();
  await pressButton(page, /See all your progress/);
  await expect(page.getByLabel('Puzzles solved: 50%')).toBeVisible();
});

test("a guest's result moves to the account at sign-in", async ({ page }) => {
  await openGuestPuzzle(page);
  await dragIntoOrder(page, PUZZLES.easy[0]);
  await pressButton(page, 'Check');

  await pressButton(page, /Sign in to follow your progress/);
  await signIn(page, createEmail());

  await expect(page.getByText('Easy · 1 of 12 solved')).toBeVisible();
});

test('a guest continues with the next puzzle after a restart', async ({ page }) => {
  await openGuestPuzzle(page);
  await pressButton(page, 'Check');

  await openGuestPuzzle(page);

  await expect(page.getByRole('heading', { name: 'The lost wallet' })).toBeVisible();
});

test('one drag scrolls a hard puzzle from its first position to its last on a small phone', async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openGuestPuzzle(page);
  await page.getByRole('tab', { name: 'Hard' }).click();
  const [firstText, ...otherTexts] = await listSentenceTexts(page);
  const footerBox = await page.getByRole('button', { name: 'Check' }).boundingBox();
  const getTop = async (text: string) => (await page.getByText(text).boundingBox()).y;

  const { x } = await startDrag(page, firstText);
  await page.mouse.move(x, footerBox.y - 20, { steps: 20 });
  await expect(async () => {
    expect(await getTop(otherTexts.at(-1))).toBeLessThan((await getTop(firstText)) - 60);
  }).toPass({ timeout: 30_000 });
  await page.mouse.up();

  await expect.poll(() => listSentenceTexts(page)).toEqual([...otherTexts, firstText]);
});
