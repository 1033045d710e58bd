import type { Page } from '@playwright/test';

import { buildEssayHistory } from '../fixtures/history';
import { buildAnalysedEssay } from '../fixtures/records';
import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import { signInToSampleAccount } from '../support/browser/sampleAccount';
import { openSignIn, signUp } from '../support/browser/signIn';
import { seedEssays, seedRecords } from '../support/browser/storage';

function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

function scrollToHeading(page: Page, name: string) {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

test.describe('the sample account', () => {
  test.beforeEach(async ({ page }) => {
    await openSignIn(page);
    await signInToSampleAccount(page);
  });

  test('stats', async ({ page }) => {
    await captureScreen(page, 'sample-home');
    await pressButton(page, 'See stats');
    await captureScreen(page, 'stats');
    await scrollToHeading(page, 'Most common mistakes');
    await captureScreen(page, 'stats-mistakes');
    await scrollToHeading(page, 'Spelling corrections');
    await captureScreen(page, 'stats-vocabulary');

    await pressButton(page, 'Filter: All modes');
    await captureScreen(page, 'stats-filter');
    await page.getByRole('radio', { name: /^Duolingo/ }).click();
    await page.getByLabel(/^Average score/).scrollIntoViewIfNeeded();
    await captureScreen(page, 'stats-1-point');
  });

  test('vocabulary', async ({ page }) => {
    await openTab(page, 'Vocabulary');
    await expect(page.getByText('words in your bank')).toBeVisible();
    await captureScreen(page, 'vocabulary');
    await openTab(page, 'Spelling');
    await captureScreen(page, 'vocabulary-spelling');
    await openTab(page, 'Word bank');
    await captureScreen(page, 'vocabulary-bank');
    await page.getByRole('textbox', { name: 'Search your words' }).fill('zebra');
    await captureScreen(page, 'vocabulary-no-match');
  });

  test('the word sheet', async ({ page, context }) => {
    await openTab(page, 'Vocabulary');
    await pressButton(page, /^city, /);
    await expect(page.getByText('What we send')).toBeVisible();
    await captureScreen(page, 'word-consent');
    await pressButton(page, 'Not now');
    await captureScreen(page, 'word-declined');
    await pressButton(page, 'Look up the meaning');
    await pressButton(page, 'Agree and continue');
    await expect(page.getByText('Similar words')).toBeVisible();
    await captureScreen(page, 'word-definition');

    await pressButton(page, 'Close');
    await context.setOffline(true);
    await pressButton(page, /^work, /);
    await expect(page.getByText(/The meaning will appear/)).toBeVisible();
    await captureScreen(page, 'word-offline');
  });
});

test('a new account', async ({ page }) => {
  await signUp(page);
  await openTab(page, 'Vocabulary');
  await expect(page.getByText('Grow your word bank')).toBeVisible();
  await captureScreen(page, 'vocabulary-empty');

  const puzzleResult = {
    id: 'play',
    puzzleId: 'easy-1',
    isSolved: true,
    moveCount: 3,
    createdAt: 1,
  };
  await seedRecords(page, { 'puzzleResult:play': puzzleResult });
  await pressButton(page, /^See stats/);
  await captureScreen(page, 'stats-0-points');

  await seedEssays(page, [buildAnalysedEssay({ id: 'first' }, { overall: 64 })]);
  await openTab(page, 'Vocabulary');
  await expect(page.getByText('words in your bank')).toBeVisible();
  await captureScreen(page, 'vocabulary-1-essay');
});

test('two scores and a goal', async ({ page }) => {
  await signUp(page);
  await seedEssays(page, buildEssayHistory(2));
  await pressButton(page, 'Set a goal');
  await pressButton(page, 'Add a date');
  await pressButton(page, 'Save goal');
  await pressButton(page, 'See stats');
  await captureScreen(page, 'stats-2-points');
});

test('1,000 essays', async ({ page }) => {
  const records = buildEssayHistory(1000).flatMap((essay, index) => {
    const { id, createdAt } = essay.feedback;
    const lemmaCounts = [
      ['internationalisation', 12],
      ['people', 9],
      [`word-${index}`, 2],
      [`term-${index % 400}`, 2],
    ];
    const spellingFixes = [
      { wrong: 'internationalisasion', right: 'internationalisation', count: 2 },
    ];
    return [
      [`essay:${essay.id}`, essay],
      [
        `vocabularyContribution:${id}`,
        { id, chainId: essay.id, createdAt, lemmaCounts, spellingFixes },
      ],
    ];
  });
  await signUp(page);
  await seedRecords(page, Object.fromEntries(records));

  await openTab(page, 'Vocabulary');
  await expect(page.getByText('words in your bank')).toBeVisible();
  await captureScreen(page, 'vocabulary-1000-essays');
  await openTab(page, 'Spelling');
  await captureScreen(page, 'vocabulary-long-spelling');
  await openTab(page, 'Home');
  await pressButton(page, 'See stats');
  await captureScreen(page, 'stats-1000-points');
  await pressButton(page, /^50 essays, .* Today$/);
  await captureScreen(page, 'stats-point-essays');
});
