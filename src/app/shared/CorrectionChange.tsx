import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { FONTS } from '../../constants/typography';
import type { Correction } from '../../domain/correction';
import { describeFix } from '../../domain/describeFeedback';

/** Shows original → fix. When the row wraps, the arrow stays beside the fix. */
export function CorrectionChange({ correction }: { correction: Correction }): ReactElement {
  return (
    <View accessible role="group" aria-label={describeFix(correction)} style={styles.change}>
      <Text variant="essay" color="textSecondary" style={styles.original}>
        {correction.original}
      </Text>
      <View style={styles.replacement}>
        <Icon name="arrow-right" size={18} />
        <Text variant="essay" color="primary" style={styles.fix}>
          {correction.fix.trim() || '(remove)'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  replacement: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 10 },
  original: { flexShrink: 1, fontSize: 20, textDecorationLine: 'line-through' },
  fix: { flexShrink: 1, fontSize: 20, fontFamily: FONTS.serifBold },
});
