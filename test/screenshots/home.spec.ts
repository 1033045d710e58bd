import { buildAnalysedEssay, buildEssay } from '../fixtures/records';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { swipeLeft } from '../support/browser/gestures';
import { signUp } from '../support/browser/signIn';
import { seedEssays, seedRecords } from '../support/browser/storage';
import { setBalanceTenths } from '../support/server/accounts';

const subtractDays = (dayCount) => Date.now() - dayCount * 86_400_000;

const ESSAYS = [
  buildEssay({ id: 'a', title: 'Museums and tourism' }),
  buildAnalysedEssay({ id: 'b2', chainId: 'b', version: 2, createdAt: Date.now() - 1000 }),
  buildAnalysedEssay({ id: 'b1', chainId: 'b', createdAt: subtractDays(1) }, { overall: 64 }),
  buildEssay({
    id: 'c',
    title: 'Energy use by sector',
    mode: 'ielts_t1',
    status: 'failed',
    failureReason: 'model-failed',
    createdAt: subtractDays(1),
  }),
  buildAnalysedEssay(
    {
      id: 'd',
      title:
        'Why my grandmother’s kitchen taught me more about chemistry than any school laboratory ever did',
      mode: 'college',
      createdAt: subtractDays(12),
    },
    { overall: 100 },
  ),
  buildAnalysedEssay(
    { id: 'e', title: 'A place you love', mode: 'general', createdAt: subtractDays(18) },
    { overall: 55 },
  ),
];

test('home', async ({ page, context }) => {
  const email = await signUp(page);
  await captureScreen(page, 'home-empty');

  await seedEssays(page, ESSAYS);
  await captureScreen(page, 'home');

  await setBalanceTenths(email, 12_344);
  await seedRecords(page, { 'essay:damaged': {} });
  await expect(page.getByRole('button', { name: '1,234.4 credits' })).toBeVisible();
  await captureScreen(page, 'home-damaged-record');

  await page.getByRole('button', { name: 'OK', exact: true }).click();
  await context.setOffline(true);
  await captureScreen(page, 'home-offline');
});

test('history', async ({ page }) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history-empty');

  await seedEssays(page, ESSAYS);
  await page.getByRole('tab', { name: 'History' }).click();
  await captureScreen(page, 'history');

  await page.getByRole('button', { name: 'Show 1 earlier version' }).click();
  await swipeLeft(page.getByRole('button', { name: /^Museums/ }));
  await captureScreen(page, 'history-swiped');

  await page.getByRole('button', { name: 'Edit', exact: true }).click();
  await captureScreen(page, 'history-editing');

  await page.getByRole('button', { name: 'Delete Free public transport' }).first().click();
  await captureScreen(page, 'history-delete');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('textbox', { name: 'Search by title' }).fill('volcano');
  await captureScreen(page, 'history-no-match');
});
