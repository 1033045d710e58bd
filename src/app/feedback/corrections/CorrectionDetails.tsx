import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../../components/DirectionalText';
import { CORRECTION_TONES } from '../../../components/tones';
import { Chip } from '../../../components/ui/Chip';
import { Text } from '../../../components/ui/Text';
import { CORRECTION_TYPE_LABELS, type Correction } from '../../../domain/correction';
import { describeCategory } from '../../../domain/describeFeedback';
import { CorrectionChange } from '../../shared/CorrectionChange';

interface CorrectionDetailsProps {
  correction: Correction;
  /** Shown at the end of the row that names the type. */
  trailing?: ReactNode;
}

export function CorrectionDetails({ correction, trailing }: CorrectionDetailsProps): ReactElement {
  const { type, explanation } = correction;
  return (
    <View style={styles.details}>
      <View style={styles.heading}>
        <View style={styles.labels}>
          <Chip label={CORRECTION_TYPE_LABELS[type]} tone={CORRECTION_TONES[type]} />
          <Text variant="caption" color="textSecondary">
            {describeCategory(correction)}
          </Text>
        </View>
        {trailing}
      </View>
      <CorrectionChange correction={correction} />
      <DirectionalText text={explanation} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
});
