import { DEV_PORTS } from '../../dev/addresses';
import { buildAnalysedEssay, buildEssay } from '../fixtures/records';
import { expect, test } from '../support/browser/fixtures';
import {
  openSignIn,
  readSignInCode,
  requestCode,
  signIn,
  signOut,
  signUp,
} from '../support/browser/signIn';
import { seedEssays } from '../support/browser/storage';
import { createEmail, getProfile } from '../support/server/accounts';

test('acceptance check 1: a new user has 3 credits, an empty Home and an empty History', async ({
  page,
}) => {
  await signUp(page);

  await expect(page.getByRole('button', { name: '3 credits' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Write your first essay' })).toBeVisible();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'No essays yet' })).toBeVisible();
});

test('the right code can be typed straight after a wrong one', async ({ page }) => {
  const email = createEmail();
  await openSignIn(page);
  await requestCode(page, email);
  const code = await readSignInCode(email);
  await page.keyboard.type(code === '000000' ? '111111' : '000000');
  await page.getByText('That code is not right').waitFor();

  await page.keyboard.type(code);

  await expect(page.getByRole('button', { name: '3 credits' })).toBeVisible();
});

test('a restart with no server keeps the user signed in and opens the draft', async ({ page }) => {
  await signUp(page);
  await seedEssays(page, [buildEssay({ title: 'Museums' })]);
  await page.route(
    (url) => Number(url.port) !== DEV_PORTS.preview,
    (route) => route.abort(),
  );

  await page.reload();
  await page.getByRole('button', { name: /^Museums/ }).click();

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Museums');
});

test('two accounts on one phone never see each other’s data', async ({ page }) => {
  const firstEmail = await signUp(page);
  await seedEssays(page, [buildAnalysedEssay()]);

  await signOut(page);
  await signIn(page, createEmail());
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(page.getByRole('heading', { name: 'No essays yet' })).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await signOut(page);
  await signIn(page, firstEmail);
  await expect(page.getByRole('img', { name: 'Score 72 of 100' })).toBeVisible();
});

test('the default mode reaches the profile on the server', async ({ page }) => {
  const email = await signUp(page);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Default mode/ }).click();
  await page.getByRole('radio', { name: /^IELTS Task 2/ }).click();

  await expect.poll(async () => (await getProfile(email)).defaultMode).toBe('ielts_t2');
});
