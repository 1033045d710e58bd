import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { CANNED_SOURCE_MATERIALS } from '../../../test/fakes/cannedOutputs';
import { stubCallable } from '../../../test/fakes/fakeFirebase';
import { TRANSPORT_ESSAY } from '../../../test/fixtures/essays';
import { buildAnalysedEssay, buildEssay } from '../../../test/fixtures/records';
import {
  advanceTime,
  ANALYSE_LABEL,
  openEditor,
  openEssay,
  readEssays,
  setBody,
} from '../../../test/support/app/editor';
import {
  pressButton,
  pressGuardedButton,
  renderApp,
  setIsOnline,
} from '../../../test/support/app/renderApp';

function stubAnalysis() {
  const { feedback } = buildAnalysedEssay();
  return stubCallable('analyseEssay', () => ({ feedback, balanceTenths: 20, level: 'beginner' }));
}

it("starts in the default mode and counts words against that mode's range", async () => {
  await openEditor({ profile: { defaultMode: 'pte' } });

  await setBody('My sister-in-law doesn’t earn $30,000.');

  expect(screen.getByText('5 of 200–300 words')).toBeOnTheScreen();
});

it("turns off the phone's own corrections", async () => {
  await openEditor();

  expect(screen.getByLabelText('Essay').props).toMatchObject({
    autoCapitalize: 'none',
    autoCorrect: false,
    spellCheck: false,
  });
});

it('lets a scroll that starts on the essay cancel the press that would focus it', async () => {
  await openEditor();

  expect(screen.getByLabelText('Essay')).toHaveProp('rejectResponderTermination', false);
});

it('refuses a title past its limit with a message', async () => {
  await openEssay();

  await userEvent.paste(screen.getByLabelText('Title'), 'a'.repeat(201));

  expect(screen.getByRole('alert')).toHaveTextContent(/A title can have up to 200 characters/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Free public transport');
});

it('appends scanned text once and stores it', async () => {
  await openEditor({
    essays: [buildEssay({ body: 'Typed.' })],
    params: { essayId: 'essay-1', scannedText: 'Scanned.' },
  });

  expect(await readEssays()).toMatchObject([{ body: 'Typed.\n\nScanned.', source: 'mixed' }]);
});

it('opens the feedback of an analysed essay in place of the Editor', async () => {
  await renderApp({
    route: 'Editor',
    params: { essayId: 'essay-1' },
    essays: [buildAnalysedEssay()],
  });

  expect(await screen.findByRole('button', { name: 'Revise' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).not.toBeOnTheScreen();
});

it('offers a new essay when the requested one is missing', async () => {
  await renderApp({ route: 'Editor', params: { essayId: 'deleted' } });

  await pressButton('New essay');

  expect(await screen.findByText('0 words')).toBeOnTheScreen();
});

it('keeps Analyse and drops the second row while the keyboard is open', async () => {
  const selectOpenKeyboard = (selector) => selector({ isVisible: true, height: 300 });
  await jest.mocked(useKeyboardState).withImplementation(selectOpenKeyboard, async () => {
    await openEssay();

    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Camera import' })).not.toBeOnTheScreen();
  });
});

describe('a task', () => {
  it('fixes the mode and the question', async () => {
    await openEditor({ params: { taskId: 'task-1' } });

    expect(screen.getByText(/^Describe a place that you love/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^(Mode:|Question|Prompt generator)/)).not.toBeOnTheScreen();
  });

  it('shows its source material after one tap', async () => {
    await openEditor({ params: { taskId: 'task-8' } });

    await pressButton('Show table');

    expect(screen.getByText('Sports centre users last month, by age')).toBeOnTheScreen();
  });
});

describe('generated source material', () => {
  beforeEach(async () => {
    await openEssay({ sourceMaterial: CANNED_SOURCE_MATERIALS.chart });
    await pressButton('Show chart');
    await pressButton('Remove this material');
  });

  it('stays when the removal is not confirmed', async () => {
    await pressButton('Close');

    expect(screen.getByRole('button', { name: 'Show chart' })).toBeOnTheScreen();
  });

  it('is removed after confirmation', async () => {
    await pressGuardedButton('Remove');

    expect(screen.queryByRole('button', { name: 'Show chart' })).not.toBeOnTheScreen();
  });
});

describe('autosave', () => {
  it('saves after 5 seconds of continuous typing', async () => {
    await openEditor();

    for (const body of ['B', 'Bu', 'Bus', 'Buse', 'Buses']) {
      await setBody(body);
      await advanceTime(1000);
    }

    expect(await readEssays()).toMatchObject([{ body: 'Buses' }]);
  });

  it('saves on leaving', async () => {
    await openEditor();
    await setBody('Buses');

    await pressButton('Back');

    expect(await readEssays()).toMatchObject([{ body: 'Buses' }]);
  });

  it('saves when the app goes to the background', async () => {
    const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
    await openEditor();
    await setBody('Buses');

    await act(async () => {
      addEventListener.mock.calls.forEach(([, listener]) => listener('background'));
    });

    expect(await readEssays()).toMatchObject([{ body: 'Buses' }]);
  });

  it('shows a failed save and retries it on a tap', async () => {
    await openEditor();
    await setBody('Buses');
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));
    await advanceTime(5000);

    await pressButton('Not saved. Try again');

    expect(await screen.findByLabelText('Saved')).toBeOnTheScreen();
  });

  it('lets the learner stay when the save on leaving fails', async () => {
    await openEditor();
    await setBody('Buses');
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Back');
    await pressButton('Stay');

    expect(screen.getByLabelText('Essay')).toHaveTextContent('Buses');
  });

  it('lets the learner leave when the save on leaving fails', async () => {
    await openEditor();
    await setBody('Buses');
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('disk is full'));

    await pressButton('Back');
    await pressButton('Leave and lose changes');

    expect(screen.queryByLabelText('Essay')).not.toBeOnTheScreen();
  });
});

