import { expect, type Page } from '@playwright/test';

/** Starts on any screen that shows the balance chip. */
export async function openStore(page: Page) {
  await page.getByRole('button', { name: /\d credits?$/ }).click();
  await expect(page.getByRole('heading', { name: 'Get credits' })).toBeVisible();
}

/** Buys the selected pack. `outcomeLabel` is a button of the local store's dialog. */
export async function buySelectedPack(page: Page, outcomeLabel = 'Payment succeeds') {
  await page.getByRole('button', { name: /^Buy / }).click();
  await page.getByRole('button', { name: outcomeLabel }).click();
}
