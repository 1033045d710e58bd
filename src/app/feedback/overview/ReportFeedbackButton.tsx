import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { formatFeedbackForReport } from '../../../domain/describeFeedback';
import type { Feedback } from '../../../domain/feedback';
import { ReportSheet } from '../../shared/ReportSheet';

export function ReportFeedbackButton({ feedback }: { feedback: Feedback }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View style={styles.section}>
      <Text variant="caption" color="textSecondary" align="center">
        AI wrote this feedback and it can be wrong. Scores are estimates, not official results.
      </Text>
      <Button
        label="Report this feedback"
        icon="flag"
        variant="text"
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ReportSheet
          kind="feedback"
          text={formatFeedbackForReport(feedback)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', marginTop: 4 },
});
