import fc from 'fast-check';

import { editedTextArbitrary } from '../../../test/fixtures/textEdits';
import { shiftRange, splitsWord } from './anchoring';
import { compareTexts } from './textChange';

const TEXT = 'Secondly, the price of tickets are a burden for poorer workers.';
const VERB_RANGE = { startIndex: 31, endIndex: 34 };

function shiftVerb(text) {
  return shiftRange(VERB_RANGE, compareTexts(TEXT, text));
}

it('moves a range when text is inserted before it', () => {
  expect(shiftVerb(`🎉 ${TEXT}`)).toEqual({ startIndex: 34, endIndex: 37 });
});

it('leaves a range in place when text is inserted after it', () => {
  expect(shiftVerb(`${TEXT} Yes.`)).toEqual({ startIndex: 31, endIndex: 34 });
});

it('drops a range whose text is edited', () => {
  expect(shiftVerb(TEXT.replace('are', 'ar'))).toBeUndefined();
});

it('keeps a range when its own first letter is typed before it', () => {
  expect(shiftVerb(TEXT.replace('are', 'aare'))).toEqual({ startIndex: 32, endIndex: 35 });
});

it('finds a range in a pasted copy that differs at both ends', () => {
  expect(shiftVerb(`Well. ${TEXT} Why?`)).toEqual({ startIndex: 37, endIndex: 40 });
});

it('does not move a range to the same word in an unrelated paste', () => {
  expect(shiftVerb('Buses are slow, and trains are fast!')).toBeUndefined();
});

it.each([
  ['go home', false],
  ['go', false],
  ['goes home', true],
])('reports whether the first two letters of "%s" split a word: %s', (text, expected) => {
  expect(splitsWord({ startIndex: 0, endIndex: 2 }, text)).toBe(expected);
});

it('covers the same text after any edit that it survives', () => {
  fc.assert(
    fc.property(editedTextArbitrary, fc.nat(20), ({ previousText, text }, startIndex) => {
      const endIndex = startIndex + 3;
      const range = shiftRange({ startIndex, endIndex }, compareTexts(previousText, text));
      fc.pre(endIndex <= previousText.length && range !== undefined);

      expect(text.slice(range.startIndex, range.endIndex)).toBe(
        previousText.slice(startIndex, endIndex),
      );
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('survives any edit before it', () => {
  fc.assert(
    fc.property(editedTextArbitrary, ({ previousText, text }) => {
      const range = { startIndex: previousText.length, endIndex: previousText.length + 7 };

      expect(shiftRange(range, compareTexts(`${previousText}recieve`, `${text}recieve`))).toEqual({
        startIndex: text.length,
        endIndex: text.length + 7,
      });
    }),
    { seed: 1, numRuns: 1000 },
  );
});
