import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../components/ui/Text';
import type { SpellingFix } from '../../domain/vocabulary/spellingFix';
import { CountRow } from './CountRow';

interface SpellingFixRowProps {
  fix: SpellingFix;
  onPress?: () => void;
}

export function SpellingFixRow({ fix, onPress }: SpellingFixRowProps): ReactElement {
  return (
    <CountRow label={`${fix.wrong}, corrected to ${fix.right}`} count={fix.count} onPress={onPress}>
      <Text color="danger" style={styles.wrong}>
        {fix.wrong}
      </Text>
      <Text color="textSecondary">{' → '}</Text>
      <Text variant="label" color="primary">
        {fix.right}
      </Text>
    </CountRow>
  );
}

const styles = StyleSheet.create({
  wrong: { textDecorationLine: 'line-through' },
});
