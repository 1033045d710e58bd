import fc from 'fast-check';
import { essayTextArbitrary, PROPERTY_OPTIONS } from '../../../test/support/textArbitraries';
import { buildSpans } from './buildSpans';

describe('buildSpans', () => {
  it('returns no spans for empty text', () => {
    expect(buildSpans('', [])).toEqual([]);
  });

  it('splits the text around a mark', () => {
    const mark = { startIndex: 4, endIndex: 7 };

    expect(buildSpans('one two three', [mark])).toEqual([
      { text: 'one ', startIndex: 0 },
      { text: 'two', startIndex: 4, mark },
      { text: ' three', startIndex: 7 },
    ]);
  });

  it('gives an overlap to the shorter mark', () => {
    const sentenceMark = { startIndex: 0, endIndex: 13 };
    const wordMark = { startIndex: 4, endIndex: 7 };

    expect(buildSpans('one two three', [sentenceMark, wordMark])).toEqual([
      { text: 'one ', startIndex: 0, mark: sentenceMark },
      { text: 'two', startIndex: 4, mark: wordMark },
      { text: ' three', startIndex: 7, mark: sentenceMark },
    ]);
  });

  it('ignores empty marks and marks outside the text', () => {
    const marks = [
      { startIndex: 1, endIndex: 1 },
      { startIndex: 5, endIndex: 9 },
    ];

    expect(buildSpans('one', marks)).toEqual([{ text: 'one', startIndex: 0 }]);
  });

  it('returns spans that concatenate to the text, whatever the marks', () => {
    const indexArbitrary = fc.integer({ min: -10, max: 400 });
    const marksArbitrary = fc.array(
      fc.record({ startIndex: indexArbitrary, endIndex: indexArbitrary }),
    );

    fc.assert(
      fc.property(essayTextArbitrary, marksArbitrary, (text, marks) => {
        const spans = buildSpans(text, marks);

        expect(spans.map((span) => span.text).join('')).toBe(text);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
