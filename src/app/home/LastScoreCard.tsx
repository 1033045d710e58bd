import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ScoreRing } from '../../components/ui/ScoreRing';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { Touchable } from '../../components/ui/Touchable';
import { CARD_PADDING, MIN_TARGET_SIZE } from '../../constants/layout';
import { getDisplayTitle } from '../../domain/essay';
import type { ScoredSummary } from '../../domain/essaySummary';
import { formatBand } from '../../domain/scoring/bands';
import { calculateAverageScore } from '../../domain/stats/scoreStats';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** `scoredSummaries` is ordered oldest first. */
export function LastScoreCard({
  scoredSummaries,
}: {
  scoredSummaries: ScoredSummary[];
}): ReactElement | null {
  const colors = useColors();
  const navigation = useAppNavigation();
  const isShortScreen = useIsShortScreen();
  const last = scoredSummaries.at(-1);
  if (!last) return null;

  const { overall, bandEstimate } = last.result;
  const averageScore = calculateAverageScore(scoredSummaries);
  return (
    <Card style={styles.card}>
      <ScoreRing score={overall} size={isShortScreen ? 76 : 92} />
      <View style={styles.details}>
        <Touchable
          onPress={() => navigation.navigate('Feedback', { essayId: last.id })}
          style={styles.lastEssay}
        >
          <Text variant="caption" color="textSecondary">
            {bandEstimate ? 'Last essay · estimate' : 'Last essay'}
          </Text>
          <Text variant="heading" numberOfLines={2}>
            {bandEstimate ? formatBand(last.mode, bandEstimate) : getDisplayTitle(last)}
          </Text>
        </Touchable>
        <View style={[styles.average, { borderTopColor: colors.border }]}>
          <Text variant="caption" color="textSecondary">
            Average <Text variant="label">{averageScore}</Text>
          </Text>
          <Button
            label="See stats"
            variant="text"
            isCompact
            onPress={() => navigation.navigate('Stats')}
            style={styles.statsButton}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: CARD_PADDING },
  details: { flex: 1, marginBottom: -8 },
  lastEssay: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingBottom: 8 },
  average: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: 1,
  },
  statsButton: { paddingHorizontal: 0 },
});
