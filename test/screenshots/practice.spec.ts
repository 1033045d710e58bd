import type { Locator } from '@playwright/test';

import { buildAnalysedEssay, buildEssay } from '../fixtures/records';
import { captureScreen } from '../support/browser/captureScreen';
import { openFromHistory } from '../support/browser/editor';
import { seedAndOpenFeedback } from '../support/browser/feedback';
import { expect, test } from '../support/browser/fixtures';
import { getTaskCard, openPractice } from '../support/browser/practice';
import { pressButton } from '../support/browser/pressButton';
import { signUp } from '../support/browser/signIn';
import { seedEssays } from '../support/browser/storage';

const CROWDED_CHART = {
  kind: 'chart',
  title: 'Passengers by region and type of ticket, with the most categories and series allowed',
  unit: 'passengers',
  categories: [
    'The north, including the islands',
    'North-east',
    'East',
    'South-east',
    'South',
    'South-west',
    'West',
    'Centre',
  ],
  series: ['Season tickets bought by employers', 'Singles', 'Returns', 'Concessions'].map(
    (name, seriesIndex) => ({
      name,
      values: [9, 4, 0, 6, 2, 8, 5, 1].map(
        (value, index) => value * 1_234_567 + seriesIndex * index * 456_789,
      ),
    }),
  ),
};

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
  await pressButton(page, /^Beginner/);
  await captureScreen(page, 'practice-expanded-level');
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
  await getTaskCard(page, 3).click();
  await captureScreen(page, 'task-locked');

  await openPractice(page, Array(10).fill(60));
  await getTaskCard(page, 11).click();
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
    await getTaskCard(page, order).click();
    await scrollToTopOf(page.getByRole('heading').nth(2));
    await captureScreen(page, `material-${name}`);
  });
}

for (const chartType of ['bar', 'line', 'pie', 'table']) {
  test(`crowded source material: ${chartType}`, async ({ page }) => {
    await seedEssays(page, [
      buildEssay({
        title: 'Passengers',
        mode: 'ielts_t1',
        promptText: '',
        sourceMaterial: { ...CROWDED_CHART, chartType },
      }),
    ]);
    await openFromHistory(page, 'Passengers');
    await pressButton(page, /^Show (chart|table)/);
    await captureScreen(page, `material-crowded-${chartType}`);
  });
}

test('source material: lecture', async ({ page }) => {
  await openPractice(page, Array(11).fill(60));
  await getTaskCard(page, 12).click();
  await scrollToTopOf(page.getByText(/^Third, they give wildlife/));
  await captureScreen(page, 'material-lecture');

  await pressButton(page, 'Show transcript');
  await captureScreen(page, 'material-transcript');
});

for (const { name, order, overall, expectedText } of [
  { name: 'below-pass-mark', order: 1, overall: 44, expectedText: 'Revisions count too' },
  { name: 'task-unlocked', order: 1, overall: 55, expectedText: 'Task 1 passed!' },
  { name: 'level-complete', order: 16, overall: 68, expectedText: 'Intermediate level complete!' },
]) {
  test(`a task's result: ${name}`, async ({ page }) => {
    await seedAndOpenFeedback(page, [buildAnalysedEssay({ taskId: `task-${order}` }, { overall })]);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `task-result-${name}`);
  });
}
