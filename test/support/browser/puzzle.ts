import { expect, type Page } from '@playwright/test';

import type { Puzzle } from '../../../src/domain/puzzle/puzzle';

export async function openGuestPuzzle(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Try a puzzle first' }).click();
  await expect(page.getByRole('button', { name: 'Check' })).toBeVisible();
}

export function listSentenceTexts(page: Page) {
  return page
    .getByRole('button', { name: /^Move up: / })
    .evaluateAll((buttons) => buttons.map((button) => button.ariaLabel.replace('Move up: ', '')));
}

/** Holds the pointer on a sentence until its card grows, which shows that the drag is active. */
export async function startDrag(page: Page, text: string) {
  const sentence = page.getByText(text);
  await sentence.hover();
  const box = await sentence.boundingBox();
  // A press in the first moments after the list mounts can be ignored, so it is repeated.
  await expect(async () => {
    await page.mouse.up();
    await page.mouse.down();
    await expect
      .poll(async () => (await sentence.boundingBox()).width, { timeout: 3000 })
      .toBeGreaterThan(box.width * 1.02);
  }).toPass({ timeout: 30_000 });
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

async function dragSentence(page: Page, text: string, toIndex: number) {
  const target = page.getByText((await listSentenceTexts(page))[toIndex]);
  await target.hover();
  const targetBox = await target.boundingBox();
  const { x } = await startDrag(page, text);
  await page.mouse.move(x, targetBox.y + targetBox.height / 2, { steps: 20 });
  await expect
    .poll(async () => (await target.boundingBox()).y)
    .toBeGreaterThan(targetBox.y + targetBox.height);
  await page.mouse.up();
  await expect.poll(async () => (await listSentenceTexts(page))[toIndex]).toBe(text);
}

export async function dragIntoOrder(page: Page, puzzle: Puzzle) {
  await expect(page.getByRole('heading', { name: puzzle.title })).toBeVisible();
  for (const [index, { text }] of puzzle.sentences.entries()) {
    const texts = await listSentenceTexts(page);
    if (texts[index] !== text) await dragSentence(page, text, index);
  }
}
