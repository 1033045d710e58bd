import type { Locator, Page } from '@playwright/test';

import { buildAnalysedEssay, buildEssay } from '../fixtures/records';
import { buildTaskAttempts } from '../fixtures/taskAttempts';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { seedEssays, seedRecords } from '../support/browser/storage';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openPractice(page: Page, scores: number[]) {
  const entries = buildTaskAttempts(scores).map((attempt) => [
    `taskAttempt:${attempt.id}`,
    attempt,
  ]);
  await seedRecords(page, Object.fromEntries(entries));
  await page.getByRole('tab', { name: 'Practice' }).click();
}

function scrollToTopOf(locator: Locator) {
  return locator.evaluate((element) => {
    element.style.scrollMarginTop = '28px';
    element.scrollIntoView();
  });
}

test.beforeEach(({ page }) => signUp(page));

test('the Practice tab', async ({ page }) => {
  await openPractice(page, []);
  await captureScreen(page, 'practice-start');
  await scrollToTopOf(page.getByRole('button', { name: /^Expert/ }));
  await captureScreen(page, 'practice-locked-levels');

  await openPractice(page, [...Array(8).fill(60), 100, 68]);
  await captureScreen(page, 'practice-intermediate');

  await openPractice(page, Array(32).fill(85));
  await captureScreen(page, 'practice-complete');
});

test('a task', async ({ page }) => {
  await seedEssays(page, [
    buildAnalysedEssay({ taskId: 'task-1' }, { overall: 44 }),
    buildEssay({ id: 'draft-1', taskId: 'task-1' }),
  ]);
  await openPractice(page, []);
  await pressButton(page, /^Task 1:.*Best 44/);
  await captureScreen(page, 'task-attempted');
  await scrollToTopOf(page.getByRole('heading', { name: 'Your latest answers' }));
  await captureScreen(page, 'task-answers');

  await pressButton(page, 'Back');
  await pressButton(page, /^Task 3:/);
  await captureScreen(page, 'task-locked');

  await openPractice(page, Array(10).fill(60));
  await pressButton(page, /^Task 11:/);
  await captureScreen(page, 'task-new');
});

for (const { name, order } of [
  { name: 'discussion', order: 5 },
  { name: 'notes', order: 6 },
  { name: 'table', order: 8 },
  { name: 'bar', order: 11 },
  { name: 'pie', order: 18 },
  { name: 'line', order: 25 },
  { name: 'passage', order: 31 },
]) {
  test(`source material: ${name}`, async ({ page }) => {
    await openPractice(page, Array(order - 1).fill(85));
    await pressButton(page, new RegExp(`^Task ${order}:`));
    await scrollToTopOf(page.getByRole('heading').nth(2));
    await captureScreen(page, `material-${name}`);
  });
}

test('source material: lecture', async ({ page }) => {
  await openPractice(page, Array(11).fill(60));
  await pressButton(page, /^Task 12:/);
  await scrollToTopOf(page.getByText(/^Third, they give wildlife/));
  await captureScreen(page, 'material-lecture');

  await pressButton(page, 'Show transcript');
  await captureScreen(page, 'material-transcript');
});

for (const { name, order, overall, expectedText } of [
  { name: 'below-pass-mark', order: 1, overall: 44, expectedText: 'A revised version counts too' },
  { name: 'task-unlocked', order: 1, overall: 55, expectedText: 'Task 1 passed!' },
  { name: 'level-complete', order: 16, overall: 68, expectedText: 'Intermediate level complete!' },
]) {
  test(`a task's result: ${name}`, async ({ page }) => {
    await seedEssays(page, [buildAnalysedEssay({ taskId: `task-${order}` }, { overall })]);
    await page.getByRole('tab', { name: 'History' }).click();
    await page
      .getByRole('button', { name: /Free public transport/ })
      .first()
      .click();
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `task-result-${name}`);
  });
}
