import { TRANSPORT_ESSAY } from '../fixtures/essays';
import { buildAnalysedEssay } from '../fixtures/records';
import { analyseEssay, writeEssay } from '../support/browser/editor';
import { expect, test } from '../support/browser/fixtures';
import { signInToSampleAccount } from '../support/browser/sampleAccount';
import { openSignIn, signOut, signUp } from '../support/browser/signIn';
import { readStoredCollection, seedEssays } from '../support/browser/storage';

test('acceptance check 7: Vocabulary lists a corrected misspelling, and the bank has grown', async ({
  page,
}) => {
  await signUp(page);
  await page.getByRole('tab', { name: 'Vocabulary' }).click();
  await expect(page.getByText('Grow your word bank')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await writeEssay(page, { title: 'Buses for my word bank', body: TRANSPORT_ESSAY });
  await analyseEssay(page);
  await expect(page.getByRole('img', { name: 'Score 72 of 100' })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await page.getByRole('tab', { name: 'Vocabulary' }).click();
  await page.getByRole('tab', { name: 'Spelling' }).click();

  await expect(page.getByText('recieve → receive')).toBeVisible();
  await expect(page.getByLabel(/^[1-9]\d* words in your bank$/)).toBeVisible();
});

test('a definition from the server is available offline after a restart', async ({
  page,
  context,
}) => {
  await signUp(page);
  await seedEssays(page, [buildAnalysedEssay()]);
  await page.getByRole('tab', { name: 'Vocabulary' }).click();
  await page.getByRole('button', { name: /^city, / }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await expect(page.getByText('Similar words')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Vocabulary' }).click();
  await context.setOffline(true);
  await page.getByRole('button', { name: /^city, / }).click();

  await expect(page.getByText('Similar words')).toBeVisible();
});

test('a card reviewed offline is no longer due after a restart', async ({ page, context }) => {
  await signUp(page);
  await seedEssays(page, [buildAnalysedEssay()]);
  await page.getByRole('button', { name: /^Review 2 mistakes/ }).waitFor();
  await context.setOffline(true);
  await page.getByRole('button', { name: /^Review 2 mistakes/ }).click();
  await page.getByRole('button', { name: 'Show answer' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await context.setOffline(false);
  await page.reload();

  await expect(page.getByRole('button', { name: /^Review 1 mistake/ })).toBeVisible();
});

test('a point on the score chart opens its essay', async ({ page }) => {
  await openSignIn(page);
  await signInToSampleAccount(page);
  await page.getByRole('button', { name: 'See stats' }).click();

  await page.getByRole('button', { name: /^My first job, score 63/ }).click();

  await expect(page.getByRole('img', { name: 'Score 63 of 100' })).toBeVisible();
});

test('opening the sample account again duplicates nothing', async ({ page }) => {
  const collectionNames = [
    'essay',
    'vocabularyContribution',
    'mistakeCards',
    'taskAttempt',
    'puzzleResult',
  ];
  const readCollections = () =>
    Promise.all(
      collectionNames.map(async (name) => new Set(await readStoredCollection(page, name))),
    );
  await openSignIn(page);
  await signInToSampleAccount(page);
  const expectedCollections = await readCollections();

  await signOut(page);
  await signInToSampleAccount(page);

  expect(await readCollections()).toEqual(expectedCollections);
});
