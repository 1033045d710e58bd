import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import { signInToSampleAccount } from '../support/browser/sampleAccount';
import { openSignIn, signUp } from '../support/browser/signIn';
import { failKeyListing } from '../support/browser/storageFaults';

test('a round', async ({ page }) => {
  await openSignIn(page);
  await signInToSampleAccount(page);
  const answerField = page.getByRole('textbox', { name: /^Your fix/ });
  await pressButton(page, /^Review \d+ mistakes/);
  await expect(answerField).toBeVisible();
  await captureScreen(page, 'mistakes-question');
  await answerField.fill('receive');
  await pressButton(page, 'Check');
  await captureScreen(page, 'mistakes-correct');

  await pressButton(page, 'Continue');
  await answerField.fill('enviromment');
  await pressButton(page, 'Check');
  await captureScreen(page, 'mistakes-incorrect');
  await pressButton(page, 'Remove this card');
  await captureScreen(page, 'mistakes-remove');
  await pressButton(page, 'Remove');

  for (let position = 2; position <= 9; position += 1) {
    await pressButton(page, 'Show answer');
    if (position === 6) await captureScreen(page, 'mistakes-revealed');
    await pressButton(page, 'Continue');
  }
  await captureScreen(page, 'mistakes-finished');
});

test.describe('a new account', () => {
  test.beforeEach(async ({ page }) => {
    await signUp(page);
    await page.getByRole('tab', { name: 'Practice' }).click();
  });

  test('no cards', async ({ page }) => {
    await pressButton(page, /^My mistakes/);
    await expect(page.getByText('No mistakes to review')).toBeVisible();
    await captureScreen(page, 'mistakes-empty');
  });

  test('unreadable storage', async ({ page }) => {
    await page.evaluate(failKeyListing);
    await pressButton(page, /^My mistakes/);
    await expect(page.getByText('We cannot open your cards')).toBeVisible();
    await captureScreen(page, 'mistakes-error');
  });
});
