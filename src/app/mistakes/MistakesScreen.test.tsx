import { screen, userEvent } from '@testing-library/react-native';
import range from 'lodash/range';

import { buildMarkedEssay } from '../../../test/fixtures/markedEssay';
import { buildAnalysedEssay } from '../../../test/fixtures/records';
import { pressButton, pressGuardedButton, renderApp } from '../../../test/support/app/renderApp';
import { seedResults } from '../../../test/support/app/seedResults';

async function openReview(markedText = 'It is late. I [recieve>receive] letters.') {
  await seedResults([buildMarkedEssay(markedText)]);
  await renderApp({ route: 'Mistakes' });
}

async function checkAnswer(text: string) {
  await userEvent.type(await screen.findByLabelText(/^Your fix/), text);
  await pressGuardedButton('Check');
}

it('explains where cards come from when there are none', async () => {
  await renderApp({ route: 'Mistakes' });

  expect(await screen.findByText('No mistakes to review')).toBeOnTheScreen();
});

it('shows on Home what is due', async () => {
  await seedResults([buildAnalysedEssay()]);
  await renderApp();

  expect(await screen.findByRole('button', { name: /Review 2 mistakes/ })).toHaveTextContent(
    /Mostly (agreement and spelling|spelling and agreement)/,
  );
});

it("shows the learner's own sentence and hides the fix", async () => {
  await openReview();

  expect(await screen.findByText('I recieve letters.')).toBeOnTheScreen();
  expect(screen.queryByText(/receive/)).toBeNull();
});

it('cannot check a blank answer', async () => {
  await openReview();

  await userEvent.type(await screen.findByLabelText(/^Your fix/), '  ', { submitEditing: true });

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

it('schedules a correct answer for three days later', async () => {
  await openReview();

  await checkAnswer('receive');

  expect(screen.getByText('Correct')).toBeOnTheScreen();
  expect(screen.getByText('Next review in 3 days')).toBeOnTheScreen();
});

it('schedules a wrong answer for tomorrow', async () => {
  await openReview();

  await checkAnswer('receeve');

  expect(screen.getByText('Not quite')).toBeOnTheScreen();
  expect(screen.getByText('Next review tomorrow')).toBeOnTheScreen();
});

it('reveals the corrected sentence and the reason', async () => {
  await openReview();

  await pressGuardedButton('Show answer');

  expect(screen.getByText('I receive letters.')).toBeOnTheScreen();
  expect(screen.getByText('Write “receive”.')).toBeOnTheScreen();
});

it('keeps the fix on screen when a second tap follows Show answer at once', async () => {
  await openReview();

  await pressGuardedButton('Show answer');
  await pressButton('Continue');

  expect(screen.getByText('Here is the fix')).toBeOnTheScreen();
});

it("hides the next card's fix when a second tap follows Continue at once", async () => {
  await openReview('I [recieve>receive] letters from [freinds>friends].');
  await pressGuardedButton('Show answer');

  await pressGuardedButton('Continue');
  await pressButton('Show answer');

  expect(screen.queryByText('Here is the fix')).toBeNull();
});

it('lets the learner count another fix as correct', async () => {
  await openReview();
  await checkAnswer('get');

  await pressButton('My answer is right too');
  await pressGuardedButton('Continue');

  expect(await screen.findByText('You fixed 1 of 1')).toBeOnTheScreen();
  expect(screen.getByText(/Your next review is in 3 days/)).toBeOnTheScreen();
});

it('takes the row off Home when nothing is due', async () => {
  await openReview();
  await checkAnswer('receive');
  await pressGuardedButton('Continue');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'New essay' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Review/ })).toBeNull();
});

it('removes a card after confirmation', async () => {
  await openReview();

  await pressButton('Remove this card');
  await pressButton('Remove');

  expect(await screen.findByText('No mistakes to review')).toBeOnTheScreen();
});

it('offers another round when more cards are due', async () => {
  await openReview(
    range(11)
      .map((index) => `[a${index}>b${index}]`)
      .join(' '),
  );
  for (let cardIndex = 0; cardIndex < 10; cardIndex += 1) {
    await pressGuardedButton('Show answer');
    await pressGuardedButton('Continue');
  }

  await pressButton('Keep going');

  expect(await screen.findByText('1 of 1')).toBeOnTheScreen();
});
