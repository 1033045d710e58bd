import { useEffect, useState, type ReactElement, type ReactNode, type RefObject } from 'react';
import { StyleSheet, Text, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getMarkStyle } from '../../../components/markStyle';
import { CORRECTION_TONES } from '../../../components/tones';
import { Card } from '../../../components/ui/Card';
import { useColors } from '../../../components/ui/ThemeProvider';
import { CARD_PADDING } from '../../../constants/layout';
import { CORRECTION_TYPE_LABELS, type Correction } from '../../../domain/correction';
import { buildSpans, type Span } from '../../../domain/text/buildSpans';
import { EssayText } from '../EssayText';
import type { CorrectionSelection } from './useCorrectionSelection';

/** How far below the header the selected mark ends, as a fraction of the window's height. */
const MARK_OFFSET_FRACTION = 0.2;

interface MarkedEssayProps {
  body: string;
  selection: CorrectionSelection;
  /** The scroll view whose content holds this card as a direct child. */
  scrollRef: RefObject<ScrollView | null>;
}

export function MarkedEssay({ body, selection, scrollRef }: MarkedEssayProps): ReactElement {
  const colors = useColors();
  const { visibleCorrections, selectedCorrection, selectCorrection } = selection;
  const [cardTop, setCardTop] = useState(0);

  function renderSpan({ text, mark }: Span<Correction>): ReactNode {
    if (!mark) return text;
    return (
      // Screen readers on both platforms can reach a span inside a paragraph only as a link.
      <Text
        role="link"
        aria-label={`${CORRECTION_TYPE_LABELS[mark.type]}: ${text}`}
        onPress={() => selectCorrection(mark)}
        style={getMarkStyle(colors, CORRECTION_TONES[mark.type], mark === selectedCorrection)}
      >
        {text}
      </Text>
    );
  }

  return (
    <Card onLayout={(event) => setCardTop(event.nativeEvent.layout.y)}>
      <EssayText spans={buildSpans(body, visibleCorrections)} renderSpan={renderSpan} />
      {selectedCorrection && (
        <ScrollAnchor
          key={selectedCorrection.id}
          precedingText={body.slice(0, selectedCorrection.endIndex)}
          textTop={cardTop + CARD_PADDING}
          scrollRef={scrollRef}
        />
      )}
    </Card>
  );
}

interface ScrollAnchorProps extends Pick<MarkedEssayProps, 'scrollRef'> {
  precedingText: string;
  textTop: number;
}

/**
 * Scrolls to the end of `precedingText`. A span has no layout of its own on a phone, so its
 * position is measured as the height of an invisible copy of the text up to it.
 */
function ScrollAnchor({ precedingText, textTop, scrollRef }: ScrollAnchorProps): ReactElement {
  const markOffset = useWindowDimensions().height * MARK_OFFSET_FRACTION;
  const isMotionReduced = useReducedMotion();
  const [textHeight, setTextHeight] = useState<number>();

  useEffect(() => {
    if (textHeight === undefined) return;
    const y = Math.max(0, textTop + textHeight - markOffset);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }, [textTop, textHeight, markOffset, isMotionReduced, scrollRef]);

  return (
    <View
      aria-hidden
      onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
      style={styles.anchor}
    >
      <EssayText spans={[{ text: precedingText }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    top: CARD_PADDING,
    left: CARD_PADDING,
    right: CARD_PADDING,
    opacity: 0,
    pointerEvents: 'none',
  },
});
