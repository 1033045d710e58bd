import { openDeletionDialog, signInWithProvider } from '../support/browser/account';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { openSignIn, signUp } from '../support/browser/signIn';
import { createEmail } from '../support/server/accounts';

test('social sign-in to an address that needs the emailed code', async ({ page }) => {
  await openSignIn(page);
  await page.route(/accounts:signInWithIdp/, (route) =>
    route.fulfill({ json: { needConfirmation: true } }),
  );
  await signInWithProvider(page, 'Google', createEmail());
  await expect(page.getByText('That address already has an account')).toBeVisible();
  await captureScreen(page, 'sign-in-account-exists');
});

test('account deletion', async ({ page, context }) => {
  await signUp(page);
  await openDeletionDialog(page);
  await captureScreen(page, 'delete-account');

  await context.setOffline(true);
  await expect(page.getByText('Connect to delete your account')).toBeVisible();
  await captureScreen(page, 'delete-account-offline');

  await context.setOffline(false);
  await page.route('**/deleteAccount', (route) => route.abort());
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('heading', { name: 'Not deleted yet' })).toBeVisible();
  await captureScreen(page, 'delete-account-interrupted');

  await page.reload();
  await expect(page.getByRole('button', { name: 'Do not delete' })).toBeEnabled();
  await captureScreen(page, 'delete-account-at-launch');
});
