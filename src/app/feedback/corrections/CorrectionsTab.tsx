import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { GAP } from '../../../constants/layout';
import type { Correction } from '../../../domain/correction';
import { CorrectionDetails } from './CorrectionDetails';
import { CorrectionFilter } from './CorrectionFilter';
import type { CorrectionSelection } from './useCorrectionSelection';

interface CorrectionsTabProps {
  corrections: Correction[];
  selection: CorrectionSelection;
  onShowInEssay: (correction: Correction) => void;
  onAskWhy: (correction: Correction) => void;
}

export function CorrectionsTab({
  corrections,
  selection,
  onShowInEssay,
  onAskWhy,
}: CorrectionsTabProps): ReactElement {
  if (corrections.length === 0) {
    return (
      <EmptyState
        icon="check"
        title="No corrections"
        message="We found nothing to correct. The Overview shows how to raise your score."
      />
    );
  }
  return (
    <>
      <CorrectionFilter corrections={corrections} selection={selection} />
      {selection.visibleCorrections.map((correction) => (
        <Card key={correction.id} style={styles.card}>
          <CorrectionDetails correction={correction} />
          <View style={styles.actions}>
            <Button
              label="Show in essay"
              accessibilityLabel={`Show in essay: ${correction.original}`}
              icon="eye"
              variant="text"
              isCompact
              onPress={() => onShowInEssay(correction)}
            />
            <Button
              label="Ask why"
              accessibilityLabel={`Ask why: ${correction.original}`}
              icon="message-circle"
              variant="text"
              isCompact
              onPress={() => onAskWhy(correction)}
            />
          </View>
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingBottom: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -GAP },
});
