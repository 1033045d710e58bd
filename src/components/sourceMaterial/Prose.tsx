import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/layout';
import { Text } from '../ui/Text';

/** Each paragraph is its own element, so a screen reader can step through a long text. */
export function Prose({ text }: { text: string }): ReactElement {
  const paragraphs = text.split('\n').filter((line) => line.trim() !== '');
  return (
    <View style={styles.prose}>
      {paragraphs.map((paragraph, index) => (
        <Text key={index} variant="essay" selectable style={styles.paragraph}>
          {paragraph.trim()}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  prose: { flexShrink: 1, gap: GAP },
  paragraph: { fontSize: 16, lineHeight: 26 },
});
