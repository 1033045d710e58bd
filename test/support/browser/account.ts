import type { Page } from '@playwright/test';

/** Starts on the sign-in screen. */
export async function signInWithProvider(page: Page, provider: 'Apple' | 'Google', email: string) {
  await page.getByRole('button', { name: `Continue with ${provider}` }).click();
  await page.getByRole('textbox', { name: 'Test account address' }).fill(email);
  await page.getByRole('button', { name: 'Use this account' }).click();
}

/** Starts on Home. */
export async function openDeletionDialog(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
}
