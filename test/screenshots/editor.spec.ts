import { findTask } from '../../src/content/tasks';
import { createTaskDraft } from '../../src/domain/editor/drafts';
import { TRANSPORT_ESSAY } from '../fixtures/essays';
import { buildAnalysedEssay, buildEssay } from '../fixtures/records';
import { captureScreen } from '../support/browser/captureScreen';
import { getEssayInput, openFromHistory, writeEssay } from '../support/browser/editor';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { seedEssays } from '../support/browser/storage';
import { consumePromptQuota, setBalanceTenths } from '../support/server/accounts';

const DRAFT_WITH_MISTAKES =
  'Traffic is one of the biggest problems in modern cities. In my opinion, free buses would protect the enviroment and help families on low incomes.\n\nFirstly, when travel costs nothing, more people leave their their cars at home. This means cleaner air and quieter streets for evryone who lives there.';

async function openEssay(page, essay) {
  await seedEssays(page, [essay]);
  await openFromHistory(page, essay.title);
}

test('new essay', async ({ page, context }) => {
  await signUp(page);
  await page.getByRole('button', { name: 'New essay' }).click();
  await expect(getEssayInput(page)).toBeVisible();
  await captureScreen(page, 'editor-empty');

  await page.getByRole('button', { name: /^Mode:/ }).click();
  await captureScreen(page, 'editor-modes');

  await page.getByRole('radio', { name: /^Duolingo/ }).click();
  await page.getByRole('button', { name: /Add the question/ }).click();
  await context.setOffline(true);
  await captureScreen(page, 'editor-offline');
});

test('hints', async ({ page }) => {
  await signUp(page);
  await openEssay(page, buildEssay({ body: DRAFT_WITH_MISTAKES }));
  await expect(page.getByRole('button', { name: 'Show 3 hints' })).toBeVisible();
  await captureScreen(page, 'editor-marks');

  await page.getByRole('button', { name: 'Show 3 hints' }).click();
  await captureScreen(page, 'editor-hint-spelling');

  await page.getByRole('button', { name: 'Next hint' }).click();
  await captureScreen(page, 'editor-hint-repeated');

  await getEssayInput(page).fill(DRAFT_WITH_MISTAKES.replace(/\.\s+/g, ', and ').toLowerCase());
  await expect(page.getByRole('button', { name: 'Show 4 hints' })).toBeVisible();
  await captureScreen(page, 'editor-long-sentence');

  await page.getByRole('button', { name: 'Show 4 hints' }).click();
  await captureScreen(page, 'editor-hint-long-sentence');
});

test('limits', async ({ page }) => {
  await setBalanceTenths(await signUp(page), 4);
  await openEssay(
    page,
    buildEssay({
      title: 'Why every large city should make its buses, trams and trains free for everyone',
      mode: 'college',
    }),
  );
  await expect(page.getByRole('button', { name: 'Get credits' })).toBeVisible();
  await captureScreen(page, 'editor-no-credits');

  await getEssayInput(page).fill(`${TRANSPORT_ESSAY}\n\n`.repeat(7));
  await page.getByRole('textbox', { name: 'Title' }).fill('a'.repeat(201));
  await expect(page.getByRole('button', { name: /^Show \d\d hints/ })).toBeVisible();
  await captureScreen(page, 'editor-too-long');
});

test('failed save', async ({ page }) => {
  await signUp(page);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
  await writeEssay(page, { title: 'Free public transport', body: DRAFT_WITH_MISTAKES });
  await page.getByRole('button', { name: 'OK' }).click();
  await captureScreen(page, 'editor-not-saved');

  await page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(page, 'editor-leave');
});

test('revision', async ({ page }) => {
  await signUp(page);
  await openEssay(page, buildAnalysedEssay());
  await page.getByRole('button', { name: 'Revise' }).click();
  await expect(getEssayInput(page)).toBeVisible();
  await captureScreen(page, 'editor-revision');

  await page.getByRole('button', { name: 'Show 2 corrections' }).click();
  await captureScreen(page, 'editor-correction');
});

test('prompt generator', async ({ page }) => {
  const email = await signUp(page);
  await writeEssay(page, { title: '', body: '', modeLabel: 'IELTS Task 1' });
  await page.getByRole('button', { name: 'Prompt generator' }).click();
  await captureScreen(page, 'editor-prompt-options');

  await page.getByRole('button', { name: 'Generate prompt' }).click();
  await expect(page.getByRole('button', { name: 'Use prompt' })).toBeVisible();
  await captureScreen(page, 'editor-prompt-preview');

  await page.getByRole('button', { name: 'Use prompt' }).click();
  await consumePromptQuota(email, 9);
  await page.getByRole('button', { name: 'Prompt generator' }).click();
  await page.getByRole('button', { name: 'Generate prompt' }).click();
  await expect(page.getByText("today's limit")).toBeVisible();
  await captureScreen(page, 'editor-prompt-limit');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: /^Show (chart|notes)/ }).click();
  await page.getByRole('button', { name: 'Remove this material' }).click();
  await captureScreen(page, 'editor-remove-material');
});

test('timed task', async ({ page }) => {
  const task = findTask('task-11');
  const startedAt = Date.now();
  await signUp(page);
  await openEssay(page, createTaskDraft('essay-1', task, startedAt));
  await getEssayInput(page).fill('The chart compares two groups. Overall, the largest change is');
  await page.getByRole('button', { name: 'Show chart' }).click();
  await captureScreen(page, 'editor-source-material');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Timed writing' }).click();
  await captureScreen(page, 'editor-timer-options');

  await page.clock.setFixedTime(startedAt);
  await page.getByRole('button', { name: 'Start timer' }).click();
  await captureScreen(page, 'editor-timer-running');

  await page.clock.setFixedTime(startedAt + task.minutes * 60_000);
  await expect(page.getByText('Time is up')).toBeVisible();
  await page.getByRole('button', { name: 'Question' }).click();
  await captureScreen(page, 'editor-timer-ended');
});
