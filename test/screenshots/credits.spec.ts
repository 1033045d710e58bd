import { captureScreen } from '../support/browser/captureScreen';
import { expect, test } from '../support/browser/fixtures';
import { signUp } from '../support/browser/signIn';
import { buySelectedPack, openStore } from '../support/browser/store';
import { seedLedger } from '../support/server/seedLedger';

const LEDGER_QUERY_URL = /:runQuery/;

const PURCHASE_STATES = [
  { name: 'credited', outcomeLabel: 'Payment succeeds', text: '30 credits added' },
  { name: 'pending', outcomeLabel: 'Payment is pending', text: 'not complete yet' },
  { name: 'cancelled', outcomeLabel: 'Cancel', text: 'You paid nothing' },
  { name: 'declined', outcomeLabel: 'Card is declined', text: 'The payment did not work' },
  { name: 'refunded', outcomeLabel: 'Payment is refunded', text: 'no credits were added' },
  { name: 'paying', outcomeLabel: 'App is killed after paying', text: 'Waiting for the store' },
];

test('store', async ({ page }) => {
  await signUp(page);
  await openStore(page);
  await expect(page.getByText('Welcome gift')).toBeVisible();
  await captureScreen(page, 'store');

  await page.route('**/verifyPurchase', (route) => route.abort());
  await buySelectedPack(page);
  await expect(page.getByText('Your payment is safe')).toBeVisible();
  await captureScreen(page, 'store-unconfirmed');
});

for (const { name, outcomeLabel, text } of PURCHASE_STATES) {
  test(`store, ${name}`, async ({ page }) => {
    await signUp(page);
    await openStore(page);
    await buySelectedPack(page, outcomeLabel);
    await expect(page.getByText(text)).toBeVisible();
    await captureScreen(page, `store-${name}`);
  });
}

test('store, confirming', async ({ page }) => {
  await signUp(page);
  await page.route('**/verifyPurchase', () => {});
  await page.route(LEDGER_QUERY_URL, () => {});
  await openStore(page);
  await buySelectedPack(page);
  await expect(page.getByText('Adding your credits')).toBeVisible();
  await captureScreen(page, 'store-confirming');

  await page.getByRole('button', { name: 'See all credit activity' }).click();
  await captureScreen(page, 'credit-activity-loading');
});

test('store, unavailable', async ({ page }) => {
  await signUp(page);
  await openStore(page);
  await page.getByRole('button', { name: /^Buy / }).click();
  await captureScreen(page, 'local-store');

  await page.getByRole('button', { name: 'Store is unavailable' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await openStore(page);
  await expect(page.getByText('The store is not available')).toBeVisible();
  await captureScreen(page, 'store-unavailable');
});

test('store, offline', async ({ page, context }) => {
  await signUp(page);
  await openStore(page);
  await expect(page.getByText('Welcome gift')).toBeVisible();
  await context.setOffline(true);
  await expect(page.getByText('Connect to buy credits')).toBeVisible();
  await captureScreen(page, 'store-disconnected');

  await page.getByRole('button', { name: 'Back' }).click();
  await openStore(page);
  await captureScreen(page, 'store-offline');
});

test('credit activity', async ({ page }) => {
  await seedLedger(await signUp(page), [
    { reason: 'purchase', deltaTenths: 12_000, hoursAgo: 240 },
    { reason: 'analysis', deltaTenths: -10, hoursAgo: 25 },
    { reason: 'refund', deltaTenths: 10, hoursAgo: 24 },
    { reason: 'analysis', deltaTenths: -10, hoursAgo: 2 },
    { reason: 'chat', deltaTenths: -2, hoursAgo: 1 },
  ]);
  await page.reload();
  await openStore(page);
  await expect(page.getByText('Tutor message')).toBeVisible();
  await captureScreen(page, 'store-large-balance');

  await page.getByRole('button', { name: 'See all credit activity' }).click();
  await expect(page.getByText('Refund')).toBeVisible();
  await captureScreen(page, 'credit-activity');
});

test('credit activity, unreachable', async ({ page, context }) => {
  await signUp(page);
  await page.route(LEDGER_QUERY_URL, (route) => route.abort());
  await openStore(page);
  await page.getByRole('button', { name: 'See all credit activity' }).click();
  await expect(page.getByText('Your credits are safe')).toBeVisible();
  await captureScreen(page, 'credit-activity-error');

  await context.setOffline(true);
  await expect(page.getByRole('heading', { name: "You're offline" })).toBeVisible();
  await captureScreen(page, 'credit-activity-offline');
});
