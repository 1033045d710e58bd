import { memo, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../components/DirectionalText';
import { FONTS } from '../../constants/typography';
import {
  addDirectionMarks,
  detectTextDirection,
  type TextDirection,
} from '../../domain/text/detectTextDirection';
import { parseReply, type ReplyBlock, type ReplySpan } from '../../domain/tutor/parseReply';

export const ReplyText = memo(function ReplyText({ reply }: { reply: string }): ReactElement {
  return <Blocks blocks={parseReply(reply)} listDirection={detectTextDirection(reply)} />;
});

interface BlocksProps {
  blocks: ReplyBlock[];
  /** Lists follow the whole reply, so that an item in English keeps its marker on the same side. */
  listDirection: TextDirection;
}

function Blocks({ blocks, listDirection }: BlocksProps): ReactElement {
  const isRightToLeft = listDirection === 'rtl';
  return (
    <View style={styles.blocks}>
      {blocks.map((block, index) =>
        block.kind === 'paragraph' ? (
          <Paragraph key={index} spans={block.spans} />
        ) : (
          <View key={index} style={[styles.listItem, isRightToLeft && styles.reversed]}>
            <DirectionalText
              text={block.marker}
              direction={listDirection}
              color="primary"
              style={styles.marker}
            />
            <Blocks blocks={block.blocks} listDirection={listDirection} />
          </View>
        ),
      )}
    </View>
  );
}

function Paragraph({ spans }: { spans: ReplySpan[] }): ReactElement {
  const paragraphText = spans.map(({ text }) => text).join('');
  const direction = detectTextDirection(paragraphText);
  return (
    <DirectionalText selectable text={paragraphText} direction={direction}>
      {spans.map(({ text, isBold, isItalic, isStruck }, index) => (
        <NativeText
          key={index}
          style={[isItalic && styles.italic, isBold && styles.bold, isStruck && styles.struck]}
        >
          {direction === 'rtl' ? addDirectionMarks(text) : text}
        </NativeText>
      ))}
    </DirectionalText>
  );
}

const styles = StyleSheet.create({
  blocks: { flexShrink: 1, gap: 8 },
  listItem: { flexDirection: 'row', gap: 6 },
  reversed: { flexDirection: 'row-reverse' },
  marker: { flexShrink: 0, minWidth: 16, fontFamily: FONTS.bold },
  bold: { fontFamily: FONTS.bold },
  italic: { fontFamily: FONTS.italic },
  struck: { textDecorationLine: 'line-through' },
});
