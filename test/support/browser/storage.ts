import { expect, type Page } from '@playwright/test';

import type { Essay } from '../../../src/domain/essay';
import { getScopePrefix, getUserScope } from '../../../src/storage/keys';

// In the preview, AsyncStorage is the page's localStorage.

async function getUserPrefix(page: Page) {
  const lastUserIdKey = `${getScopePrefix('device')}lastUserId`;
  const userId = await page.evaluate((key) => JSON.parse(localStorage[key]), lastUserIdKey);
  return getScopePrefix(getUserScope(userId));
}

/** Writes records for the signed-in user, keyed by `name` or `name:id`, and restarts the app. */
export async function seedRecords(page: Page, records: Record<string, unknown>) {
  const prefix = await getUserPrefix(page);
  const entries = Object.entries(records).map(([name, value]) => [
    prefix + name,
    JSON.stringify(value),
  ]);
  await page.evaluate(
    (items) => items.forEach(([key, text]) => localStorage.setItem(key, text)),
    entries,
  );
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
}

/** Each analysed essay is marked as pending, so the app applies its result as it would a new one. */
export async function seedEssays(page: Page, essays: Essay[]) {
  const entries = essays.map((essay) => [
    `essay:${essay.id}`,
    { pendingRequestId: essay.feedback?.id, ...essay },
  ]);
  await seedRecords(page, Object.fromEntries(entries));
}

export async function readStoredCollection(page: Page, name: string) {
  return page.evaluate(
    (prefix) =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => JSON.parse(localStorage[key])),
    `${await getUserPrefix(page)}${name}:`,
  );
}
