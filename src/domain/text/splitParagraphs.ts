/** Groups spans into paragraphs, splitting any span at its line breaks. Blank lines are dropped. */
export function splitParagraphs<Span extends { text: string }>(spans: readonly Span[]): Span[][] {
  const paragraphs: Span[][] = [[]];
  for (const span of spans) {
    span.text.split(/[\r\n]+/).forEach((text, lineIndex) => {
      if (lineIndex > 0) paragraphs.push([]);
      if (text !== '') paragraphs.at(-1)?.push({ ...span, text });
    });
  }
  return paragraphs.filter((paragraph) => paragraph.some(({ text }) => text.trim() !== ''));
}
