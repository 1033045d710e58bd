import { screen, userEvent } from '@testing-library/react-native';

import { rejectWith, stubCallable } from '../../../test/fakes/fakeFirebase';
import { ARABIC_EXPLANATION, buildMarkedEssay } from '../../../test/fixtures/markedEssays';
import { describeOnAndroid, pressAndroidBack } from '../../../test/support/app/android';
import { pressButton, setIsOnline } from '../../../test/support/app/renderApp';
import { renderFeedback } from '../../../test/support/app/renderFeedback';

async function pressByRole(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

describe('Overview', () => {
  it('shows the score and labels the band an estimate', async () => {
    await renderFeedback();

    expect(await screen.findByRole('img', { name: 'Score 72 of 100' })).toBeOnTheScreen();
    expect(screen.getByText('IELTS Task 2 · estimate')).toBeOnTheScreen();
  });

  it('marks the one criterion that has no weight', async () => {
    await renderFeedback();

    expect(await screen.findAllByText('not part of your band')).toHaveLength(1);
  });

  it('shows the distance to the goal', async () => {
    const goal = { mode: 'ielts_t2', targetOverall: 75 };
    await renderFeedback(buildMarkedEssay(), { preferences: { goal } });

    expect(await screen.findByText('3 points to 7.0')).toBeOnTheScreen();
  });

  it('shows the time taken', async () => {
    const timer = { startedAt: 0, durationSeconds: 2400, stoppedAt: 32 * 60_000 };
    await renderFeedback(buildMarkedEssay({ timer }));

    expect(await screen.findByText('32 of 40 min')).toBeOnTheScreen();
  });

  it('names the version of a revision', async () => {
    await renderFeedback(buildMarkedEssay({ version: 6 }));

    expect(await screen.findByText('Version 6')).toBeOnTheScreen();
  });

  it('omits the Strengths section when the list is empty', async () => {
    await renderFeedback(buildMarkedEssay({}, { strengths: [] }));

    await screen.findByRole('heading', { name: 'Weaknesses' });

    expect(screen.queryByRole('heading', { name: 'Strengths' })).not.toBeOnTheScreen();
  });

  it('sets an Arabic comment from right to left', async () => {
    await renderFeedback(buildMarkedEssay({}, { strengths: [ARABIC_EXPLANATION] }));

    expect(await screen.findByText(/فاعل مفرد/)).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });
});

describe('corrections', () => {
  async function openMark(name) {
    await renderFeedback();
    await pressByRole('tab', 'Essay');
    await pressByRole('link', name);
  }

  it('shows the fix, the category and the reason of a mark', async () => {
    await openMark('Grammar: are');

    expect(screen.getByLabelText('Change “are” to “is”')).toBeOnTheScreen();
    expect(screen.getByText('Agreement')).toBeOnTheScreen();
    expect(screen.getByText('The subject is “the price”, which is singular.')).toBeOnTheScreen();
  });

  it('moves to the next mark of the filtered type', async () => {
    await renderFeedback();
    await pressByRole('tab', 'Essay');
    await pressByRole('radio', 'Spelling 2');
    await pressByRole('link', 'Spelling: enviroment');

    await pressButton('Next');

    expect(screen.getByLabelText('Change “recieve” to “receive”')).toBeOnTheScreen();
    expect(screen.getAllByRole('link')).toHaveLength(2);
  });

  it('offers Revise after the last mark', async () => {
    await openMark('Style: But the thing is');

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Revise' })).toBeOnTheScreen();
  });

  it('opens the tutor with the question typed and not sent', async () => {
    const chatTutor = stubCallable('chatTutor', () => ({}));
    await openMark('Grammar: are');

    await pressButton('Ask why');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
      /^Why is “is” better than “are” here\?/,
    );
    expect(chatTutor).not.toHaveBeenCalled();
  });

  it('goes from the list to the mark in the essay', async () => {
    await renderFeedback();
    await pressByRole('tab', 'Corrections');

    await pressButton('Show in essay: recieve');

    expect(screen.getByRole('tab', { name: 'Essay' })).toBeSelected();
    expect(screen.getByText('4 of 6')).toBeOnTheScreen();
  });

  describeOnAndroid('the back action', () => {
    it('closes the panel and stays on the screen', async () => {
      await openMark('Grammar: are');

      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Revise' })).toBeOnTheScreen();
    });

    it('returns from the tutor to the open panel', async () => {
      await openMark('Grammar: are');
      await pressButton('Ask why');

      await pressAndroidBack();

      expect(screen.getByRole('button', { name: 'Close correction' })).toBeOnTheScreen();
    });
  });

  it('says when there are none', async () => {
    await renderFeedback(buildMarkedEssay({}, { corrections: [] }));

    await pressByRole('tab', 'Corrections');

    expect(screen.getByRole('heading', { name: 'No corrections' })).toBeOnTheScreen();
  });
});

describe('Export PDF', () => {
  it('shares a file named after the title while offline', async () => {
    const sharePdf = jest.fn();
    await renderFeedback(buildMarkedEssay(), { services: { pdfExporter: { sharePdf } } });
    await setIsOnline(false);

    await pressButton('Export PDF');

    expect(sharePdf).toHaveBeenCalledWith(
      'Free public transport - feedback.pdf',
      expect.stringContaining('Band 6.5'),
    );
  });

  it('says when the export fails', async () => {
    const sharePdf = jest.fn().mockRejectedValue(new Error('disk is full'));
    await renderFeedback(buildMarkedEssay(), { services: { pdfExporter: { sharePdf } } });

    await pressButton('Export PDF');

    expect(await screen.findByText('We could not make the PDF')).toBeOnTheScreen();
  });
});

describe('Report', () => {
  async function sendReport() {
    await renderFeedback();
    await pressButton('Report this feedback');
    await pressByRole('radio', 'It does not help');
    await pressButton('Send report');
  }

  it('sends the reason and the feedback', async () => {
    const reportModelOutput = stubCallable('reportModelOutput', () => ({}));

    await sendReport();

    expect(await screen.findByText('Thank you')).toBeOnTheScreen();
    expect(reportModelOutput).toHaveBeenCalledWith({
      kind: 'feedback',
      reason: 'unhelpful',
      text: expect.stringContaining('recieve → receive'),
    });
  });

  it('shows a refusal in the sheet', async () => {
    stubCallable('reportModelOutput', () => rejectWith({ reason: 'rate-limited' }));

    await sendReport();

    expect(await screen.findByText('That is too many requests for now.')).toBeOnTheScreen();
  });
});
