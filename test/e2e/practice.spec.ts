import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { TRANSPORT_ESSAY } from '../fixtures/essays';
import { analyseEssay, getEssayInput } from '../support/browser/editor';
import { expect, test } from '../support/browser/fixtures';
import { getTaskCard, openPractice } from '../support/browser/practice';
import { pressButton } from '../support/browser/pressButton';
import { signUp } from '../support/browser/signIn';
import { getProfile } from '../support/server/accounts';
import { scriptModel } from '../support/server/modelScript';

/** Starts in the Editor, and ends on Feedback. */
async function submitEssay(page: Page, score: number) {
  const title = `Task answer ${randomUUID()}`;
  await scriptModel(title, { score });
  await page.getByRole('textbox', { name: 'Title' }).fill(title);
  await getEssayInput(page).fill(`${TRANSPORT_ESSAY} This version scores ${score}.`);
  await analyseEssay(page);
}

async function answerTask(page: Page, order: number, score: number) {
  await getTaskCard(page, order).click();
  await pressButton(page, 'Start writing');
  await submitEssay(page, score);
}

test('acceptance check 6: a score of 55 on task 1 unlocks task 2', async ({ page }) => {
  await signUp(page);
  await openPractice(page);
  await expect(getTaskCard(page, 2)).toContainText('Score 50 on task 1 to unlock');

  await answerTask(page, 1, 55);

  await expect(page.getByRole('heading', { name: 'Task 1 passed!' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await expect(getTaskCard(page, 1)).toContainText('Best 55');
  await expect(getTaskCard(page, 2)).toContainText('General · 90–130 words');
  await expect(getTaskCard(page, 3)).toContainText('Score 50 on task 2 to unlock');
});

test('a revision counts as an attempt at its task', async ({ page }) => {
  await signUp(page);
  await openPractice(page);
  await answerTask(page, 1, 49);

  await pressButton(page, 'Revise');
  await submitEssay(page, 50);

  await expect(page.getByRole('heading', { name: 'Task 1 passed!' })).toBeVisible();
});

test('passing the last task of a level raises the level on the server', async ({ page }) => {
  const email = await signUp(page);
  await openPractice(page, Array(7).fill(50));

  await answerTask(page, 8, 50);

  await expect(page.getByRole('heading', { name: 'Beginner level complete!' })).toBeVisible();
  expect(await getProfile(email)).toMatchObject({ level: 'intermediate' });
});
