import { act, screen, userEvent } from '@testing-library/react-native';

import { rejectWith, stubCallable } from '../../../test/fakes/fakeFirebase';
import { buildAnalysedEssay } from '../../../test/fixtures/records';
import { describeOnAndroid, pressAndroidBack } from '../../../test/support/app/android';
import {
  advanceTime,
  ANALYSE_LABEL,
  moveCaret,
  openEditor,
  openEssay,
  readEssays,
  setBody,
} from '../../../test/support/app/editor';
import { pressButton, setIsOnline } from '../../../test/support/app/renderApp';
import { usePreferencesStore } from '../../state/preferences';

const TEXT_WITH_MISTAKES = 'I recieve the the letter.';

const queryHintsButton = () => screen.queryByRole('button', { name: /^Show \d+ hint/ });

describe('hints', () => {
  async function openWithHints(options) {
    await openEssay({ body: TEXT_WITH_MISTAKES }, options);
    await advanceTime(2000);
  }

  it('appear only after 2 seconds without typing', async () => {
    await openEditor();
    await setBody('I recieve');
    await advanceTime(1900);
    await setBody(TEXT_WITH_MISTAKES);
    await advanceTime(1900);
    expect(queryHintsButton()).not.toBeOnTheScreen();

    await advanceTime(100);

    expect(queryHintsButton()).toHaveAccessibleName('Show 2 hints');
  });

  it('stay on their word while the text changes', async () => {
    await openWithHints();

    await setBody(`Today ${TEXT_WITH_MISTAKES}`);

    expect(screen.getByText('recieve')).toHaveStyle({ textDecorationLine: 'underline' });
  });

  it('replace a tapped word with a suggestion', async () => {
    await openWithHints();

    await moveCaret(5);
    await pressButton('Replace with receive');

    expect(screen.getByLabelText('Essay')).toHaveTextContent('I receive the the letter.');
  });

  it('stay closed when typing moves the caret to a mark', async () => {
    await openWithHints();

    await setBody('I recieve');
    await moveCaret(9);

    expect(screen.queryByRole('button', { name: 'Ignore' })).not.toBeOnTheScreen();
  });

  it("stay closed when a keystroke's two events arrive before a render", async () => {
    await openWithHints();
    const { onChangeText, onSelectionChange } = screen.getByLabelText('Essay').props;

    await act(async () => {
      onChangeText('I recieve');
      onSelectionChange({ nativeEvent: { selection: { start: 9, end: 9 } } });
    });

    expect(screen.queryByRole('button', { name: 'Ignore' })).not.toBeOnTheScreen();
  });

  describeOnAndroid('on the back action', () => {
    it('close, and the Editor stays open', async () => {
      await openWithHints();
      await pressButton('Show 2 hints');

      await pressAndroidBack();

      expect(screen.queryByRole('button', { name: 'Ignore' })).not.toBeOnTheScreen();
      expect(screen.getByLabelText('Essay')).toBeOnTheScreen();
    });
  });

  it('wrap from the first to the last', async () => {
    await openWithHints();

    await pressButton('Show 2 hints');
    await pressButton('Previous hint');

    expect(screen.getByText('You wrote “the” twice.')).toBeOnTheScreen();
  });

  it("add a word to the learner's dictionary", async () => {
    await openWithHints();

    await pressButton('Show 2 hints');
    await pressButton('Add to my words');

    expect(usePreferencesStore.getState().personalWords).toEqual(['recieve']);
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('stay off when the preference is off', async () => {
    await openWithHints({ preferences: { areHintsEnabled: false } });

    expect(queryHintsButton()).not.toBeOnTheScreen();
  });
});

describe('a revision', () => {
  function openRevision() {
    return openEditor({ essays: [buildAnalysedEssay()], params: { parentEssayId: 'essay-1' } });
  }

  it('cannot be analysed while it is unchanged, and says why', async () => {
    await openRevision();

    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeDisabled();
    expect(screen.getByText('Change your essay to get new feedback.')).toBeOnTheScreen();
  });

  it('can be analysed after one correction is accepted and one dismissed', async () => {
    await openRevision();

    await pressButton('Show 2 corrections');
    await pressButton('Accept');
    await pressButton('Dismiss');

    expect(screen.getByLabelText('Essay')).toHaveTextContent(/tickets is a big .* they recieve/);
    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeEnabled();
  });

  it('offers no prompt that would replace its question', async () => {
    await openRevision();

    expect(screen.queryByRole('button', { name: 'Prompt generator' })).not.toBeOnTheScreen();
  });

  it('undoes an accepted correction', async () => {
    await openRevision();
    await pressButton('Show 2 corrections');
    await pressButton('Accept');

    await pressButton('Undo last correction');

    expect(screen.getByLabelText('Essay')).toHaveTextContent(/tickets are a big/);
    expect(screen.getByText('1 of 2')).toBeOnTheScreen();
  });
});

describe('the timer', () => {
  it("starts with the mode's time and is stored at once", async () => {
    await openEssay({ mode: 'toefl_email' });

    await pressButton('Timed writing');
    await pressButton('Start timer');

    expect(await readEssays()).toMatchObject([{ timer: { durationSeconds: 420 } }]);
  });

  it('counts the time during which the app was closed', async () => {
    await openEssay({ timer: { startedAt: Date.now() - 600_000, durationSeconds: 2400 } });

    expect(screen.getByRole('button', { name: 'Timer: 30 minutes left' })).toBeOnTheScreen();
  });

  it('keeps hints off until it is turned off', async () => {
    await openEditor({ params: { taskId: 'task-1', isTimed: true } });
    await setBody(TEXT_WITH_MISTAKES);
    await advanceTime(2000);
    expect(queryHintsButton()).not.toBeOnTheScreen();

    await pressButton(/^Timer:/);
    await pressButton('Turn off timer');
    await advanceTime(2000);

    expect(queryHintsButton()).toBeOnTheScreen();
  });

  it('ends with a notice and leaves the essay ready to analyse', async () => {
    await openEssay({ timer: { startedAt: Date.now() - 60_000, durationSeconds: 60 } });

    expect(screen.getByRole('alert')).toHaveTextContent(/^Time is up/);
    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeEnabled();
  });
});

describe('the prompt generator', () => {
  const getResetTime = () => Date.now() + 3_600_000;

  async function openGenerator() {
    await openEditor();
    await pressButton('Prompt generator');
  }

  function stubPrompt({ remainingCount = 9 } = {}) {
    return stubCallable('generatePrompt', ({ mode, topicArea }) => ({
      title: 'A new prompt',
      promptText: `A ${mode} question about ${topicArea}.`,
      remainingCount,
      resetsAt: getResetTime(),
    }));
  }

  it('fills the question and the mode from the chosen mode and topic', async () => {
    stubPrompt();
    await openGenerator();

    await userEvent.press(screen.getByRole('radio', { name: 'GRE Issue' }));
    await userEvent.press(screen.getByRole('radio', { name: 'Health' }));
    await pressButton('Generate prompt');
    await pressButton('Use prompt');

    expect(screen.getByLabelText('Question')).toHaveDisplayValue('A gre question about health.');
    expect(screen.getByRole('button', { name: 'Mode: GRE Issue' })).toBeOnTheScreen();
  });

  it('shows how many prompts are left today', async () => {
    stubPrompt();
    await openGenerator();

    await pressButton('Generate prompt');

    expect(await screen.findByText('9 free prompts left today')).toBeOnTheScreen();
  });

  it("offers no change of topic that would discard the day's last prompt", async () => {
    stubPrompt({ remainingCount: 0 });
    await openGenerator();

    await pressButton('Generate prompt');

    expect(await screen.findByRole('button', { name: 'Use prompt' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Change mode or topic' })).not.toBeOnTheScreen();
  });

  it('says when the daily limit resets', async () => {
    stubCallable('generatePrompt', () =>
      rejectWith({ reason: 'daily-limit-reached', retryAt: getResetTime() }),
    );
    await openGenerator();

    await pressButton('Generate prompt');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      /limit of 10 prompts.* at \d\d:\d\d/,
    );
  });

  it('explains a model failure and allows another try', async () => {
    stubCallable('generatePrompt', () => rejectWith({ reason: 'model-failed' }));
    await openGenerator();

    await pressButton('Generate prompt');

    expect(await screen.findByRole('alert')).toHaveTextContent(/not answering/);
    expect(screen.getByRole('button', { name: 'Generate prompt' })).toBeEnabled();
  });

  it('is disabled offline', async () => {
    await openGenerator();

    await setIsOnline(false);

    expect(screen.getByText("You're offline. Connect to get a prompt.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate prompt' })).toBeDisabled();
  });
});
