import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExcerptText } from '../../components/ExcerptText';
import { CORRECTION_TONES } from '../../components/tones';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { Text } from '../../components/ui/Text';
import { GAP } from '../../constants/layout';
import { CORRECTION_CATEGORY_LABELS, CORRECTION_TYPE_LABELS } from '../../domain/correction';
import type { Exercise } from '../../domain/mistakes/exercise';

export function MistakeSentenceCard({ exercise }: { exercise: Exercise }): ReactElement {
  const { type, category } = exercise.correction;
  const tone = CORRECTION_TONES[type];
  return (
    <Card>
      <View style={styles.heading}>
        <Chip
          label={
            category === 'other'
              ? CORRECTION_TYPE_LABELS[type]
              : CORRECTION_CATEGORY_LABELS[category]
          }
          tone={tone}
        />
        <Text
          variant="caption"
          color="textSecondary"
          align="right"
          numberOfLines={1}
          style={styles.essayTitle}
        >
          {exercise.essayTitle}
        </Text>
      </View>
      <ExcerptText excerpt={exercise.excerpt} tone={tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  essayTitle: { flex: 1 },
});
