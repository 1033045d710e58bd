import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../../components/DirectionalText';
import { Card } from '../../../components/ui/Card';
import { LabelledBar } from '../../../components/ui/LabelledBar';
import { getCriterionNote } from '../../../domain/describeFeedback';
import type { Criterion } from '../../../domain/feedback';

export function CriteriaCard({ criteria }: { criteria: Criterion[] }): ReactElement {
  return (
    <Card style={styles.card}>
      {criteria.map((criterion) => (
        <View key={criterion.skill} style={styles.criterion}>
          <LabelledBar
            label={criterion.name}
            note={getCriterionNote(criterion)}
            value={criterion.score}
          />
          <DirectionalText text={criterion.comment} color="textSecondary" style={styles.comment} />
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 18 },
  criterion: { gap: 7 },
  comment: { fontSize: 14, lineHeight: 20 },
});
