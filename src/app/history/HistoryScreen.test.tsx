import { screen, userEvent } from '@testing-library/react-native';

import { buildAnalysedEssay, buildEssay } from '../../../test/fixtures/records';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';

const ESSAYS = [
  buildAnalysedEssay({ id: 'transport', title: 'Transport' }),
  buildEssay({ id: 'museums', title: 'Museums', mode: 'general' }),
];
const VERSIONS = [1, 2].map((version) =>
  buildAnalysedEssay({ id: `v${version}`, title: `Draft ${version}`, chainId: 'chain', version }),
);

function listRowTitles() {
  return screen
    .queryAllByRole('button', { name: / · Today.*, / })
    .map((row) => row.props.accessibilityLabel.split(',')[0]);
}

it('offers a first essay when there are none', async () => {
  await renderApp({ tab: 'History' });

  expect(await screen.findByRole('button', { name: 'Write an essay' })).toBeOnTheScreen();
});

it('shows the title, mode, date and score of an essay', async () => {
  await renderApp({ tab: 'History', essays: ESSAYS });

  expect(
    await screen.findByRole('button', { name: 'Transport, IELTS Task 2 · Today, score 72' }),
  ).toBeOnTheScreen();
});

it('filters by mode', async () => {
  await renderApp({ tab: 'History', essays: ESSAYS });

  await userEvent.press(await screen.findByRole('radio', { name: 'General' }));

  expect(listRowTitles()).toEqual(['Museums']);
});

it('finds a title from a misspelled search', async () => {
  await renderApp({ tab: 'History', essays: ESSAYS });

  await userEvent.paste(await screen.findByLabelText('Search by title'), 'transprot');

  expect(listRowTitles()).toEqual(['Transport']);
});

it('keeps the essay when the deletion is cancelled', async () => {
  await renderApp({ tab: 'History', essays: ESSAYS });

  await pressButton('Delete Museums');
  await pressButton('Cancel');

  expect(listRowTitles()).toContain('Museums');
});

it('shows only the latest version until the row is expanded', async () => {
  await renderApp({ tab: 'History', essays: VERSIONS });

  await screen.findByRole('button', { name: 'Show 1 earlier version' });

  expect(listRowTitles()).toEqual(['Draft 2']);
});

it('deletes only the version that the confirmation names', async () => {
  await renderApp({ tab: 'History', essays: VERSIONS });
  await pressButton('Show 1 earlier version');
  await pressButton('Edit');

  await pressButton('Delete Draft 1');
  await screen.findByRole('heading', { name: 'Delete version 1?' });
  await pressButton('Delete');

  expect(listRowTitles()).toEqual(['Draft 2']);
});
