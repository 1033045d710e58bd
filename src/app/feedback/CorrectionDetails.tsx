import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../components/DirectionalText';
import { CORRECTION_TONES } from '../../components/tones';
import { Chip } from '../../components/ui/Chip';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { FONTS } from '../../constants/typography';
import { CORRECTION_TYPE_LABELS, type Correction } from '../../domain/correction';
import { describeCategory, describeFix } from '../../domain/describeFeedback';

interface CorrectionDetailsProps {
  correction: Correction;
  /** Shown at the end of the row that names the type. */
  trailing?: ReactNode;
}

export function CorrectionDetails({ correction, trailing }: CorrectionDetailsProps): ReactElement {
  const { type, original, fix, explanation } = correction;
  return (
    <View style={styles.details}>
      <View style={styles.labels}>
        <Chip label={CORRECTION_TYPE_LABELS[type]} tone={CORRECTION_TONES[type]} />
        <Text variant="caption" color="textSecondary" style={styles.category}>
          {describeCategory(correction)}
        </Text>
        {trailing}
      </View>
      <View accessible role="group" aria-label={describeFix(correction)} style={styles.change}>
        <Text variant="essay" color="textSecondary" style={styles.original}>
          {original}
        </Text>
        <Icon name="arrow-right" size={18} />
        <Text variant="essay" color="primary" style={styles.fix}>
          {fix.trim() || '(remove)'}
        </Text>
      </View>
      <DirectionalText text={explanation} />
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: 6 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  category: { flexGrow: 1 },
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  original: { flexShrink: 1, fontSize: 20, textDecorationLine: 'line-through' },
  fix: { flexShrink: 1, fontSize: 20, fontFamily: FONTS.serifBold },
});
