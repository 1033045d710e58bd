import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import {
  renderSpans,
  type HighlightedTextInputProps,
  type StyledSpan,
} from '../../src/app/editor/HighlightedTextInput';

const PARAGRAPH_STYLE = { display: 'block', contain: 'layout' };

/** A textarea has no styled ranges, so its text is transparent and the spans are drawn behind it. */
export function PreviewHighlightedTextInput({
  spans,
  style,
  ...props
}: HighlightedTextInputProps): ReactElement {
  const transparentText = { color: 'transparent', caretColor: props.cursorColor };
  return (
    <View style={styles.container}>
      <Text aria-hidden style={style}>
        {splitParagraphs(spans).map((paragraphSpans, index) => (
          <MemoizedParagraph key={index} spans={paragraphSpans} />
        ))}
      </Text>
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

function Paragraph({ spans }: { spans: StyledSpan[] }): ReactElement {
  return (
    <span style={PARAGRAPH_STYLE}>
      {renderSpans(spans)}
      {'\n'}
    </span>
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
    previous.spans.length === next.spans.length &&
    previous.spans.every((span, index) => isSameSpan(span, next.spans[index])),
);

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  input: { position: 'absolute', width: '100%', height: '100%', overflow: 'hidden' },
});
