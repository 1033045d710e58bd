import { buildAnalysedEssay } from '../fixtures/records';
import { captureScreen } from '../support/browser/captureScreen';
import { test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import { signUp } from '../support/browser/signIn';
import { seedEssays } from '../support/browser/storage';

test('setting a goal', async ({ page }) => {
  await signUp(page);
  await seedEssays(page, [buildAnalysedEssay()]);
  await page.getByRole('button', { name: 'Set a goal' }).waitFor();
  await captureScreen(page, 'goal-offer');
  await pressButton(page, 'Set a goal');
  await captureScreen(page, 'goal-new');
  await pressButton(page, 'Add a date');
  await pressButton(page, 'Save goal');
  await pressButton(page, 'Settings');
  await pressButton(page, /^Goal/);
  await captureScreen(page, 'goal-edit');
});
