import { screen, userEvent } from '@testing-library/react-native';

import { rejectWith, stubCallable } from '../../../test/fakes/fakeFirebase';
import { buildMarkedEssay } from '../../../test/fixtures/markedEssay';
import { buildAnalysedEssay, USER_ID } from '../../../test/fixtures/records';
import { pressButton, renderApp, setIsOnline } from '../../../test/support/app/renderApp';
import { seedResults } from '../../../test/support/app/seedResults';
import { deleteEssay } from '../../state/deleteEssay';

const DEFINITION = { partOfSpeech: 'noun', definition: 'Land for plants.', synonyms: ['yard'] };
const ESSAYS = [
  buildMarkedEssay('Our garden is by a river. I [recieve>receive] [alot>a lot].', {
    id: 'older',
    createdAt: Date.now() - 1000,
  }),
  buildMarkedEssay('Gardens need a river. They [recieve>receive] rain.', { id: 'newer' }),
];

async function openSection(name: string) {
  await userEvent.press(await screen.findByRole('tab', { name }));
}

function listWordLabels() {
  return screen
    .getAllByRole('button', { name: /, (once|\d+ times)$/ })
    .map((row) => row.props.accessibilityLabel);
}

it('offers a first essay when there are no words', async () => {
  await renderApp({ tab: 'Vocabulary' });

  expect(await screen.findByRole('button', { name: 'Write an essay' })).toBeOnTheScreen();
});

it('lists only the 20 most used words', async () => {
  await seedResults([buildAnalysedEssay()]);
  await renderApp({ tab: 'Vocabulary' });

  await screen.findByRole('button', { name: /^city, / });

  expect(listWordLabels()).toHaveLength(20);
});

describe('with two essays', () => {
  let defineWord;

  beforeEach(async () => {
    defineWord = stubCallable('defineWord', () => DEFINITION);
    await seedResults(ESSAYS);
  });

  it('counts the words used at least twice as the bank', async () => {
    await renderApp({ tab: 'Vocabulary' });

    expect(await screen.findByLabelText('2 words in your bank')).toBeOnTheScreen();
  });

  it('groups spelling corrections with their counts', async () => {
    await renderApp({ tab: 'Vocabulary' });

    await openSection('Spelling');

    expect(
      await screen.findByRole('button', { name: 'recieve, corrected to receive, 2 times' }),
    ).toBeOnTheScreen();
  });

  it('offers no definition for a fix of several words', async () => {
    await renderApp({ tab: 'Vocabulary' });

    await openSection('Spelling');

    expect(await screen.findByText('alot → a lot')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^alot/ })).toBeNull();
  });

  it('searches the bank', async () => {
    await renderApp({ tab: 'Vocabulary' });
    await openSection('Word bank');

    await userEvent.type(screen.getByLabelText('Search your words'), 'riv');

    expect(listWordLabels()).toEqual(['river, 2 times']);
  });

  describe('the word sheet', () => {
    async function openWord(options = {}) {
      await renderApp({ tab: 'Vocabulary', ...options });
      await pressButton('garden, 2 times');
    }

    it('shows the part of speech, the definition and synonyms', async () => {
      await openWord();

      expect(await screen.findByText('Land for plants.')).toBeOnTheScreen();
      expect(screen.getByText('noun')).toBeOnTheScreen();
      expect(screen.getByText('yard')).toBeOnTheScreen();
    });

    it("shows the learner's newest sentence without sending it", async () => {
      await openWord();

      expect(await screen.findByText('Gardens need a river.')).toBeOnTheScreen();
      expect(defineWord.mock.calls).toEqual([[{ word: 'garden' }]]);
    });

    it('takes the sentence from another essay when the newest is deleted', async () => {
      await deleteEssay(USER_ID, 'newer');

      await openWord();

      expect(await screen.findByText('Our garden is by a river.')).toBeOnTheScreen();
    });

    it('keeps the count but no sentence when every essay is deleted', async () => {
      await deleteEssay(USER_ID, 'newer');
      await deleteEssay(USER_ID, 'older');

      await openWord();
      await screen.findByText('Land for plants.');

      expect(screen.getByText('You have used it 2 times')).toBeOnTheScreen();
      expect(screen.queryByText(/^From “/)).toBeNull();
    });

    it('sends nothing when the learner declines consent', async () => {
      await openWord({ preferences: { hasAiConsent: false } });

      await pressButton('Not now');

      expect(screen.getByRole('button', { name: 'Look up the meaning' })).toBeOnTheScreen();
      expect(defineWord).not.toHaveBeenCalled();
    });

    it('loads the definition once the learner agrees', async () => {
      await openWord({ preferences: { hasAiConsent: false } });

      await pressButton('Agree and continue');

      expect(await screen.findByText('Land for plants.')).toBeOnTheScreen();
    });

    it('shows a cached definition offline', async () => {
      await openWord();
      await screen.findByText('Land for plants.');
      await pressButton('Close');
      await setIsOnline(false);

      await pressButton('garden, 2 times');

      expect(await screen.findByText('Land for plants.')).toBeOnTheScreen();
      expect(defineWord).toHaveBeenCalledTimes(1);
    });

    it('says that it is offline until the connection returns', async () => {
      await renderApp({ tab: 'Vocabulary' });
      await setIsOnline(false);
      await pressButton('garden, 2 times');
      expect(await screen.findByText(/^You're offline/)).toBeOnTheScreen();

      await setIsOnline(true);

      expect(await screen.findByText('Land for plants.')).toBeOnTheScreen();
    });

    it('retries a failed look-up', async () => {
      defineWord.mockImplementationOnce(() => rejectWith({ reason: 'model-failed' }));
      await openWord();

      await pressButton('Retry');

      expect(await screen.findByText('Land for plants.')).toBeOnTheScreen();
    });

    it('offers no retry for a word that has no definition', async () => {
      defineWord.mockImplementation(() => rejectWith({ reason: 'word-not-found' }));

      await openWord();

      expect(await screen.findByText('We have no definition for this word.')).toBeOnTheScreen();
      expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
    });
  });
});
