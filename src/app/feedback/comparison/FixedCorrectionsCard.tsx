import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Disclosure } from '../../../components/sourceMaterial/Disclosure';
import { Card } from '../../../components/ui/Card';
import { ProgressBar } from '../../../components/ui/ProgressBar';
import { Text } from '../../../components/ui/Text';
import { CARD_PADDING } from '../../../constants/layout';
import { listUnfixedCorrections } from '../../../domain/comparison/listUnfixedCorrections';
import type { AnalysedEssay } from '../../../domain/essay';
import { formatCount } from '../../../domain/formatCount';
import { CorrectionDetails } from '../corrections/CorrectionDetails';

interface FixedCorrectionsCardProps {
  earlier: AnalysedEssay;
  later: AnalysedEssay;
}

export function FixedCorrectionsCard({
  earlier,
  later,
}: FixedCorrectionsCardProps): ReactElement | null {
  const unfixed = useMemo(() => listUnfixedCorrections(earlier, later), [earlier, later]);
  const totalCount = earlier.feedback.corrections.length;
  if (totalCount === 0) return null;

  const fixedCount = totalCount - unfixed.length;
  return (
    <Card style={[styles.card, unfixed.length > 0 && styles.cardWithDisclosure]}>
      <Text variant="label">{`${fixedCount} of ${formatCount(totalCount, 'correction')} fixed`}</Text>
      <ProgressBar fraction={fixedCount / totalCount} />
      {unfixed.length > 0 && (
        <Disclosure contentName={`${unfixed.length} still to fix`}>
          <View style={styles.corrections}>
            {unfixed.map((correction) => (
              <CorrectionDetails key={correction.id} correction={correction} />
            ))}
          </View>
        </Disclosure>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  cardWithDisclosure: { paddingBottom: 4 },
  corrections: { gap: CARD_PADDING, paddingTop: 4, paddingBottom: 12 },
});
