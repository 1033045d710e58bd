import type { Page } from '@playwright/test';

import { buildTaskAttempts } from '../../fixtures/taskAttempts';
import { seedRecords } from './storage';

/** Stores `scores` for task 1, task 2 and so on, restarts the app and opens the Practice tab. */
export async function openPractice(page: Page, scores: number[] = []) {
  const entries = buildTaskAttempts(scores).map((attempt) => [
    `taskAttempt:${attempt.id}`,
    attempt,
  ]);
  await seedRecords(page, Object.fromEntries(entries));
  await page.getByRole('tab', { name: 'Practice' }).click();
}

export function getTaskCard(page: Page, order: number) {
  return page.getByRole('button', { name: new RegExp(`^Task ${order}:`) });
}
