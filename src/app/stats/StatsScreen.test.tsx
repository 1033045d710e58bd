import { screen, userEvent } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';

import { buildEssayHistory } from '../../../test/fixtures/history';
import { buildAnalysedEssay, buildEssay } from '../../../test/fixtures/records';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';
import { seedResults } from '../../../test/support/app/seedResults';

const GOAL = { mode: 'ielts_t2', targetOverall: 75 };
const ESSAYS = [
  buildAnalysedEssay(
    { id: 'job', title: 'My job', mode: 'general', createdAt: subDays(Date.now(), 1).getTime() },
    { overall: 56 },
  ),
  buildAnalysedEssay({ id: 'transport', title: 'Transport' }, { overall: 72 }),
];

async function filterByMode(label: RegExp) {
  await pressButton('Filter: All modes');
  await userEvent.press(await screen.findByRole('radio', { name: label }));
}

it('offers a first essay when there are no scores', async () => {
  await renderApp({ route: 'Stats' });

  expect(await screen.findByRole('button', { name: 'Write an essay' })).toBeOnTheScreen();
});

it('leaves drafts out of the average and the count', async () => {
  await renderApp({ route: 'Stats', essays: [...ESSAYS, buildEssay()] });

  expect(await screen.findByLabelText('Average score: 64')).toBeOnTheScreen();
  expect(screen.getByLabelText('2 essays scored')).toBeOnTheScreen();
});

it('describes the chart and its goal line in words', async () => {
  await renderApp({ route: 'Stats', essays: ESSAYS, preferences: { goal: GOAL } });

  expect(
    await screen.findByLabelText('Your scores went from 56 to 72. Goal: band 7.0'),
  ).toBeOnTheScreen();
});

it('opens an essay from its point', async () => {
  await renderApp({ route: 'Stats', essays: ESSAYS });

  await pressButton('My job, score 56, Yesterday');

  expect(await screen.findByLabelText('Score 56 of 100')).toBeOnTheScreen();
});

it('opens an essay from a point that averages several', async () => {
  await renderApp({ route: 'Stats', essays: buildEssayHistory(60) });
  const [firstPoint] = await screen.findAllByRole('button', { name: /^3 essays, average/ });
  await userEvent.press(firstPoint);

  await pressButton(/Essay 1/);

  expect(await screen.findByLabelText('Score 50 of 100')).toBeOnTheScreen();
});

it('filters the figures by mode', async () => {
  await renderApp({ route: 'Stats', essays: ESSAYS });

  await filterByMode(/^IELTS Task 2/);

  expect(screen.getByLabelText('Average score: 72')).toBeOnTheScreen();
  expect(screen.getByText('Lexical resource')).toBeOnTheScreen();
});

it('hides the goal line for a mode that the goal does not cover', async () => {
  await renderApp({ route: 'Stats', essays: ESSAYS, preferences: { goal: GOAL } });

  await filterByMode(/^General/);

  expect(screen.getByLabelText('Your first score is 56')).toBeOnTheScreen();
});

it('shows each common mistake per 100 words', async () => {
  await renderApp({ route: 'Stats', essays: ESSAYS });

  expect(await screen.findByText('Agreement (2)')).toBeOnTheScreen();
  expect(screen.getAllByText('0.4 per 100 words')).toHaveLength(2);
});

it('shows the spelling corrections', async () => {
  await seedResults(ESSAYS);
  await renderApp({ route: 'Stats' });

  expect(await screen.findByLabelText('recieve, corrected to receive, 2 times')).toBeOnTheScreen();
});
