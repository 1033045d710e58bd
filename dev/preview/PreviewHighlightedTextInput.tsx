import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import {
  renderSpans,
  type HighlightedTextInputProps,
  type StyledSpan,
} from '../../src/app/editor/HighlightedTextInput';

type ParagraphProps = Pick<HighlightedTextInputProps, 'spans' | 'style'>;

/** A textarea has no styled ranges, so its text is transparent and the spans are drawn behind it. */
export function PreviewHighlightedTextInput({
  spans,
  style,
  ...props
}: HighlightedTextInputProps): ReactElement {
  const transparentText = { color: 'transparent', caretColor: props.cursorColor };
  return (
    <View style={styles.container}>
      {/* A Text here would provide a new locale context, and so render every mark, at each key. */}
      <View aria-hidden>
        {splitParagraphs(spans).map((paragraphSpans, index) => (
          <MemoizedParagraph key={index} spans={paragraphSpans} style={style} />
        ))}
      </View>
      <TextInput
        {...props}
        value={spans.map(({ text }) => text).join('')}
        style={[style, styles.input, transparentText]}
      />
    </View>
  );
}

function splitParagraphs(spans: StyledSpan[]): StyledSpan[][] {
  const paragraphs: StyledSpan[][] = [[]];
  for (const span of spans) {
    span.text.split('\n').forEach((text, lineIndex) => {
      if (lineIndex > 0) paragraphs.push([]);
      paragraphs.at(-1)?.push({ text, style: span.style });
    });
  }
  return paragraphs;
}

function Paragraph({ spans, style }: ParagraphProps): ReactElement {
  return (
    <Text style={style}>
      {renderSpans(spans)}
      {'\n'}
    </Text>
  );
}

function isSameSpan(first: StyledSpan, second: StyledSpan | undefined): boolean {
  return (
    first.text === second?.text &&
    first.style?.color === second.style?.color &&
    first.style?.backgroundColor === second.style?.backgroundColor
  );
}

/** A keystroke renders and lays out only its own paragraph. */
const MemoizedParagraph = memo(
  Paragraph,
  (previous, next) =>
    previous.style === next.style &&
    previous.spans.length === next.spans.length &&
    previous.spans.every((span, index) => isSameSpan(span, next.spans[index])),
);

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  input: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
