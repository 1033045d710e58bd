import fc from 'fast-check';

import { proposedCorrectionSchema } from './correction';
import { locateCorrections } from './locateCorrections';

function proposeCorrection(original, fix, sentence = '') {
  return { type: 'grammar', category: 'other', explanation: 'A rule.', original, fix, sentence };
}

function getStartIndexes(body, corrections) {
  return locateCorrections(body, corrections).map((correction) => correction.startIndex);
}

describe('anchoring', () => {
  it('returns UTF-16 indexes after emoji', () => {
    const body = 'We won 🎉🎉 and I will recieve a medal.';

    expect(locateCorrections(body, [proposeCorrection('recieve', 'receive', body)])).toMatchObject([
      { startIndex: 23, endIndex: 30 },
    ]);
  });

  it('anchors a repeated correction at successive whole words', () => {
    const body = 'The train arrives in Monday and leaves in Friday.';
    const correction = proposeCorrection('in', 'on', body);

    expect(getStartIndexes(body, [correction, correction])).toEqual([18, 39]);
  });

  it('anchors in the quoted sentence', () => {
    const body = 'I live in Paris. I arrive in Monday.';
    const correction = proposeCorrection('in', 'on', 'I arrive in Monday.');

    expect(getStartIndexes(body, [correction])).toEqual([26]);
  });

  it('anchors in the most similar sentence when the sentence is misquoted', () => {
    const body = 'I live in Paris. I arrive in Monday.';
    const correction = proposeCorrection('in', 'on', 'I arrive on Monday');

    expect(locateCorrections(body, [correction])).toMatchObject([
      { startIndex: 26, sentence: 'I arrive in Monday.' },
    ]);
  });

  it('prefers a whole word to a part of a hyphenated word', () => {
    const body = 'My sister-in-law arrives in Monday.';

    expect(getStartIndexes(body, [proposeCorrection('in', 'on', body)])).toEqual([25]);
  });

  it('anchors in a part of a hyphenated word that occurs nowhere else', () => {
    const body = 'It is well-knwon.';

    expect(getStartIndexes(body, [proposeCorrection('knwon', 'known', body)])).toEqual([11]);
  });

  it('skips an occurrence that already has the fix', () => {
    const body = 'We trust the government, but government must listen.';
    const correction = proposeCorrection('government', 'the government', body);

    expect(getStartIndexes(body, [correction])).toEqual([29]);
  });

  it('finds an occurrence that overlaps a partial-word match', () => {
    const body = 'They bathe the the dog.';

    expect(getStartIndexes(body, [proposeCorrection('the the', 'the', body)])).toEqual([11]);
  });

  it('returns corrections in text order', () => {
    const corrections = [proposeCorrection('dog', 'dogs'), proposeCorrection('have', 'has')];

    expect(getStartIndexes('He have two dog.', corrections)).toEqual([3, 12]);
  });

  it.each([
    ['a curly apostrophe', "don't goes", 'don’t goes'],
    ['curly quotation marks', '"goes"', '“goes”'],
    ['a non-breaking space', 'to goes', 'to\u00A0goes'],
    ['a CRLF line break', 'to goes', 'to\r\ngoes'],
    ['a decomposed accent', 'café goes', 'cafe\u0301 goes'],
    ['a soft hyphen', 'goes', 'go\u00ADes'],
    ['a directional mark', 'to goes', 'to \u200Egoes'],
    ['an en dash', 'all - goes', 'all – goes'],
    ['an ellipsis', 'all... goes', 'all… goes'],
  ])('returns the text as typed when it has %s', (_name, quoted, typed) => {
    const corrections = locateCorrections(`We ${typed} home.`, [proposeCorrection(quoted, 'go')]);

    expect(corrections).toMatchObject([{ startIndex: 3, original: typed }]);
  });
});

describe('filtering', () => {
  it.each([
    ['does not occur', 'I receive letters.', 'recieve', 'receive'],
    ['occurs only inside a word', 'The train left.', 'in', 'on'],
    ['changes nothing', 'I need advice.', 'advice', 'advice'],
    ['changes only the kind of apostrophe', 'I don’t know.', 'don’t', "don't"],
    ['is already applied', 'However, I agree.', 'However', 'However,'],
    ['has an empty original', 'He is doctor.', '', 'a'],
    ['would match only as a regular expression', 'He is doctor.', 'd.+r', 'a doctor'],
  ])('drops a correction that %s', (_name, body, original, fix) => {
    expect(locateCorrections(body, [proposeCorrection(original, fix, body)])).toEqual([]);
  });

  it.each([
    ['changes only case', 'I study english.', 'english', 'English'],
    ['deletes a word', 'We discuss about it.', 'about', ''],
    ['deletes a space', 'Yes , I do.', ' ,', ','],
  ])('keeps a correction that %s', (_name, body, original, fix) => {
    expect(locateCorrections(body, [proposeCorrection(original, fix, body)])).toMatchObject([
      { original, fix },
    ]);
  });

  it('drops a correction that overlaps an earlier one', () => {
    const corrections = [
      proposeCorrection('have went', 'has gone'),
      proposeCorrection('went', 'go'),
    ];

    expect(locateCorrections('He have went.', corrections)).toMatchObject([{ fix: 'has gone' }]);
  });

  it('does not move an invented correction to a correct sentence', () => {
    const body = 'I live in Paris. I arrive on Monday.';
    const correction = proposeCorrection('in', 'on', 'I arrive in Monday.');

    expect(locateCorrections(body, [correction])).toEqual([]);
  });

  it('does not move a duplicate correction to another sentence', () => {
    const body = 'I live in Paris. I arrive in Monday.';
    const correction = proposeCorrection('in', 'on', 'I arrive in Monday.');

    expect(getStartIndexes(body, [correction, correction])).toEqual([26]);
  });
});

it('keeps the sentence storable when the essay has no full stops', () => {
  const body = `${'word '.repeat(700)}recieve ${'word '.repeat(700)}`;

  const [correction] = locateCorrections(body, [proposeCorrection('recieve', 'receive')]);

  expect(proposedCorrectionSchema.parse(correction).sentence).toContain('word recieve word');
});

it('does not split an emoji when it shortens the sentence', () => {
  const body = `I recieve ${'🎉'.repeat(300)} gifts`;

  const [correction] = locateCorrections(body, [proposeCorrection('recieve', 'receive')]);

  expect(correction.sentence).toBe('I recieve');
});

it('always returns ordered, disjoint slices of the body', () => {
  const unit = fc.constantFrom('in', 'a', 'é', 'e\u0301', ' ', '. ', '\r\n', '-', '’', '🎉', '(');
  const quote = fc.string({ unit, maxLength: 3 });
  const proposals = fc.array(fc.tuple(quote, quote, quote));

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 60, size: 'max' }), proposals, (body, tuples) => {
      const corrections = tuples.map((tuple) => proposeCorrection(...tuple));
      let previousEndIndex = 0;
      for (const { startIndex, endIndex, original } of locateCorrections(body, corrections)) {
        expect(startIndex).toBeGreaterThanOrEqual(previousEndIndex);
        expect(body.slice(startIndex, endIndex)).toBe(original);
        previousEndIndex = endIndex;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
