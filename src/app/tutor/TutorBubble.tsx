import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PulsingDots } from '../../components/PulsingDots';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { GAP, MIN_TARGET_SIZE } from '../../constants/layout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ReportSheet } from '../shared/ReportSheet';
import { ReplyText } from './ReplyText';

export function TutorBubble({ reply }: { reply: string }): ReactElement {
  const [isReportOpen, setIsReportOpen] = useState(false);
  return (
    <View style={styles.row}>
      <Card style={[styles.bubble, styles.reply]}>
        <ReplyText reply={reply} />
      </Card>
      <Touchable
        aria-label="Report this reply"
        onPress={() => setIsReportOpen(true)}
        style={styles.reportButton}
      >
        <Icon name="flag" size={16} color="textSecondary" />
      </Touchable>
      {isReportOpen && (
        <ReportSheet kind="tutor" text={reply} onClose={() => setIsReportOpen(false)} />
      )}
    </View>
  );
}

export function TypingBubble(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Card style={[styles.bubble, styles.typing]}>
      {isOnline ? (
        <PulsingDots label="The tutor is typing" />
      ) : (
        <Text variant="caption" color="textSecondary">
          The reply will arrive when you are back online.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -GAP },
  bubble: { paddingVertical: GAP, borderBottomLeftRadius: 6 },
  reply: { flex: 1 },
  typing: { alignSelf: 'flex-start', maxWidth: '85%' },
  reportButton: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
