import { expect, type Page } from '@playwright/test';

/** Starts on the sign-in screen, and ends on Home. */
export async function signInToSampleAccount(page: Page) {
  await page.getByRole('button', { name: 'Open the sample account' }).click();
  await expect(page.getByText('IELTS in 24 days · goal 7.0')).toBeVisible();
}
