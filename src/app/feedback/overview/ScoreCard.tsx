import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { ScoreRing } from '../../../components/ui/ScoreRing';
import { Text } from '../../../components/ui/Text';
import { useIsLargeText } from '../../../components/ui/useIsLargeText';
import { CARD_PADDING } from '../../../constants/layout';
import { describeResult, describeTimeTaken } from '../../../domain/describeFeedback';
import type { AnalysedEssay } from '../../../domain/essay';
import { EXAM_FORMATS } from '../../../domain/examModes';
import { formatCount } from '../../../domain/formatCount';
import { describeGoalDistance } from '../../../domain/goal/describeGoal';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen';
import { usePreferencesStore } from '../../../state/preferences';

export function ScoreCard({ essay }: { essay: AnalysedEssay }): ReactElement {
  const isShortScreen = useIsShortScreen();
  const isLargeText = useIsLargeText();
  const goal = usePreferencesStore((preferences) => preferences.goal);
  const goalDistance = describeGoalDistance(goal, essay.mode, essay.feedback.overall);
  const modeLabel = EXAM_FORMATS[essay.mode].label;
  const timeTaken = describeTimeTaken(essay);
  return (
    <Card style={!isLargeText && styles.row}>
      <ScoreRing score={essay.feedback.overall} size={isShortScreen ? 84 : 104} />
      <View style={styles.texts}>
        <Text variant="caption" color="textSecondary">
          {essay.feedback.bandEstimate === undefined ? modeLabel : `${modeLabel} · estimate`}
        </Text>
        <Text variant={isShortScreen ? 'title' : 'display'}>{describeResult(essay)}</Text>
        <View style={styles.details}>
          <Detail icon="align-left" text={formatCount(essay.wordCount, 'word')} />
          {timeTaken !== undefined && <Detail icon="clock" text={timeTaken} />}
        </View>
        {goalDistance !== undefined && (
          <View style={styles.goal}>
            <Chip icon="trending-up" tone="primary" label={goalDistance} />
          </View>
        )}
      </View>
    </Card>
  );
}

function Detail({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.detail}>
      <Icon name={icon} size={12} color="textSecondary" />
      <Text variant="caption" color="textSecondary" style={styles.detailText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: CARD_PADDING },
  texts: { flexShrink: 1, gap: 2 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10 },
  detail: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  detailText: { flexShrink: 1 },
  goal: { flexDirection: 'row', marginTop: 4 },
});
