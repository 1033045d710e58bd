import { parseReply } from './parseReply';

function readText(reply) {
  return parseReply(reply)
    .flatMap(({ spans }) => spans.map(({ text }) => text))
    .join('');
}

it('reads bold, italic and nested emphasis', () => {
  expect(parseReply('Use **the *main* noun**.')[0].spans).toEqual([
    { text: 'Use ' },
    { text: 'the ', isBold: true },
    { text: 'main', isBold: true, isItalic: true },
    { text: ' noun', isBold: true },
    { text: '.' },
  ]);
});

it('numbers a list from its first number', () => {
  expect(parseReply('3. Plan\n4. Write').map(({ marker }) => marker)).toEqual(['3.', '4.']);
});

it('reads a list inside a list item', () => {
  expect(parseReply('1. Plan\n   - Ideas')).toMatchObject([
    {
      marker: '1.',
      blocks: [
        { spans: [{ text: 'Plan' }] },
        { marker: '•', blocks: [{ spans: [{ text: 'Ideas' }] }] },
      ],
    },
  ]);
});

it('shows a heading as a bold paragraph', () => {
  expect(parseReply('## Articles')).toEqual([
    { kind: 'paragraph', spans: [{ text: 'Articles', isBold: true }] },
  ]);
});

it.each([
  'Cats & dogs aren\'t "friends".',
  'Write <your name> here.',
  'She ___ to school.',
  '2 * 3 * 4',
])('keeps %j as it is', (reply) => {
  expect(readText(reply)).toBe(reply);
});

it.each([
  ['\\*not italic\\*', '*not italic*'],
  ['**She \\_\\_\\_ to school.**', 'She ___ to school.'],
  ['1999\\. That was the year.', '1999. That was the year.'],
  ['either\\\\or', 'either\\or'],
  ['Dear Sir,\\\nI am writing.', 'Dear Sir,\nI am writing.'],
])('removes the escaping backslash from %j', (reply, expectedText) => {
  expect(readText(reply)).toBe(expectedText);
});

it('decodes HTML entities', () => {
  expect(readText('Write &quot;and&quot;, not &amp;.')).toBe('Write "and", not &.');
});

it('shows only the words of a link', () => {
  expect(readText('Read [this guide](https://example.com).')).toBe('Read this guide.');
});

it('shows a reply that is too deeply nested to parse as plain text', () => {
  expect(readText('>'.repeat(60_000))).toHaveLength(60_000);
});
