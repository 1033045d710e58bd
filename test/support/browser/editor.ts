import { expect, type Page } from '@playwright/test';

export function getEssayInput(page: Page) {
  return page.getByRole('textbox', { name: 'Essay', exact: true });
}

export function getAnalyseButton(page: Page) {
  return page.getByRole('button', { name: 'Analyse · 1 credit' });
}

/** Starts on Home, and ends in an Editor that holds the essay. */
export async function writeEssay(
  page: Page,
  { title, body, modeLabel }: { title: string; body: string; modeLabel?: string },
) {
  await page.getByRole('button', { name: 'New essay' }).click();
  if (modeLabel) {
    await page.getByRole('button', { name: /^Mode:/ }).click();
    await page.getByRole('radio', { name: new RegExp(`^${modeLabel}`) }).click();
  }
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getEssayInput(page).fill(body);
}

/** Presses Analyse, gives consent if asked, and waits for the Editor to close. */
export async function analyseEssay(page: Page) {
  await getAnalyseButton(page).click();
  const consentButton = page.getByRole('button', { name: 'Agree and continue' });
  await expect(async () => {
    if (await consentButton.isVisible()) await consentButton.click();
    expect(await getEssayInput(page).count()).toBe(0);
  }).toPass({ timeout: 30_000 });
}

/** Starts on any tab. */
export async function openFromHistory(page: Page, title: string) {
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: new RegExp(`^${title}`) }).click();
}

export function getCaretIndex(page: Page) {
  return getEssayInput(page).evaluate((input: HTMLTextAreaElement) => input.selectionStart);
}

/** The preview draws each mark behind the input, so a click on it lands in the input. */
export function getMark(page: Page, text: string) {
  return getEssayInput(page).locator('..').getByText(text, { exact: true });
}

export function setCaretIndex(page: Page, caretIndex: number) {
  return getEssayInput(page).evaluate((input: HTMLTextAreaElement, index) => {
    input.focus();
    input.setSelectionRange(index, index);
  }, caretIndex);
}