describe('Analyse', () => {
  it('sends unsaved text and shows the feedback', async () => {
    const analyseEssay = stubAnalysis();
    await openEditor();
    await setBody(TRANSPORT_ESSAY);

    await pressGuardedButton(ANALYSE_LABEL);

    expect(await screen.findByRole('button', { name: 'Revise' })).toBeOnTheScreen();
    expect(analyseEssay.mock.calls).toMatchObject([[{ body: TRANSPORT_ESSAY }]]);
  });

  it('sends nothing when consent is declined', async () => {
    const analyseEssay = stubAnalysis();
    await openEssay({}, { preferences: { hasAiConsent: false } });

    await pressGuardedButton(ANALYSE_LABEL);
    await pressButton('Not now');

    expect(analyseEssay).not.toHaveBeenCalled();
  });

  it('ignores a touch that directly follows an edit', async () => {
    await openEditor();
    await advanceTime(1000);
    await setBody(TRANSPORT_ESSAY);

    await pressButton(ANALYSE_LABEL);

    expect(await readEssays()).toEqual([]);
  });

  it("replaces the parent's feedback with a revision's", async () => {
    stubAnalysis();
    await renderApp({
      route: 'Feedback',
      params: { essayId: 'essay-1' },
      essays: [buildAnalysedEssay()],
    });
    await pressButton('Revise');
    await pressButton('Show 2 corrections');
    await pressButton('Accept');
    await pressButton('Close correction');
    await pressGuardedButton(ANALYSE_LABEL);
    await screen.findByRole('button', { name: /^Compare versions/ });

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'New essay' })).toBeOnTheScreen();
  });

  it('says how many words to remove above 1,500', async () => {
    await openEssay({ body: 'We agree. '.repeat(751) });

    expect(screen.getByRole('alert')).toHaveTextContent(
      'An essay can have up to 1,500 words. Remove 2 words.',
    );
    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeDisabled();
  });

  it('is enabled again when the connection returns', async () => {
    await openEssay();
    await setIsOnline(false);
    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeDisabled();

    await setIsOnline(true);

    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeEnabled();
  });

  it('offers the Store below 1 credit', async () => {
    await openEssay({}, { profile: { balanceTenths: 8 } });

    expect(screen.getByRole('button', { name: ANALYSE_LABEL })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Get credits' })).toBeOnTheScreen();
  });
});
