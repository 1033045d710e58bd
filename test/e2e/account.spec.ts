import { buildAnalysedEssay } from '../fixtures/records';
import { openDeletionDialog, signInWithProvider } from '../support/browser/account';
import { expect, test } from '../support/browser/fixtures';
import { openSignIn, signUp } from '../support/browser/signIn';
import { seedEssays } from '../support/browser/storage';
import { createEmail, createUser, getUserId } from '../support/server/accounts';

const USER_NOT_FOUND = { code: 'auth/user-not-found' };

async function expectNoLocalTrace(page, userId: string) {
  await expect(page.getByRole('heading', { name: 'Sign in or join' })).toBeVisible();
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(userId);
}

for (const provider of ['Apple', 'Google'] as const) {
  test(`${provider} opens the account that has the same emailed address`, async ({ page }) => {
    const { email } = await createUser({ balanceTenths: 74 });
    await openSignIn(page);

    await signInWithProvider(page, provider, email);

    await expect(page.getByRole('button', { name: '7.4 credits' })).toBeVisible();
  });
}

test('deletion removes the account from the server and the phone', async ({ page }) => {
  const email = await signUp(page);
  const userId = await getUserId(email);
  await seedEssays(page, [buildAnalysedEssay()]);
  await openDeletionDialog(page);

  await page.getByRole('button', { name: 'Delete everything' }).click();

  await expectNoLocalTrace(page, userId);
  await expect(getUserId(email)).rejects.toMatchObject(USER_NOT_FOUND);
});

test("an Apple user's deletion carries an authorization code", async ({ page }) => {
  const email = createEmail();
  await openSignIn(page);
  await signInWithProvider(page, 'Apple', email);
  await openDeletionDialog(page);
  const deletionRequest = page.waitForRequest('**/deleteAccount');

  await page.getByRole('button', { name: 'Delete everything' }).click();

  expect((await deletionRequest).postDataJSON()).toEqual({
    data: { appleAuthorizationCode: 'test-code' },
  });
  await expect(page.getByRole('heading', { name: 'Sign in or join' })).toBeVisible();
});

const INTERRUPTIONS = {
  request: (route) => route.abort(),
  reply: (route) => route.fetch().then(() => route.abort()),
};

for (const [lostMessage, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`a deletion whose ${lostMessage} was lost finishes at the next launch`, async ({ page }) => {
    const email = await signUp(page);
    const userId = await getUserId(email);
    await page.route('**/deleteAccount', interrupt, { times: 1 });
    await openDeletionDialog(page);
    await page.getByRole('button', { name: 'Delete everything' }).click();
    await expect(page.getByRole('heading', { name: 'Not deleted yet' })).toBeVisible();

    await page.reload();

    await expectNoLocalTrace(page, userId);
    await expect(getUserId(email)).rejects.toMatchObject(USER_NOT_FOUND);
  });
}
