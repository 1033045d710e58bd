import { buildAnalysedEssay, buildEssay } from '../fixtures/records';
import { expect, test } from '../support/browser/fixtures';
import { swipeLeft } from '../support/browser/gestures';
import { signUp } from '../support/browser/signIn';
import { seedEssays } from '../support/browser/storage';

test('a swipe and a confirmation delete an essay', async ({ page }) => {
  await signUp(page);
  await seedEssays(page, [buildAnalysedEssay({ title: 'Transport' })]);
  await page.getByRole('tab', { name: 'History' }).click();

  await swipeLeft(page.getByRole('button', { name: /^Transport/ }));
  await page.getByRole('button', { name: 'Delete Transport' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'No essays yet' })).toBeVisible();
});

test('200 essays of 15 KB all load after a restart', async ({ page }) => {
  const essays = Array.from({ length: 200 }, (_, index) =>
    buildEssay({ id: `essay-${index}`, body: 'word '.repeat(3000) }),
  );
  await signUp(page);
  await seedEssays(page, essays);

  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('textbox', { name: 'Search by title' }).fill('transport');

  await expect(page.getByRole('heading', { name: '200 results' })).toBeVisible();
});

test('scrolling reaches the oldest of 120 essays', async ({ page }) => {
  const essays = Array.from({ length: 120 }, (_, index) =>
    buildEssay({ id: `essay-${index}`, title: `Essay ${index}`, createdAt: index }),
  );
  await signUp(page);
  await seedEssays(page, essays);
  await page.getByRole('tab', { name: 'History' }).click();
  await page.getByRole('button', { name: /^Essay 118,/ }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByRole('button', { name: /^Essay 0,/ })).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 30_000 });
});
