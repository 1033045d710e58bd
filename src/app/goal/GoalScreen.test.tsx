import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, userEvent } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Platform } from 'react-native';

import { buildAnalysedEssay } from '../../../test/fixtures/records';
import { pressButton, renderApp } from '../../../test/support/app/renderApp';

const GOAL = { mode: 'ielts_t2', targetOverall: 75 };

async function pickDate(date: Date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => {});
  await pressButton(/^Goal date/);
  const picker =
    Platform.OS === 'android'
      ? openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => picker.onValueChange({}, date));
  if (Platform.OS === 'ios') await pressButton('Done');
}

describe('the offer on Home', () => {
  beforeEach(() => renderApp({ essays: [buildAnalysedEssay()] }));

  it('is replaced by the goal once one is saved', async () => {
    await pressButton('Set a goal');
    await pressButton('Save goal');

    expect(await screen.findByText('IELTS · goal 7.0')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Set a goal' })).toBeNull();
  });

  it('is hidden once it is declined', async () => {
    await pressButton('No thanks');

    expect(screen.queryByRole('button', { name: 'Set a goal' })).toBeNull();
  });
});

it("steps the target on the chosen exam's scale", async () => {
  await renderApp({ route: 'Goal' });
  await userEvent.press(await screen.findByRole('radio', { name: 'Duolingo' }));

  await pressButton('Lower the target');

  expect(screen.getByText('Score 125')).toBeOnTheScreen();
});

it('cannot raise the target above the top band', async () => {
  await renderApp({ route: 'Goal', preferences: { goal: { ...GOAL, targetOverall: 98 } } });

  expect(await screen.findByRole('button', { name: 'Raise the target' })).toBeDisabled();
});

it('counts down on Home to the date from the calendar', async () => {
  await renderApp({ route: 'Goal' });
  await pressButton('Add a date');

  await pickDate(addDays(Date.now(), 24));
  await pressButton('Save goal');

  expect(await screen.findByText('IELTS in 24 days · goal 7.0')).toBeOnTheScreen();
});

it('points out a date that has passed', async () => {
  await renderApp({ route: 'Goal', preferences: { goal: { ...GOAL, examDate: '2020-01-01' } } });

  expect(await screen.findByText('Date has passed')).toBeOnTheScreen();
});

it('keeps the saved goal when the learner goes back', async () => {
  await renderApp({ route: 'Goal', preferences: { goal: GOAL } });
  await pressButton('Raise the target');

  await pressButton('Back');

  expect(await screen.findByText('IELTS · goal 7.0')).toBeOnTheScreen();
});

it('removes the goal without offering it again', async () => {
  await renderApp({ route: 'Goal', essays: [buildAnalysedEssay()], preferences: { goal: GOAL } });

  await pressButton('Remove goal');

  await screen.findByRole('button', { name: 'New essay' });
  expect(screen.queryByText(/goal/i)).toBeNull();
});
