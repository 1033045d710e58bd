import '../../../../test/support/loadHarperOutsideJest';

import {
  buildWhyQuestion,
  listStarterQuestions,
} from '../../../../src/domain/tutor/suggestedQuestions';
import { TRANSPORT_ESSAY } from '../../../../test/fixtures/essays';
import { answerTutorMessage } from './answerTutorMessage';

const AGREEMENT_CORRECTION = {
  type: 'grammar',
  category: 'agreement',
  original: 'are',
  fix: 'is',
  explanation: 'The subject is “price”.',
  sentence: 'The price of *cheap* tickets are a burden.',
};

const ESSAY = {
  title: 'Free buses',
  mode: 'ielts_t2',
  body: TRANSPORT_ESSAY,
  feedback: {
    overall: 72,
    bandEstimate: '6.5',
    criteria: [
      {
        skill: 'content',
        name: 'Task response',
        weight: 25,
        score: 78,
        comment: 'A clear answer.',
      },
      {
        skill: 'structure',
        name: 'Coherence and cohesion',
        weight: 25,
        score: 76,
        comment: 'Easy to follow.',
      },
      {
        skill: 'vocabulary',
        name: 'Lexical resource',
        weight: 25,
        score: 64,
        comment: 'Two spelling mistakes.',
      },
      {
        skill: 'grammar',
        name: 'Grammatical range and accuracy',
        weight: 25,
        score: 70,
        comment: 'One slip.',
      },
      { skill: 'style', name: 'Style', weight: 0, score: 50, comment: 'Informal in places.' },
    ],
    strengths: ['A clear position.'],
    weaknesses: ['Spelling.'],
    suggestions: ['Check your spelling.', 'Add an example.'],
    corrections: [
      {
        ...AGREEMENT_CORRECTION,
        category: 'tense',
        fix: 'were',
        explanation: 'This is in the past.',
      },
      AGREEMENT_CORRECTION,
    ],
  },
};

async function askTutor(message, essay) {
  return (await answerTutorMessage({ message, essay })).reply;
}

describe('with an essay', () => {
  it('explains the weakest criterion that counts towards the score', async () => {
    expect(await askTutor('Explain my weakest score', ESSAY)).toContain(
      '**64** out of 100 for **Lexical resource**. Two spelling mistakes.',
    );
  });

  it.each(['Why should "are" be "is"?', 'Why should “are” be “is”?', 'why should are be is'])(
    'explains the correction named in: %s',
    async (message) => {
      expect(await askTutor(message, ESSAY)).toContain('The subject is “price”.');
    },
  );

  it('tells two equal corrections apart by the sentence in "Ask why"', async () => {
    const correction = { ...AGREEMENT_CORRECTION, sentence: 'The bus are late.' };
    const feedback = { ...ESSAY.feedback, corrections: [AGREEMENT_CORRECTION, correction] };

    expect(await askTutor(buildWhyQuestion(correction), { ...ESSAY, feedback })).toContain(
      '“The bus are late”',
    );
  });

  it.each(listStarterQuestions(ESSAY.feedback))(
    'has an answer to the starter "$label"',
    async ({ message }) => {
      expect(await askTutor(message, ESSAY)).not.toMatch(/^Sorry/);
    },
  );

  it('does not take an ordinary word of the question for a correction', async () => {
    expect(await askTutor('What are my strengths, and is there more?', ESSAY)).toContain(
      '- A clear position.',
    );
  });

  it('escapes Markdown in a quoted sentence', async () => {
    expect(await askTutor('Why should "are" be "is"?', ESSAY)).toContain('\\*cheap\\*');
  });

  it('names the linking words that the essay already has', async () => {
    expect(await askTutor('Better linking words', ESSAY)).toContain(
      '“firstly”, “for example” and “because”',
    );
  });

  it('quotes the ending when asked about the conclusion', async () => {
    expect(await askTutor('How can I make my conclusion stronger?', ESSAY)).toContain(
      '“Although the policy is expensive at first',
    );
  });

  it('gives the distance to the next band', async () => {
    expect(await askTutor('Why did I get this band?', ESSAY)).toContain(
      'You need 3 more points for band 7.0.',
    );
  });

  it('lists the suggestions in order', async () => {
    expect(await askTutor('What should I fix first?', ESSAY)).toContain(
      '1. Check your spelling.\n2. Add an example.',
    );
  });

  it('declines to write a college application', async () => {
    expect(
      await askTutor('Can you rewrite my introduction?', { ...ESSAY, mode: 'college' }),
    ).toMatch(/^I won’t write any part of your application/);
  });
});

describe('without an essay', () => {
  it.each([
    ['How do I write a good introduction?', 'An introduction needs'],
    ['How do I structure an essay?', 'Four paragraphs'],
    ['Which linking words can I use?', 'Choose a linking word'],
    ['When do I use “a” or “the”?', 'An article shows'],
    ['What is the difference between affect and effect?', '**effect** (noun)'],
    ['Is this correct: "He go to school."', '“go” → **“goes”**'],
    ['How can I get band 7?', 'Examiners look for four things'],
    ['What does "pollution" mean?', '**pollution** (noun)'],
  ])('answers: %s', async (message, expectedText) => {
    expect(await askTutor(message)).toContain(expectedText);
  });

  it.each(listStarterQuestions())('has an answer to the starter "$label"', async ({ message }) => {
    expect(await askTutor(message)).not.toMatch(/^Sorry/);
  });

  it('says when it has no answer', async () => {
    expect(await askTutor('Who won the World Cup?')).toMatch(
      /^Sorry, I don’t have an answer to that/,
    );
  });
});
