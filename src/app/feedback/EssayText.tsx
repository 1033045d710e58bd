import { Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { CARD_PADDING } from '../../constants/layout';
import { splitParagraphs } from '../../domain/text/splitParagraphs';

interface EssayTextProps<Span> {
  spans: Span[];
  renderSpan?: (span: Span) => ReactNode;
  /** What a screen reader says in place of a paragraph's text. */
  describeParagraph?: (spans: Span[]) => string;
}

/** Each paragraph is its own element, so a screen reader can step through the essay. */
export function EssayText<Span extends { text: string }>({
  spans,
  renderSpan = (span) => span.text,
  describeParagraph,
}: EssayTextProps<Span>): ReactElement {
  return (
    <View style={styles.paragraphs}>
      {splitParagraphs(spans).map((paragraph, paragraphIndex) => (
        // Android's default strategy rebalances earlier lines, so a prefix would wrap differently.
        <Text
          key={paragraphIndex}
          variant="essay"
          textBreakStrategy="simple"
          aria-label={describeParagraph?.(paragraph)}
        >
          {paragraph.map((span, spanIndex) => (
            <Fragment key={spanIndex}>{renderSpan(span)}</Fragment>
          ))}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  paragraphs: { gap: CARD_PADDING },
});
