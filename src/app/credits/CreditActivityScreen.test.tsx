import { fireEventAsync, screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { pressButton, renderApp, setIsOnline } from '../../../test/support/app/renderApp';
import { buildLedgerSnapshot, stubLedger } from '../../../test/support/app/stubLedger';

const FULL_PAGE = buildLedgerSnapshot(times(30, () => ({})));

async function scrollToEnd() {
  const [row] = await screen.findAllByText('Essay analysis');
  await fireEventAsync.scroll(row, {
    nativeEvent: {
      contentOffset: { x: 0, y: 600 },
      contentSize: { width: 390, height: 2200 },
      layoutMeasurement: { width: 390, height: 1600 },
    },
  });
}

it('shows each amount in credits with its sign', async () => {
  stubLedger([
    { reason: 'chat', deltaTenths: -2 },
    { reason: 'purchase', deltaTenths: 10_000 },
  ]);

  await renderApp({ route: 'CreditActivity' });

  expect(await screen.findByText('−0.2')).toBeOnTheScreen();
  expect(screen.getByText('+1,000')).toBeOnTheScreen();
});

it('puts one heading above each day', async () => {
  stubLedger([{}, {}, { createdAt: new Date(2020, 2, 14, 12).getTime() }]);

  await renderApp({ route: 'CreditActivity' });

  expect(await screen.findAllByRole('heading', { name: /^(Today|14 Mar 2020)$/ })).toHaveLength(2);
});

it('loads the next page at the end of the list', async () => {
  stubLedger([{ reason: 'signup', deltaTenths: 30 }]).mockResolvedValueOnce(FULL_PAGE);
  await renderApp({ route: 'CreditActivity' });

  await scrollToEnd();

  expect(await screen.findByText('Welcome gift')).toBeOnTheScreen();
});

it('retries a next page that failed', async () => {
  stubLedger([{ reason: 'signup', deltaTenths: 30 }])
    .mockResolvedValueOnce(FULL_PAGE)
    .mockRejectedValueOnce({ code: 'unknown' });
  await renderApp({ route: 'CreditActivity' });
  await scrollToEnd();

  await pressButton('Retry');

  expect(await screen.findByText('Welcome gift')).toBeOnTheScreen();
});

describe('after the first page fails', () => {
  beforeEach(async () => {
    stubLedger([{}]).mockRejectedValueOnce({ code: 'unknown' });
    await renderApp({ route: 'CreditActivity' });
  });

  it('loads it again on request', async () => {
    await pressButton('Try again');

    expect(await screen.findByText('Essay analysis')).toBeOnTheScreen();
  });

  it('says so when the user is offline', async () => {
    await setIsOnline(false);

    expect(screen.getByRole('heading', { name: "You're offline" })).toBeOnTheScreen();
  });

  it('loads it again on reconnection', async () => {
    await setIsOnline(false);

    await setIsOnline(true);

    expect(await screen.findByText('Essay analysis')).toBeOnTheScreen();
  });
});
