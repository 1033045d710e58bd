import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import { openSignIn, requestCode } from '../support/browser/signIn';
import { createEmail } from '../support/server/accounts';

test('onboarding', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Next' })).toBeVisible();
  await captureScreen(page, 'onboarding-1');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-2');
  await pressButton(page, 'Next');
  await captureScreen(page, 'onboarding-3');
});

test('sign-in', async ({ page, context }) => {
  await openSignIn(page);
  await captureScreen(page, 'sign-in');

  await pressButton(page, 'Email me a code');
  await context.setOffline(true);
  await expect(page.getByText("You're offline")).toBeVisible();
  await captureScreen(page, 'sign-in-errors');

  await context.setOffline(false);
  await requestCode(page, createEmail());
  await page.clock.setFixedTime(Date.now());
  await captureScreen(page, 'sign-in-code');

  await page.getByRole('textbox', { name: 'Sign-in code' }).fill('000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await captureScreen(page, 'sign-in-code-wrong');
});
