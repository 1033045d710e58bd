import { randomUUID } from 'node:crypto';

import { summariseEssay } from '../../src/domain/essaySummary';
import { DEFAULT_PREFERENCES } from '../../src/domain/preferences';
import { CANNED_SOURCE_MATERIALS } from '../fakes/cannedOutputs';
import { ARABIC_EXPLANATION, buildMarkedEssay, buildRevisedEssay } from '../fixtures/markedEssays';
import { buildEssay } from '../fixtures/records';
import { captureScreen } from '../support/browser/captureScreen';
import { openFromHistory } from '../support/browser/editor';
import { exportPdf, seedAndOpenFeedback } from '../support/browser/feedback';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { seedRecords } from '../support/browser/storage';
import { setBalanceTenths } from '../support/server/accounts';

const TIMER = { startedAt: 0, durationSeconds: 2400, stoppedAt: 32 * 60_000 };

function scrollToTop(locator) {
  return locator.evaluate((element: Element) => element.scrollIntoView());
}

test('feedback overview', async ({ page }) => {
  await signUp(page);
  const goal = { mode: 'ielts_t2', targetOverall: 75 };
  await seedRecords(page, { preferences: { ...DEFAULT_PREFERENCES, goal } });
  await seedAndOpenFeedback(page, [buildMarkedEssay({ timer: TIMER })]);
  await captureScreen(page, 'feedback-overview');

  await scrollToTop(page.getByRole('heading', { name: 'Strengths' }));
  await captureScreen(page, 'feedback-comments');

  await page.getByRole('button', { name: 'Report this feedback' }).click();
  await captureScreen(page, 'feedback-report');

  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Thank you')).toBeVisible();
  await captureScreen(page, 'feedback-report-sent');
});

test('feedback corrections', async ({ page }) => {
  await signUp(page);
  await seedAndOpenFeedback(page, [buildMarkedEssay({ timer: TIMER })]);
  await page.getByRole('tab', { name: 'Essay' }).click();
  await captureScreen(page, 'feedback-essay');

  await page.getByRole('link', { name: 'Grammar: are' }).click();
  await captureScreen(page, 'feedback-essay-selected');

  await page.getByRole('tab', { name: 'Corrections' }).click();
  await captureScreen(page, 'feedback-corrections');
  await exportPdf(page, 'screenshots/feedback.pdf');
});

test('feedback with a long title, no band and no corrections', async ({ page }) => {
  const title = 'Why every city in the world should make its buses, trams and trains free';
  await signUp(page);
  await seedAndOpenFeedback(page, [
    buildMarkedEssay(
      { title, mode: 'college', taskId: 'task-1' },
      { overall: 100, corrections: [] },
    ),
  ]);
  await captureScreen(page, 'feedback-task');

  await page.getByRole('tab', { name: 'Corrections' }).click();
  await captureScreen(page, 'feedback-no-corrections');
});

test('feedback in Arabic', async ({ page }) => {
  const comments = [ARABIC_EXPLANATION];
  const essay = buildMarkedEssay(
    { sourceMaterial: CANNED_SOURCE_MATERIALS.chart },
    { strengths: comments, weaknesses: comments, suggestions: comments },
  );
  for (const criterion of essay.feedback.criteria) criterion.comment = ARABIC_EXPLANATION;
  for (const correction of essay.feedback.corrections) correction.explanation = ARABIC_EXPLANATION;
  await signUp(page);
  await seedAndOpenFeedback(page, [essay]);
  await captureScreen(page, 'feedback-arabic');
  await exportPdf(page, 'screenshots/feedback-arabic.pdf');
});

test('feedback while analysing', async ({ page, context }) => {
  const essay = buildEssay({ status: 'analysing', pendingRequestId: randomUUID() });
  await signUp(page);
  await page.route('**/analyseEssay', () => {});
  await seedAndOpenFeedback(page, [essay]);
  await page.clock.setFixedTime(essay.updatedAt);
  await captureScreen(page, 'feedback-analysing');

  await page.clock.setFixedTime(essay.updatedAt + 40_000);
  await expect(page.getByText('Still reading')).toBeVisible();
  await captureScreen(page, 'feedback-analysing-slow');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'feedback-analysing-offline');
});

test('feedback after a failure', async ({ page, context }) => {
  await signUp(page);
  await seedAndOpenFeedback(page, [
    buildEssay({ status: 'failed', failureReason: 'model-timeout' }),
  ]);
  await captureScreen(page, 'feedback-failed');

  await context.setOffline(true);
  await expect(page.getByText('Connect to try again')).toBeVisible();
  await captureScreen(page, 'feedback-failed-offline');
});

test('feedback refused for lack of credits', async ({ page }) => {
  await setBalanceTenths(await signUp(page), 4);
  await seedAndOpenFeedback(page, [
    buildEssay({ status: 'failed', failureReason: 'insufficient-credits' }),
  ]);
  await expect(page.getByRole('button', { name: 'Get credits' })).toBeVisible();
  await captureScreen(page, 'feedback-no-credits');
});

test('feedback for an unreadable essay', async ({ page }) => {
  const essay = buildMarkedEssay();
  await signUp(page);
  await seedRecords(page, {
    [`essay:${essay.id}`]: {},
    [`essaySummary:${essay.id}`]: summariseEssay(essay),
  });
  await openFromHistory(page, essay.title);
  await expect(page.getByText('We cannot find this essay')).toBeVisible();
  await captureScreen(page, 'feedback-missing');
});

test('feedback after a failed export', async ({ page }) => {
  await page.addInitScript(() => {
    window.print = () => {
      throw new Error('printing failed');
    };
  });
  await signUp(page);
  await seedAndOpenFeedback(page, [buildMarkedEssay()]);
  await page.getByRole('button', { name: 'Export PDF' }).click();
  await expect(page.getByText('We could not make the PDF')).toBeVisible();
  await captureScreen(page, 'feedback-export-failed');
});

test('comparison', async ({ page }) => {
  await signUp(page);
  await seedAndOpenFeedback(page, [buildMarkedEssay(), buildRevisedEssay()]);
  await captureScreen(page, 'feedback-revision');

  await page.getByRole('button', { name: 'Compare versions' }).click();
  await captureScreen(page, 'comparison');

  await page.getByRole('button', { name: 'Show 1 still to fix' }).click();
  await scrollToTop(page.getByText('5 of 6 corrections fixed').locator('..'));
  await captureScreen(page, 'comparison-unfixed');

  await scrollToTop(page.getByText('Secondly, the price'));
  await captureScreen(page, 'comparison-diff');
});

test('comparison with a deleted version', async ({ page }) => {
  await signUp(page);
  await seedAndOpenFeedback(page, [buildRevisedEssay()]);
  await page.getByRole('button', { name: 'Compare versions' }).click();
  await captureScreen(page, 'comparison-deleted-version');
});
