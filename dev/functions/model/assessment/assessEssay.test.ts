import '../../../../test/support/loadHarperOutsideJest';

import sortBy from 'lodash/sortBy';

import { createFeedback } from '../../../../functions/src/analysis/createFeedback';
import { TRANSPORT_ESSAY, TRANSPORT_QUESTION } from '../../../../test/fixtures/essays';
import {
  BEGINNER_DESCRIPTION,
  FLUENT_ANALYSIS,
  FLUENT_ARGUMENT,
  FLUENT_CHART_REPORT,
  FLUENT_LECTURE_SUMMARY,
  FLUENT_LETTER,
  FLUENT_STORY,
  WEAK_ARGUMENT,
} from '../../../../test/fixtures/gradedEssays';
import { RuleBasedModelClient } from '../ruleBasedModelClient';

async function analyseEssay(mode, essay) {
  const dependencies = {
    modelClient: new RuleBasedModelClient(),
    modelTimeoutMs: 60_000,
    getNow: () => 0,
  };
  const { feedback } = await createFeedback(dependencies, 'request-1', {
    title: '',
    mode,
    ...essay,
  });
  return feedback;
}

function selectParagraphs(indexes) {
  const paragraphs = FLUENT_ARGUMENT.body.split('\n\n');
  return { ...FLUENT_ARGUMENT, body: indexes.map((index) => paragraphs[index]).join('\n\n') };
}

function getScore(feedback, skill) {
  return feedback.criteria.find((criterion) => criterion.skill === skill).score;
}

describe('scores', () => {
  it.each([
    ['general', FLUENT_ARGUMENT],
    ['academic', FLUENT_ARGUMENT],
    ['college', FLUENT_STORY],
    ['ielts_t1', FLUENT_CHART_REPORT],
    ['ielts_t2', selectParagraphs([0, 1, 3, 5])],
    ['toefl_email', FLUENT_LETTER],
    ['toefl_discussion', selectParagraphs([0, 1])],
    ['toefl_ind', FLUENT_ARGUMENT],
    ['toefl_int', FLUENT_LECTURE_SUMMARY],
    ['cambridge', selectParagraphs([0, 1, 4])],
    ['pte', selectParagraphs([0, 1, 3, 5])],
    ['duolingo', selectParagraphs([0, 1])],
    ['gre', FLUENT_ARGUMENT],
    ['sat', FLUENT_ANALYSIS],
  ])('gives a fluent %s answer more than 80', async (mode, essay) => {
    expect((await analyseEssay(mode, essay)).overall).toBeGreaterThan(80);
  });

  it('passes a simple, correct answer to a beginner task', async () => {
    expect((await analyseEssay('general', BEGINNER_DESCRIPTION)).overall).toBeGreaterThan(50);
  });

  it('keeps a simple, correct answer below C1', async () => {
    expect((await analyseEssay('general', BEGINNER_DESCRIPTION)).overall).toBeLessThan(75);
  });

  it('fails a short essay that is full of mistakes', async () => {
    expect((await analyseEssay('ielts_t2', WEAK_ARGUMENT)).overall).toBeLessThan(50);
  });

  it.each([
    ['random letters', FLUENT_STORY.body.replace(/[aeiou]/g, 'q')],
    [
      'words in random order',
      sortBy([...FLUENT_STORY.body.split(/\s+/).entries()], ([index]) => (index * 37) % 101)
        .map(([, word]) => word)
        .join(' '),
    ],
    ['a list of long words', FLUENT_ARGUMENT.body.match(/\w{7,}/g).join(' ')],
    ['one sentence repeated', 'Free public transport would make our cities fairer. '.repeat(30)],
  ])('gives %s at most 20', async (_, body) => {
    expect((await analyseEssay('general', { body })).overall).toBeLessThanOrEqual(20);
  });

  it('gives a fluent answer to a different question less than 40', async () => {
    const feedback = await analyseEssay('ielts_t2', {
      ...FLUENT_STORY,
      promptText: TRANSPORT_QUESTION,
    });

    expect(feedback.overall).toBeLessThan(40);
  });

  it('judges relevance by the source material', async () => {
    const feedback = await analyseEssay('toefl_email', {
      ...FLUENT_LETTER,
      body: FLUENT_CHART_REPORT.body,
    });

    expect(feedback.weaknesses).toEqual([expect.stringContaining('a different subject')]);
  });

  it('accepts a story that shares no word with its open question', async () => {
    expect((await analyseEssay('general', FLUENT_STORY)).overall).toBeGreaterThan(75);
  });

  it('gives a copy of the source passage less than 30', async () => {
    const sourceMaterial = { kind: 'passage', title: 'Free buses', text: FLUENT_ARGUMENT.body };

    expect(
      (await analyseEssay('sat', { ...FLUENT_ARGUMENT, sourceMaterial })).overall,
    ).toBeLessThan(30);
  });

  it('scores the same text lower when the task asks for more words', async () => {
    const essay = selectParagraphs([0, 1]);

    const shortTask = await analyseEssay('general', { ...essay, wordRange: { minWords: 100 } });
    const longTask = await analyseEssay('general', { ...essay, wordRange: { minWords: 400 } });

    expect(longTask.overall).toBeLessThan(shortTask.overall);
  });

  it('lowers the structure score when paragraphs are missing', async () => {
    const divided = await analyseEssay('ielts_t2', { body: TRANSPORT_ESSAY });
    const undivided = await analyseEssay('ielts_t2', {
      body: TRANSPORT_ESSAY.replaceAll('\n\n', ' '),
    });

    expect(getScore(undivided, 'structure')).toBeLessThan(getScore(divided, 'structure'));
  });

  it('gives pasted text the same criteria as clean text', async () => {
    const body = `\uFEFF${TRANSPORT_ESSAY.replaceAll('\n', '\r\n').replaceAll(' ', '\u00A0')}`;

    const pasted = await analyseEssay('ielts_t2', { body });
    const clean = await analyseEssay('ielts_t2', { body: TRANSPORT_ESSAY });

    expect(pasted.criteria).toEqual(clean.criteria);
  });
});

