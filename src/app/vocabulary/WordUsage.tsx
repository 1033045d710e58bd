import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExcerptText } from '../../components/ExcerptText';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { CARD_PADDING, RADII } from '../../constants/layout';
import type { VocabularyEntry } from '../../domain/vocabulary/totals';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useUserId } from '../../hooks/useUserId';
import { findOwnSentence } from '../../state/wordLookup';
import { formatTimes } from './formatTimes';

export function WordUsage({ entry }: { entry: VocabularyEntry }): ReactElement {
  const colors = useColors();
  const userId = useUserId();
  const { value: sentence } = useAsyncValue(
    useCallback(() => findOwnSentence(userId, entry), [userId, entry]),
  );
  return (
    <View
      style={[styles.usage, { backgroundColor: colors.background, borderColor: colors.border }]}
    >
      <Text variant="chip" color="textSecondary" role="heading">
        {`You have used it ${formatTimes(entry.count)}`}
      </Text>
      {sentence && (
        <>
          <ExcerptText excerpt={sentence.excerpt} tone="primary" />
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {`From “${sentence.essayTitle}”`}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  usage: {
    gap: 6,
    marginTop: 6,
    padding: CARD_PADDING,
    borderWidth: 1,
    borderRadius: RADII.button,
  },
});
