import fc from 'fast-check';
import { TRANSPORT_ESSAY, TRANSPORT_QUESTION } from '../../../test/fixtures/essays';
import { essayTextArbitrary, PROPERTY_OPTIONS } from '../../../test/support/textArbitraries';
import { loadDictionary } from '../../content/dictionary';
import { lintText } from './lintText';

const dictionary = loadDictionary();

describe('lintText', () => {
  it('flags only the two misspellings of a typical essay', () => {
    const diagnostics = lintText(TRANSPORT_ESSAY, dictionary, { promptText: TRANSPORT_QUESTION });

    expect(
      diagnostics.map(({ startIndex, endIndex }) => TRANSPORT_ESSAY.slice(startIndex, endIndex)),
    ).toEqual(['enviroment', 'recieve']);
  });

  it.each([
    ['no change', (text) => text],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['non-breaking spaces', (text) => text.replaceAll(' ', '\u00A0')],
    ['tabs', (text) => text.replaceAll(' ', '\t')],
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['decomposed accents', (text) => text.normalize('NFD')],
  ])('reports the same flags, in text order, after a paste with %s', (_name, transformText) => {
    const text = transformText('Becuase the the café\nis near.\n\nI recieve résumés.');

    expect(lintText(text, dictionary).map(({ ruleId }) => ruleId)).toEqual([
      'spelling',
      'repeated-word',
      'spelling',
    ]);
  });

  it('flags one word of 100,000 characters', () => {
    expect(lintText('a'.repeat(100_000), dictionary)).toMatchObject([
      { ruleId: 'spelling', startIndex: 0, endIndex: 100_000 },
    ]);
  });

  it('keeps every diagnostic non-empty and inside the text', () => {
    fc.assert(
      fc.property(essayTextArbitrary, (text) => {
        const invalidDiagnostics = lintText(text, dictionary).filter(
          ({ startIndex, endIndex }) =>
            startIndex < 0 || startIndex >= endIndex || endIndex > text.length,
        );

        expect(invalidDiagnostics).toEqual([]);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
