import { splitParagraphs } from './splitParagraphs';

it.each(['\n', '\n\n', '\r\n\r\n', '\n \u00A0\n'])('starts a paragraph after %j', (separator) => {
  expect(splitParagraphs([{ text: `One.${separator}Two.` }])).toEqual([
    [{ text: 'One.' }],
    [{ text: 'Two.' }],
  ]);
});

it('keeps the fields of a span that crosses a line break', () => {
  const spans = [{ text: 'a ' }, { text: 'b\nc', mark: 1 }, { text: ' d' }];

  expect(splitParagraphs(spans)).toEqual([
    [{ text: 'a ' }, { text: 'b', mark: 1 }],
    [{ text: 'c', mark: 1 }, { text: ' d' }],
  ]);
});
