import { randomUUID } from 'node:crypto';

import { TRANSPORT_ESSAY } from '../fixtures/essays';
import { buildMarkedEssay } from '../fixtures/markedEssays';
import { analyseEssay, openFromHistory, writeEssay } from '../support/browser/editor';
import { seedAndOpenFeedback } from '../support/browser/feedback';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { getBalanceTenths, listLedgerEntries } from '../support/server/accounts';
import { listModelRequests, releaseModel, scriptModel } from '../support/server/modelScript';

const IELTS_CRITERIA = [
  'Task response',
  'Coherence and cohesion',
  'Lexical resource',
  'Grammatical range and accuracy',
  'Style not part of your band',
];

/** Signs up and sends TRANSPORT_ESSAY, as IELTS Task 2, to a model that follows `script`. */
async function submitEssay(page, script = {}) {
  const title = `Transport ${randomUUID()}`;
  await scriptModel(title, script);
  const email = await signUp(page);
  await writeEssay(page, { title, body: TRANSPORT_ESSAY, modeLabel: 'IELTS Task 2' });
  await analyseEssay(page);
  return { title, email };
}

async function listLedgerReasons(email) {
  return (await listLedgerEntries(email)).map(({ reason }) => reason);
}

test('acceptance check 3: an analysis shows the score, five criteria, a band and corrections', async ({
  page,
}) => {
  await submitEssay(page);

  await expect(page.getByRole('img', { name: 'Score 72 of 100' })).toBeVisible();
  for (const text of ['Band 6.5', ...IELTS_CRITERIA]) {
    await expect(page.getByText(text, { exact: true }).filter({ visible: true })).toHaveCount(1);
  }
  await page.getByRole('tab', { name: 'Corrections' }).click();
  await expect(page.getByLabel('Change “recieve” to “receive”')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: '2 credits' })).toBeVisible();
});

test('acceptance check 4: a model error fails the essay, refunds the credit and offers Retry', async ({
  page,
}) => {
  const { email } = await submitEssay(page, { outcome: 'error' });

  await expect(page.getByRole('button', { name: 'Retry' })).toBeEnabled();
  await expect(page.getByText('Your credit was returned')).toBeVisible();
  await expect(page.getByRole('button', { name: '3 credits' })).toBeVisible();
  expect(await listLedgerReasons(email)).toEqual(['signup', 'analysis', 'refund']);
});

test('Retry after a failure gives feedback for one credit', async ({ page }) => {
  const { title, email } = await submitEssay(page, { outcome: 'timeout' });
  await expect(page.getByText('took too long')).toBeVisible();
  await scriptModel(title, {});

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('img', { name: 'Score 72 of 100' })).toBeVisible();
  expect(await getBalanceTenths(email)).toBe(20);
});

test('a restart during an analysis recovers the result with one charge', async ({ page }) => {
  const { title, email } = await submitEssay(page, { isHeld: true });
  await expect.poll(() => listModelRequests(title)).toHaveLength(1);

  await page.reload();
  await openFromHistory(page, title);
  await expect(page.getByRole('progressbar', { name: 'Analysing' })).toBeVisible();
  await releaseModel(title);

  await expect(page.getByRole('img', { name: 'Score 72 of 100' })).toBeVisible();
  expect(await listLedgerReasons(email)).toEqual(['signup', 'analysis']);
  expect(await listModelRequests(title)).toHaveLength(1);
});

test('a revision with one accepted correction is compared with its parent', async ({ page }) => {
  const { title } = await submitEssay(page);
  await page.getByRole('button', { name: 'Revise' }).click();
  await page.getByRole('button', { name: 'Show 6 corrections' }).click();
  await page.getByRole('button', { name: 'Accept' }).click();
  await scriptModel(title, { score: 79 });
  await analyseEssay(page);

  await page.getByRole('button', { name: 'Compare versions' }).click();

  await expect(page.getByRole('heading', { name: 'Version 1 to version 2' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Up 7 points' })).toBeVisible();
  await expect(page.getByText('1 of 6 corrections fixed')).toBeVisible();
  await expect(page.getByLabel('(removed: enviroment) (added: environment)')).toBeVisible();
});

test('each selected mark stays in view above its panel on a small phone', async ({ page }) => {
  const essay = buildMarkedEssay({ body: TRANSPORT_ESSAY.replaceAll('\n\n', ' ') });
  await signUp(page);
  await seedAndOpenFeedback(page, [essay]);
  await page.setViewportSize({ width: 320, height: 568 });
  await page.getByRole('tab', { name: 'Corrections' }).click();
  await page.getByRole('button', { name: 'Show in essay: enviroment' }).click();

  for (const { original } of essay.feedback.corrections) {
    await expect(page.getByRole('link', { name: `: ${original}` })).toBeInViewport({ ratio: 1 });
    await page.getByRole('button', { name: /^(Next|Done)$/ }).click();
  }
});
