import { screen, userEvent } from '@testing-library/react-native';

import {
  buildPurchase,
  createFakeBillingClient,
  STORE_PRODUCTS,
} from '../../../test/fakes/fakeBillingClient';
import { rejectWith, rejectWithNetworkError, stubCallable } from '../../../test/fakes/fakeFirebase';
import { buildProfile } from '../../../test/fixtures/records';
import { pressButton, renderApp, setIsOnline } from '../../../test/support/app/renderApp';
import { stubLedger } from '../../../test/support/app/stubLedger';
import { BillingError } from '../../services/billingClient';

let billingClient;
let verifyPurchase;

beforeEach(() => {
  billingClient = createFakeBillingClient();
  verifyPurchase = stubCallable('verifyPurchase', () => ({
    outcome: 'credited',
    creditedTenths: 300,
    balanceTenths: 330,
  }));
  stubLedger([{ reason: 'signup', deltaTenths: 30 }]);
});

function renderStore() {
  return renderApp({ route: 'Store', services: { billingClient } });
}

async function buyDefaultPack() {
  await renderStore();
  await pressButton('Buy 30 credits · £8.99');
}

it("shows a pack with the store's price, its price per essay and its saving", async () => {
  await renderStore();

  expect(await screen.findByRole('radio', { name: /100 credits/ })).toHaveTextContent(
    /£0\.20 an essay£19\.99Save 49%/,
  );
});

it("buys the selected pack with the account's token", async () => {
  await renderStore();
  await userEvent.press(await screen.findByRole('radio', { name: /10 credits/ }));

  await pressButton('Buy 10 credits · £3.99');

  expect(billingClient.buyProduct.mock.calls).toEqual([
    ['credits_10', '3f0c6a52-7c1e-4b8a-9d55-0a1b2c3d4e5f'],
  ]);
});

it('selects another pack when the store does not sell the default one', async () => {
  billingClient.listProducts.mockResolvedValue([STORE_PRODUCTS[2]]);

  await renderStore();

  expect(await screen.findByRole('radio', { name: /100 credits/ })).toBeChecked();
});

it("shows the server's current balance when it opens", async () => {
  await renderApp({ services: { billingClient } });
  await screen.findByRole('button', { name: '3 credits' });
  stubCallable('ensureProfile', () => buildProfile({ balanceTenths: 20 }));

  await pressButton('3 credits');

  expect(await screen.findByText('2 credits')).toBeOnTheScreen();
});

it('shows the new balance after a purchase', async () => {
  await buyDefaultPack();

  expect(await screen.findByRole('alert', { name: /30 credits added/ })).toBeOnTheScreen();
  expect(screen.getByText('33 credits')).toBeOnTheScreen();
});

it('allows no second payment while the server confirms the first', async () => {
  verifyPurchase.mockReturnValue(new Promise(() => {}));

  await buyDefaultPack();

  expect(await screen.findByRole('button', { name: 'Adding your credits…' })).toBeDisabled();
});

it.each([
  ['cancelled', /You paid nothing/],
  ['pending', /not complete yet/],
  ['failed', /The payment did not work/],
  ['unavailable', /cannot reach the store/],
])('explains a payment that ends as %s', async (failure, message) => {
  billingClient.buyProduct.mockRejectedValue(new BillingError(failure));

  await buyDefaultPack();

  expect(await screen.findByRole('alert', { name: message })).toBeOnTheScreen();
});

it('confirms a paid purchase on request after the server was unreachable', async () => {
  verifyPurchase.mockImplementationOnce(rejectWithNetworkError);
  await buyDefaultPack();
  billingClient.listUnfinishedPurchases.mockResolvedValue([buildPurchase()]);

  await pressButton('Check now');

  expect(await screen.findByText('33 credits')).toBeOnTheScreen();
});

it('says that an unconfirmed payment is safe while offline', async () => {
  verifyPurchase.mockImplementation(rejectWithNetworkError);
  await buyDefaultPack();

  await setIsOnline(false);

  expect(await screen.findByRole('alert', { name: /payment is safe/ })).toBeOnTheScreen();
});

it('credits an unfinished purchase at launch, before the Store is opened', async () => {
  billingClient.listUnfinishedPurchases.mockResolvedValue([buildPurchase()]);

  await renderApp({ services: { billingClient } });

  expect(await screen.findByRole('button', { name: '33 credits' })).toBeOnTheScreen();
});

it('credits an unfinished purchase on reconnection', async () => {
  await renderApp({ services: { billingClient } });
  await setIsOnline(false);
  billingClient.listUnfinishedPurchases.mockResolvedValue([buildPurchase()]);

  await setIsOnline(true);

  expect(await screen.findByRole('button', { name: '33 credits' })).toBeOnTheScreen();
});

it('says when an unfinished purchase belongs to another account', async () => {
  billingClient.listUnfinishedPurchases.mockResolvedValue([buildPurchase()]);
  verifyPurchase.mockImplementation(() => rejectWith({ reason: 'receipt-wrong-account' }));

  await renderStore();

  expect(await screen.findByRole('alert', { name: /another Greenpen account/ })).toBeOnTheScreen();
});

it('disables buying while offline', async () => {
  await renderStore();
  const buyButton = await screen.findByRole('button', { name: /^Buy/ });

  await setIsOnline(false);

  expect(buyButton).toBeDisabled();
});

it('says that the store is not available when it sells no pack', async () => {
  billingClient.listProducts.mockResolvedValue([]);

  await renderStore();

  expect(
    await screen.findByRole('heading', { name: 'The store is not available' }),
  ).toBeOnTheScreen();
});

it('loads the prices again after a failure', async () => {
  billingClient.listProducts.mockRejectedValueOnce(new BillingError('unavailable'));
  await renderStore();

  await pressButton('Try again');

  expect(await screen.findAllByRole('radio')).toHaveLength(3);
});
