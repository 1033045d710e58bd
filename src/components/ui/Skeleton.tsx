import range from 'lodash/range';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { GAP } from '../../constants/layout';
import { Card } from './Card';
import { useColors } from './ThemeProvider';

const LINE_WIDTHS = ['45%', '100%', '75%'] as const;

export function Skeleton({ cardCount = 3 }: { cardCount?: number }): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {range(cardCount).map((index) => (
        <Card key={index}>
          {LINE_WIDTHS.map((width) => (
            <View
              key={width}
              style={[styles.line, { width, backgroundColor: colors.surfaceMuted }]}
            />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: GAP },
  line: { height: 16, borderRadius: 8 },
});
