import { expect, type Page } from '@playwright/test';

import { DEV_PORTS, LOOPBACK_HOST } from '../../../dev/addresses';
import { createEmail } from '../server/accounts';

export async function readSignInCode(email: string) {
  let code = '';
  await expect(async () => {
    const response = await fetch(`http://${LOOPBACK_HOST}:${DEV_PORTS.inbox}/api/email`);
    const mail = (await response.json()).findLast(({ to }) => to[0].address === email);
    [code] = mail.subject.match(/\d{6}/);
  }).toPass({ timeout: 30_000 });
  return code;
}

/** Starts on the sign-in screen. */
export async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email address' }).fill(email);
  await page.getByRole('button', { name: 'Email me a code' }).click();
  await expect(page.getByRole('textbox', { name: 'Sign-in code' })).toBeVisible();
}

/** Starts on the sign-in screen, and ends on Home with the balance loaded. */
export async function signIn(page: Page, email: string) {
  await requestCode(page, email);
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await readSignInCode(email));
  await expect(page.getByRole('button', { name: /\d credits?$/ })).toBeVisible();
}

export async function openSignIn(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Skip' }).click();
}

/** Opens the app and creates an account. Returns its address. */
export async function signUp(page: Page, email = createEmail()) {
  await openSignIn(page);
  await signIn(page, email);
  return email;
}

/** Starts on Home, and ends on the sign-in screen. */
export async function signOut(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
}
