import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { rejectWithNetworkError, stubCallable } from '../../../test/fakes/fakeFirebase';
import { buildAnalysedEssay, buildEssay } from '../../../test/fixtures/records';
import { seedAccount } from '../../../test/support/app/account';
import { launchApp, pressButton, renderApp } from '../../../test/support/app/renderApp';

const ESSAYS = [
  buildAnalysedEssay({ id: 'first', createdAt: Date.now() - 1000 }, { overall: 56 }),
  buildAnalysedEssay({ id: 'second' }, { overall: 72 }),
];

it('invites a new user to write', async () => {
  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Write your first essay' })).toBeOnTheScreen();
});

it('shows the last score', async () => {
  await renderApp({ essays: ESSAYS });

  expect(await screen.findByLabelText('Score 72 of 100')).toBeOnTheScreen();
});

it('shows the average score', async () => {
  await renderApp({ essays: ESSAYS });

  expect(await screen.findByText('Average 64')).toBeOnTheScreen();
});

it('shows a streak from the second consecutive day', async () => {
  const yesterdaysEssay = buildAnalysedEssay({ createdAt: subDays(Date.now(), 1).getTime() });

  await renderApp({ essays: [yesterdaysEssay, buildAnalysedEssay({ id: 'today' })] });

  expect(await screen.findByText('2 essays in the last 7 days')).toBeOnTheScreen();
  expect(screen.getByText('2-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today: 1 essay')).toBeOnTheScreen();
});

it('calls one day no streak', async () => {
  await renderApp({ essays: [buildAnalysedEssay()] });

  await screen.findByText('1 essay in the last 7 days');

  expect(screen.queryByText(/streak/)).not.toBeOnTheScreen();
});

it('shows a draft that was saved while the Editor covered it', async () => {
  await renderApp();
  await pressButton('New essay');
  await userEvent.paste(await screen.findByLabelText('Title'), 'Museums');

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /^Museums/ })).toBeOnTheScreen();
});

it('reopens the latest draft', async () => {
  await renderApp({ essays: [buildEssay({ title: 'Museums' })] });

  await pressButton(/^Museums/);

  expect(await screen.findByDisplayValue('Museums')).toBeOnTheScreen();
});

it('shows the cached balance when the server is unreachable', async () => {
  await seedAccount({ profile: { balanceTenths: 74 } });
  stubCallable('ensureProfile', rejectWithNetworkError);

  await launchApp();

  expect(await screen.findByRole('button', { name: '7.4 credits' })).toBeOnTheScreen();
});

it('tells the user about a damaged record', async () => {
  await AsyncStorage.setItem('greenpen:user:user-1:essay:damaged', '{');

  await renderApp();

  expect(await screen.findByRole('alert', { name: /damaged/ })).toBeOnTheScreen();
});

it('asks for an update when a newer release wrote the storage', async () => {
  await AsyncStorage.setItem('greenpen:device:formatVersion', '2');

  await renderApp();

  expect(await screen.findByRole('heading', { name: 'Please update Greenpen' })).toBeOnTheScreen();
});
