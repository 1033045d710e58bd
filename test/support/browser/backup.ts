import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

/** Starts on Home. */
export async function openBackupScreen(page: Page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Backup' }).click();
}

export async function exportBackupFile(page: Page) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export a backup' }).click();
  return readFile(await (await download).path());
}

export async function importBackupFile(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Import a backup' }).click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}
