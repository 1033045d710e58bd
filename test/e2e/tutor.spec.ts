import { randomUUID } from 'node:crypto';

import { TRANSPORT_ESSAY } from '../fixtures/essays';
import { buildMarkedEssay } from '../fixtures/markedEssays';
import { analyseEssay, writeEssay } from '../support/browser/editor';
import { seedAndOpenFeedback, sendMessage } from '../support/browser/feedback';
import { expect, test } from '../support/browser/fixtures';
import { pressButton } from '../support/browser/pressButton';
import { signUp } from '../support/browser/signIn';
import { readStoredCollection } from '../support/browser/storage';
import { getBalanceTenths } from '../support/server/accounts';
import { listModelRequests, releaseModel, scriptModel } from '../support/server/modelScript';

function getReplies(page) {
  return page.getByText('one main idea');
}

async function askAboutEssay(page, question) {
  await signUp(page);
  await seedAndOpenFeedback(page, [buildMarkedEssay()]);
  await pressButton(page, 'Ask tutor');
  await sendMessage(page, question);
  await expect(getReplies(page)).toHaveCount(1);
}

test('acceptance check 12: deleting an essay removes it from History with its thread', async ({
  page,
}) => {
  await askAboutEssay(page, 'Is my conclusion clear?');
  expect(await readStoredCollection(page, 'chatMessage')).toHaveLength(2);
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit');
  await pressButton(page, 'Delete Free public transport');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Write an essay' })).toBeVisible();
  expect(await readStoredCollection(page, 'essay')).toEqual([]);
  expect(await readStoredCollection(page, 'chatMessage')).toEqual([]);
});

test('the model sees the essay and its feedback', async ({ page }) => {
  const question = `Question ${randomUUID()}`;
  await scriptModel(question, {});

  await askAboutEssay(page, question);

  expect(await listModelRequests(question)).toMatchObject([
    { essay: { body: TRANSPORT_ESSAY, feedback: { overall: 72 } } },
  ]);
});

test('a restart while the tutor is typing recovers the reply with one charge', async ({ page }) => {
  const question = `Question ${randomUUID()}`;
  await scriptModel(question, { isHeld: true });
  const email = await signUp(page);
  await pressButton(page, /^Ask the tutor/);
  await sendMessage(page, question);
  await expect.poll(() => listModelRequests(question)).toHaveLength(1);

  await page.reload();
  await releaseModel(question);
  await pressButton(page, /^Ask the tutor/);

  await expect(getReplies(page)).toHaveCount(1);
  expect(await getBalanceTenths(email)).toBe(28);
});

test('ten messages leave exactly 1 credit, which pays for an analysis', async ({ page }) => {
  const email = await signUp(page);
  await pressButton(page, /^Ask the tutor/);
  for (let count = 1; count <= 10; count += 1) {
    await sendMessage(page, `Question ${count}`);
    await expect(getReplies(page).nth(count - 1)).toBeInViewport();
  }
  await expect(page.getByRole('button', { name: '1 credit', exact: true })).toBeVisible();
  await pressButton(page, 'Back');

  await writeEssay(page, { title: 'My last credit', body: TRANSPORT_ESSAY });
  await analyseEssay(page);

  await expect(page.getByRole('img', { name: 'Score 72 of 100' })).toBeVisible();
  expect(await getBalanceTenths(email)).toBe(0);
});