describe('comments', () => {
  it('quotes the sentence that gives the opinion', async () => {
    const { strengths } = await analyseEssay('ielts_t2', { body: TRANSPORT_ESSAY });

    expect(strengths).toContainEqual(
      expect.stringContaining('“In my opinion, free buses would protect'),
    );
  });

  it('shows a mistake with the words around it', async () => {
    const { weaknesses } = await analyseEssay('ielts_t2', WEAK_ARGUMENT);

    expect(weaknesses).toContainEqual(
      expect.stringContaining('“people is poor” should be “people are poor”'),
    );
  });

  it('puts the advice for the costliest skill first', async () => {
    const { suggestions } = await analyseEssay('toefl_int', {
      ...FLUENT_LECTURE_SUMMARY,
      body: FLUENT_LECTURE_SUMMARY.body.replace(/lecturer|speaker/g, 'critic'),
    });

    expect(suggestions[0]).toBe(
      'Report each of the lecturer’s points: “The lecturer argues that…”.',
    );
  });

  it('notices an email without a greeting', async () => {
    const { weaknesses } = await analyseEssay('toefl_email', {
      ...FLUENT_LETTER,
      body: FLUENT_LETTER.body.replace('Dear Ms Okafor,', ''),
    });

    expect(weaknesses).toEqual(['Your message has no clear greeting.']);
  });

  it('notices a chart report without figures', async () => {
    const { weaknesses } = await analyseEssay('ielts_t1', {
      ...FLUENT_CHART_REPORT,
      body: FLUENT_CHART_REPORT.body.replace(/\d+%/g, 'some'),
    });

    expect(weaknesses).toContain(
      'You give no figures from the chart, so your description has no evidence.',
    );
  });

  it('corrects the spelling of English words that form no sentences', async () => {
    const { corrections } = await analyseEssay('general', {
      body: `${FLUENT_STORY.body.split(' ').reverse().join(' ')} The acccident.`,
    });

    expect(corrections).toContainEqual(
      expect.objectContaining({ original: 'acccident', fix: 'accident' }),
    );
  });

  it('proposes no corrections for random letters', async () => {
    const { corrections } = await analyseEssay('general', {
      body: FLUENT_STORY.body.replace(/[aeiou]/g, 'q'),
    });

    expect(corrections).toEqual([]);
  });
});
