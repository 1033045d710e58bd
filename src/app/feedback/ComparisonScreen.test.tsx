import { screen } from '@testing-library/react-native';

import { buildMarkedEssay, buildRevisedEssay } from '../../../test/fixtures/markedEssays';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';

async function openComparison(essays = [buildMarkedEssay(), buildRevisedEssay()]) {
  await renderApp({ route: 'Feedback', params: { essayId: 'essay-2' }, essays });
  await pressButton(/^Compare versions/);
  await screen.findByRole('heading', { name: 'What changed' });
}

it('shows the overall change', async () => {
  await openComparison();

  expect(screen.getByLabelText('Up 7 points')).toBeOnTheScreen();
});

it('shows the change of a criterion', async () => {
  await openComparison();

  expect(screen.getByText('69 to 87')).toBeOnTheScreen();
});

it('counts the fixed corrections', async () => {
  await openComparison();

  expect(screen.getByText('5 of 6 corrections fixed')).toBeOnTheScreen();
});

it('lists the unfixed corrections on request', async () => {
  await openComparison();

  await pressButton('Show 1 still to fix');

  expect(screen.getByLabelText('Change “big burden” to “heavy burden”')).toBeOnTheScreen();
});

it('reads removed and added words to a screen reader', async () => {
  await openComparison();

  expect(screen.getByLabelText(/tickets \(removed: are\) \(added: is\) a/)).toBeOnTheScreen();
});

it.each([
  [1, 'Score 72 of 100'],
  [2, 'Score 79 of 100'],
])('opens version %i', async (version, expectedScore) => {
  await openComparison();

  await pressButton(`Open version ${version}`);

  expect(await screen.findByRole('tab', { name: 'Overview' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: expectedScore })).toBeOnTheScreen();
});

it('still shows the changed words when the parent version is deleted', async () => {
  await openComparison([buildRevisedEssay()]);

  expect(screen.getByText(/The earlier version was deleted/)).toBeOnTheScreen();
  expect(screen.getByText('recieve')).toHaveStyle({ textDecorationLine: 'line-through' });
});
