import { expect, type Page } from '@playwright/test';

import type { Essay } from '../../../src/domain/essay';
import { openFromHistory } from './editor';
import { seedEssays } from './storage';

/** Stores the essays and opens the feedback of the last one. */
export async function seedAndOpenFeedback(page: Page, essays: Essay[]) {
  await seedEssays(page, essays);
  await openFromHistory(page, essays.at(-1).title);
}

export function getMessageInput(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** Sends a tutor message, and gives consent if asked. */
export async function sendMessage(page: Page, text: string) {
  await getMessageInput(page).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  const consentButton = page.getByRole('button', { name: 'Agree and continue' });
  await expect(async () => {
    if (await consentButton.isVisible()) await consentButton.click();
    expect(await getMessageInput(page).inputValue()).toBe('');
  }).toPass({ timeout: 30_000 });
}

/** Presses Export PDF, and prints the document that the app hands to its exporter. */
export async function exportPdf(page: Page, path?: string) {
  await page.getByRole('button', { name: 'Export PDF' }).click();
  const frame = page.locator('#print-frame');
  const printPage = await page.context().newPage();
  await printPage.setContent(await frame.getAttribute('srcdoc'));
  const bytes = await printPage.pdf({ path, preferCSSPageSize: true });
  await printPage.close();
  return { fileName: await frame.getAttribute('title'), bytes: new Uint8Array(bytes) };
}
