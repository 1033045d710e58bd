import times from 'lodash/times';

import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { buySelectedPack, openStore } from '../support/browser/store';
import { getBalanceTenths } from '../support/server/accounts';
import { seedLedger } from '../support/server/seedLedger';

let email: string;

test.beforeEach(async ({ page }) => {
  email = await signUp(page);
  await openStore(page);
});

test('a purchase reaches the balance and the ledger', async ({ page }) => {
  await page.getByRole('radio', { name: /100 credits/ }).click();

  await buySelectedPack(page);

  await expect(page.getByText('+100')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: '103 credits' })).toBeVisible();
});

test('an app killed between payment and confirmation is credited at the next launch', async ({
  page,
}) => {
  await buySelectedPack(page, 'App is killed after paying');
  expect(await getBalanceTenths(email)).toBe(30);

  await page.reload();

  await expect(page.getByRole('button', { name: '33 credits' })).toBeVisible();
});

test('a pending payment is credited only once it completes', async ({ page }) => {
  await buySelectedPack(page, 'Payment is pending');
  await expect(page.getByText('Your payment is not complete yet')).toBeVisible();
  expect(await getBalanceTenths(email)).toBe(30);

  await page.reload();

  await expect(page.getByRole('button', { name: '33 credits' })).toBeVisible();
});

test('a purchase whose confirmation was lost is credited once', async ({ page }) => {
  await page.route('**/verifyPurchase', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await buySelectedPack(page);

  await page.getByRole('button', { name: 'Check now' }).click();

  await expect(page.getByText('Your new credits are in your balance')).toBeVisible();
  expect(await getBalanceTenths(email)).toBe(330);
});

test('a forged receipt credits nothing', async ({ page }) => {
  await buySelectedPack(page, 'Receipt is forged');

  await expect(page.getByText('The store could not confirm this purchase')).toBeVisible();
  expect(await getBalanceTenths(email)).toBe(30);
});

test('the ledger pages through entries that share one timestamp', async ({ page }) => {
  // Ties are ordered by descending id, which puts the analysis last.
  await seedLedger(email, [
    { reason: 'analysis', deltaTenths: -10, hoursAgo: 1 },
    ...times(70, () => ({ reason: 'refund', deltaTenths: 2, hoursAgo: 1 })),
  ]);

  await page.getByRole('button', { name: 'See all credit activity' }).click();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('Essay analysis')).toBeInViewport({ timeout: 500 });
  }).toPass();
});
