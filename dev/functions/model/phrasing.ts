import truncate from 'lodash/truncate';

const MAX_QUOTE_LENGTH = 110;
const PREFIX_LENGTH = 25;
const MAX_LISTED_QUOTES = 3;
const LIST_FORMAT = new Intl.ListFormat('en-GB');

/** Puts `text` on one line between quotation marks, shortened at a word boundary if it is long. */
export function quoteText(text: string): string {
  const line = text.replace(/\s+/g, ' ').replace(/ ?[.,]$/, '');
  return `“${truncate(line, { length: MAX_QUOTE_LENGTH, separator: /[,;]? |,$/, omission: '…' })}”`;
}

/** `“a”, “b” and “c”`, from the first three texts. */
export function quoteList(texts: string[]): string {
  return LIST_FORMAT.format(texts.slice(0, MAX_LISTED_QUOTES).map(quoteText));
}

/** Quotes the part of a long `text` that contains `phrase`, which is in lower case. */
export function quoteExcerpt(text: string, phrase: string): string {
  const phraseIndex = text.toLowerCase().indexOf(phrase);
  if (text.length <= MAX_QUOTE_LENGTH || phraseIndex < MAX_QUOTE_LENGTH / 2) return quoteText(text);
  return quoteText(`…${text.slice(text.lastIndexOf(' ', phraseIndex - PREFIX_LENGTH) + 1)}`);
}
