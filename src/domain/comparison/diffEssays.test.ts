import fc from 'fast-check';
import range from 'lodash/range';

import { diffEssays } from './diffEssays';

const BRACKETS = { unchanged: ['', ''], removed: ['[', ']'], added: ['{', '}'] };

/** Shows removed text as `[text]` and added text as `{text}`. */
function formatDiff(earlierText, laterText) {
  return diffEssays(earlierText, laterText)
    .map(({ kind, text }) => text.replace(text.trim(), BRACKETS[kind].join(text.trim())))
    .join('');
}

function listWords(spans, excludedKind) {
  return spans.flatMap(({ kind, text }) =>
    kind === excludedKind ? [] : (text.match(/\S+/g) ?? []),
  );
}

it.each([
  ['a replaced word', 'The price are high.', 'The price is high.', 'The price [are] {is} high.'],
  ['an added word', 'I like city life.', 'I like the city life.', 'I like {the} city life.'],
  ['a removed word', 'It is really very good.', 'It is very good.', 'It is [really] very good.'],
  [
    'a change of case',
    'I speak english well.',
    'I speak English well.',
    'I speak [english] {English} well.',
  ],
  ['added punctuation', 'However we left.', 'However, we left.', 'However{,} we left.'],
  ['a replaced word before punctuation', 'It was gud.', 'It was good.', 'It was [gud] {good}.'],
  [
    'a removed word before punctuation',
    'We went home again.',
    'We went home.',
    'We went home [again].',
  ],
  [
    'removed punctuation',
    'I think, that it works.',
    'I think that it works.',
    'I think [,] that it works.',
  ],
])('marks %s', (_name, earlierText, laterText, expected) => {
  expect(formatDiff(earlierText, laterText)).toBe(expected);
});

it('ignores line endings, spaces, quote style and decomposed accents', () => {
  const spans = diffEssays('It\'s a "café".\nWe go.', 'It’s a\u00A0“cafe\u0301”.\r\nWe  go.');

  expect(spans.filter(({ kind }) => kind !== 'unchanged')).toEqual([]);
});

it('marks a short sentence as moved, not the long one that it passed', () => {
  const longSentence = 'Free buses would help many families in every large city.';

  expect(formatDiff(`${longSentence} I fully agree!`, `I fully agree! ${longSentence}`)).toBe(
    `{I fully agree!} ${longSentence} [I fully agree!]`,
  );
});

it('shows two wholly different 1,500-word texts as one removal and one addition', () => {
  const buildText = (prefix) =>
    range(1500)
      .map((index) => prefix + index)
      .join(' ');

  const spans = diffEssays(buildText('old'), buildText('new'));

  expect(spans.map(({ kind }) => kind)).toEqual(['removed', 'added']);
});

it('marks each of 300 edits in a 1,500-word text on its own', () => {
  const earlierWords = range(1500).map((index) => `word${index}`);
  const laterWords = earlierWords.map((word, index) => (index % 5 === 0 ? 'edit' : word));

  const spans = diffEssays(earlierWords.join(' '), laterWords.join(' '));

  expect(spans.filter(({ kind }) => kind === 'added')).toEqual(
    Array(300).fill({ kind: 'added', text: 'edit ' }),
  );
});

it('keeps every word of both texts, in order', () => {
  const words = fc.array(fc.constantFrom('a', 'b', 'c', 'd', 'constructor'), { size: 'medium' });

  fc.assert(
    fc.property(words, words, (earlierWords, laterWords) => {
      const spans = diffEssays(earlierWords.join(' '), laterWords.join(' '));
      expect(listWords(spans, 'added')).toEqual(earlierWords);
      expect(listWords(spans, 'removed')).toEqual(laterWords);
    }),
    { seed: 1 },
  );
});
