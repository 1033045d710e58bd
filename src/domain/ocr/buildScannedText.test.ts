import { loadDictionary } from '../../content/dictionary';
import { buildPageText, joinPageTexts } from './buildScannedText';

/** Each line is full width and 50 below the one before, unless it says otherwise. */
function buildText(...lines) {
  const recognizedLines = lines.map((line, index) => ({
    left: 20,
    top: 100 + index * 50,
    width: 600,
    height: 30,
    ...line,
  }));
  return buildPageText(recognizedLines, loadDictionary());
}

describe('buildPageText', () => {
  it('puts lines in reading order', () => {
    const text = buildText(
      { text: 'Cars are', top: 100, width: 300 },
      { text: 'but they pollute.', top: 150 },
      { text: 'useful', top: 103, left: 400, width: 200 },
    );

    expect(text).toBe('Cars are useful but they pollute.');
  });

  it('follows the rows of a tilted page', () => {
    const tilted = { width: 300, slope: -0.12 };

    const text = buildText(
      { ...tilted, text: 'Cars are', top: 100 },
      { ...tilted, text: 'but they', top: 150 },
      { ...tilted, text: 'useful', top: 54, left: 400 },
      { ...tilted, text: 'pollute.', top: 104, left: 400 },
    );

    expect(text).toBe('Cars are useful but they pollute.');
  });

  it.each([
    [['a well-', 'known environ-', 'ment'], 'a well-known environment'],
    [['how-', 'ever'], 'however'],
    [['the enviro-', 'ment'], 'the enviroment'],
    [['in 2010-', '2020'], 'in 2010-2020'],
    [['cars -', 'and buses'], 'cars - and buses'],
  ])('joins the line-end hyphens of %j', (texts, expectedText) => {
    expect(buildText(...texts.map((text) => ({ text })))).toBe(expectedText);
  });

  it.each([
    ['a blank line', {}, { top: 250 }],
    ['an indent', {}, { left: 80 }],
    ['a short last line', { width: 250 }, {}],
  ])('starts a paragraph after %s', (_description, secondLine, thirdLine) => {
    const text = buildText(
      { text: 'Cars are' },
      { text: 'useful.', ...secondLine },
      { text: 'They pollute.', ...thirdLine },
    );

    expect(text).toBe('Cars are useful.\n\nThey pollute.');
  });

  it('continues a paragraph when a sentence ends at the right margin', () => {
    expect(buildText({ text: 'Cars are useful.' }, { text: 'They pollute.' })).toBe(
      'Cars are useful. They pollute.',
    );
  });

  it('keeps a greeting apart from the letter', () => {
    expect(buildText({ text: 'Dear Sam,', width: 150 }, { text: 'I have news.' })).toBe(
      'Dear Sam,\n\nI have news.',
    );
  });

  it('is empty for a page with no lines', () => {
    expect(buildText()).toBe('');
  });
});

describe('joinPageTexts', () => {
  it('keeps a sentence together across pages', () => {
    expect(joinPageTexts(['The environ-', '', 'ment matters.'], loadDictionary())).toBe(
      'The environment matters.',
    );
  });

  it('starts a paragraph after a page that ends a sentence', () => {
    expect(joinPageTexts(['One.\n', 'Two.'], loadDictionary())).toBe('One.\n\nTwo.');
  });
});
