import { screen } from '@testing-library/react-native';

import { stubCallable } from '../../../../test/fakes/fakeFirebase';
import { buildMarkedEssay } from '../../../../test/fixtures/markedEssays';
import { buildEssay } from '../../../../test/fixtures/records';
import { pressButton, renderApp, setIsOnline } from '../../../../test/support/app/renderApp';
import { renderFeedback } from '../../../../test/support/app/renderFeedback';

const RETRY_LABEL = 'Retry · 1 credit';

it('leads to History when the essay does not exist', async () => {
  await renderApp({ route: 'Feedback', params: { essayId: 'deleted' } });

  await pressButton('Go to History');

  expect(await screen.findByRole('heading', { name: 'History' })).toBeOnTheScreen();
});

describe('while analysing', () => {
  const renderAnalysing = (overrides) =>
    renderFeedback(buildEssay({ status: 'analysing', ...overrides }));

  it('says that the user can leave, and shows the essay', async () => {
    await renderAnalysing();

    expect(await screen.findByText(/^You can leave this screen/)).toBeOnTheScreen();
    expect(screen.getByText(/^Traffic is one of the biggest problems/)).toBeOnTheScreen();
  });

  it('says when it takes longer than usual', async () => {
    await renderAnalysing({ updatedAt: Date.now() - 40_000 });

    expect(await screen.findByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  it('says that the feedback will arrive after a lost connection', async () => {
    await renderAnalysing();

    await setIsOnline(false);

    expect(await screen.findByText(/will arrive when you are back online/)).toBeOnTheScreen();
  });
});

describe('after a failure', () => {
  const renderFailed = (failureReason = 'model-timeout', options = {}) =>
    renderFeedback(buildEssay({ status: 'failed', failureReason }), options);

  it.each([
    ['model-timeout', /took too long/, 'Your credit was returned'],
    ['insufficient-credits', /enough credits/, 'You were not charged'],
  ])('gives the cause and the charge for %s', async (reason, expectedCause, expectedCharge) => {
    await renderFailed(reason);

    expect(await screen.findByText(expectedCause)).toBeOnTheScreen();
    expect(screen.getByText(expectedCharge)).toBeOnTheScreen();
  });

  it('shows the result of a retry', async () => {
    const { feedback } = buildMarkedEssay();
    stubCallable('analyseEssay', () => ({ feedback, balanceTenths: 20, level: 'beginner' }));
    await renderFailed();

    await pressButton(RETRY_LABEL);

    expect(await screen.findByText('Band 6.5')).toBeOnTheScreen();
  });

  it('asks again for withdrawn consent before a retry', async () => {
    const analyseEssay = stubCallable('analyseEssay', () => ({}));
    await renderFailed('model-failed', { preferences: { hasAiConsent: false } });

    await pressButton(RETRY_LABEL);

    expect(await screen.findByRole('button', { name: 'Agree and continue' })).toBeOnTheScreen();
    expect(analyseEssay).not.toHaveBeenCalled();
  });

  it('offers credits in place of a retry when the balance is insufficient', async () => {
    await renderFailed('insufficient-credits', { profile: { balanceTenths: 8 } });

    expect(await screen.findByRole('button', { name: 'Get credits' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: RETRY_LABEL })).toBeDisabled();
  });

  it('disables the retry while offline', async () => {
    await renderFailed();

    await setIsOnline(false);

    expect(await screen.findByRole('button', { name: RETRY_LABEL })).toBeDisabled();
  });

  it('opens the essay in the Editor', async () => {
    await renderFailed();

    await pressButton('Edit');

    expect(await screen.findByDisplayValue('Free public transport')).toBeOnTheScreen();
  });
});
