import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Chip, ChipButton, type ChipTone } from '../../../components/ui/Chip';
import { ScoreRing } from '../../../components/ui/ScoreRing';
import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/ThemeProvider';
import { useIsLargeText } from '../../../components/ui/useIsLargeText';
import { GAP } from '../../../constants/layout';
import {
  compareCriteria,
  describeScoreChange,
  formatScoreChange,
} from '../../../domain/comparison/compareScores';
import type { AnalysedEssay } from '../../../domain/essay';
import { formatBand } from '../../../domain/scoring/bands';
import { useAppNavigation } from '../../navigation/useAppNavigation';

const RING_SIZE = 78;

interface ScoreChangeCardProps {
  earlier: AnalysedEssay;
  later: AnalysedEssay;
}

export function ScoreChangeCard({ earlier, later }: ScoreChangeCardProps): ReactElement {
  const colors = useColors();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  const criterionChanges = compareCriteria(earlier.feedback, later.feedback);
  return (
    <Card>
      <View style={[styles.versions, { borderBottomColor: colors.border }]}>
        <VersionScore
          essay={earlier}
          onOpen={() => navigation.navigate('Feedback', { essayId: earlier.id })}
        />
        <View style={styles.overallChange}>
          <ChangeChip
            change={later.feedback.overall - earlier.feedback.overall}
            gainTone="filled"
          />
        </View>
        <VersionScore
          essay={later}
          onOpen={() => navigation.popTo('Feedback', { essayId: later.id })}
        />
      </View>
      {criterionChanges.map(({ name, earlierScore, laterScore }) => (
        <View key={name} style={styles.row}>
          <View style={[styles.criterion, !isLargeText && styles.row]}>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <Text variant="caption" color="textSecondary" style={styles.scores}>
              {`${earlierScore} to ${laterScore}`}
            </Text>
          </View>
          <ChangeChip change={laterScore - earlierScore} gainTone="primary" />
        </View>
      ))}
    </Card>
  );
}

function VersionScore({
  essay,
  onOpen,
}: {
  essay: AnalysedEssay;
  onOpen: () => void;
}): ReactElement {
  const { overall, bandEstimate } = essay.feedback;
  return (
    <View style={styles.version}>
      <ScoreRing score={overall} size={RING_SIZE} />
      {bandEstimate !== undefined && (
        <Text variant="label" align="center" style={styles.band}>
          {formatBand(essay.mode, bandEstimate)}
          <Text variant="caption" color="textSecondary">
            {'\nestimate'}
          </Text>
        </Text>
      )}
      <ChipButton
        label={`Version ${essay.version}`}
        accessibilityLabel={`Open version ${essay.version}`}
        trailingIcon="chevron-right"
        onPress={onOpen}
      />
    </View>
  );
}

function ChangeChip({ change, gainTone }: { change: number; gainTone: ChipTone }): ReactElement {
  const otherTone = change < 0 ? 'warning' : 'neutral';
  return (
    <View accessible role="img" aria-label={describeScoreChange(change)} style={styles.change}>
      <Chip label={formatScoreChange(change)} tone={change > 0 ? gainTone : otherTone} />
    </View>
  );
}

const styles = StyleSheet.create({
  versions: { flexDirection: 'row', paddingBottom: 4, borderBottomWidth: 1 },
  version: { flex: 1, alignItems: 'center' },
  band: { marginTop: 6 },
  overallChange: { height: RING_SIZE, justifyContent: 'center', marginHorizontal: -2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  criterion: { flex: 1, justifyContent: 'space-between' },
  name: { flexShrink: 1, fontSize: 14, lineHeight: 19 },
  scores: { flexShrink: 0 },
  change: { minWidth: 46 },
});
