import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import range from 'lodash/range';
import { ScrollView } from 'react-native';

import { rejectWith, stubCallable } from '../../../test/fakes/fakeFirebase';
import { USER_ID } from '../../../test/fixtures/records';
import { advanceTime } from '../../../test/support/app/editor';
import { pressButton, renderApp, setIsOnline } from '../../../test/support/app/renderApp';
import { failWrites, restoreWrites } from '../../../test/support/app/storageFaults';
import { saveChatDraft } from '../../state/chatDrafts';
import { updateChatThread } from '../../state/chatThreads';

const QUESTION = 'How do I start?';

const getInput = () => screen.getByLabelText('Message');
const getSendButton = () => screen.getByRole('button', { name: 'Send' });

async function renderWithText(text = QUESTION, options = {}) {
  await renderApp({ route: 'Tutor', ...options });
  await userEvent.paste(await screen.findByLabelText('Message'), text);
}

let chatTutor;

beforeEach(() => {
  chatTutor = stubCallable('chatTutor', () => ({
    reply: '1. Make a **plan**.',
    balanceTenths: 28,
  }));
});

afterEach(restoreWrites);

it('shows a reply with its list and emphasis', async () => {
  await renderWithText();

  await pressButton('Send');

  expect(await screen.findByText('plan')).toHaveStyle({ fontFamily: 'PlusJakartaSans_700Bold' });
  expect(screen.getByText('1.')).toBeOnTheScreen();
});

describe('while a reply is pending', () => {
  beforeEach(async () => {
    chatTutor.mockImplementation(() => new Promise(() => {}));
    await renderWithText();
    await pressButton('Send');
  });

  it('shows that the tutor is typing', () => {
    expect(screen.getByLabelText('The tutor is typing')).toBeOnTheScreen();
  });

  it('blocks a second message', async () => {
    await userEvent.paste(getInput(), 'And then?');

    expect(getSendButton()).toBeDisabled();
  });
});

it('types a starter question without sending it', async () => {
  await renderApp({ route: 'Tutor' });

  await pressButton('Plan an essay');

  expect(getInput()).toHaveDisplayValue('How do I plan an essay in five minutes?');
  expect(chatTutor).not.toHaveBeenCalled();
});

it('accepts 2,000 characters', async () => {
  await renderWithText('a'.repeat(2000));

  expect(getSendButton()).toBeEnabled();
});

it('refuses 2,001 characters without cutting them', async () => {
  await renderWithText('a'.repeat(2001));

  expect(
    screen.getByText('A message can have up to 2,000 characters. Remove 1.'),
  ).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
  expect(getInput()).toHaveDisplayValue('a'.repeat(2001));
});

it('blocks a message and offers the Store when the balance is insufficient', async () => {
  await renderWithText(QUESTION, { profile: { balanceTenths: 1 } });

  expect(getSendButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Get credits' })).toBeOnTheScreen();
});

it('blocks a message only until the connection returns', async () => {
  await renderWithText();

  await setIsOnline(false);
  expect(getSendButton()).toBeDisabled();

  await setIsOnline(true);
  expect(getSendButton()).toBeEnabled();
});

it('sends a failed message again', async () => {
  chatTutor.mockImplementationOnce(() => rejectWith({ reason: 'model-failed' }));
  await renderWithText();
  await pressButton('Send');
  await screen.findByText(/Your credit was returned/);

  await pressButton('Send again');

  expect(await screen.findByText('Make a plan.')).toBeOnTheScreen();
  expect(screen.getAllByText(QUESTION)).toHaveLength(1);
});

it('keeps the text and sends nothing when consent is declined', async () => {
  await renderWithText(QUESTION, { preferences: { hasAiConsent: false } });
  await pressButton('Send');

  await pressButton('Not now');

  expect(getInput()).toHaveDisplayValue(QUESTION);
  expect(chatTutor).not.toHaveBeenCalled();
});

it('keeps the text when the message cannot be stored', async () => {
  await renderWithText();
  failWrites(() => true);

  await pressButton('Send');

  expect(await screen.findByText(/We could not save/)).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue(QUESTION);
});

it('restores unsent text after leaving', async () => {
  await renderWithText();
  await pressButton('Back');

  await pressButton(/^Ask the tutor/);

  expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
});

it('adds a suggested question after unsent text', async () => {
  await saveChatDraft(USER_ID, 'general', 'My own words.');

  await renderApp({ route: 'Tutor', params: { draftMessage: 'Why?' } });

  expect(await screen.findByDisplayValue('My own words.\nWhy?')).toBeOnTheScreen();
});

it('shows the earlier messages of a long thread on request', async () => {
  await updateChatThread(USER_ID, 'general', () =>
    range(25).map((index) => ({
      id: `message-${index}`,
      threadId: 'general',
      role: 'user',
      text: `Question ${index}`,
      createdAt: index,
    })),
  );
  await renderApp({ route: 'Tutor' });

  await pressButton('Show earlier messages');

  expect(screen.getByText('Question 0')).toBeOnTheScreen();
});

describe('when the keyboard or a notice resizes the list', () => {
  const { scrollTo } = ScrollView.prototype;

  async function fireListEvent(eventName) {
    await fireEventAsync(screen.getByLabelText('Conversation'), eventName);
    await advanceTime(100);
  }

  beforeEach(async () => {
    await renderWithText();
    await pressButton('Send');
    await screen.findByText('Make a plan.');
    scrollTo.mockClear();
  });

  it('keeps the reply in view', async () => {
    await fireListEvent('layout');

    expect(scrollTo).toHaveBeenCalledTimes(1);
  });

  it('keeps the position that the user has scrolled to', async () => {
    await fireListEvent('scrollBeginDrag');

    await fireListEvent('layout');

    expect(scrollTo).not.toHaveBeenCalled();
  });
});

it('reports a reply without the question', async () => {
  const reportModelOutput = stubCallable('reportModelOutput', () => ({}));
  await renderWithText();
  await pressButton('Send');
  await pressButton('Report this reply');

  await pressButton('Send report');

  expect(reportModelOutput).toHaveBeenCalledWith({
    kind: 'tutor',
    reason: 'incorrect',
    text: '1. Make a **plan**.',
  });
});
