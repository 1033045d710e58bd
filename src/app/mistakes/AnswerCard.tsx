import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DirectionalText } from '../../components/DirectionalText';
import { ExcerptText } from '../../components/ExcerptText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import type { IconName } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import type { Tone } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { formatDaysAhead } from '../../domain/formatDaysAhead';
import type { Exercise } from '../../domain/mistakes/exercise';
import { useNow } from '../../hooks/useNow';
import type { AttemptResult, Outcome } from './useExerciseAttempt';

const OUTCOME_STYLES: Record<Outcome, { title: string; icon: IconName; tone: Tone }> = {
  correct: { title: 'Correct', icon: 'check', tone: 'primary' },
  incorrect: { title: 'Not quite', icon: 'x', tone: 'warning' },
  revealed: { title: 'Here is the fix', icon: 'eye', tone: 'info' },
};

interface AnswerCardProps {
  exercise: Exercise;
  result: AttemptResult;
  typedAnswer: string;
  /** A mistake can have several fixes, and the card knows only one. */
  onAcceptTypedAnswer: () => void;
}

export function AnswerCard({
  exercise,
  result,
  typedAnswer,
  onAcceptTypedAnswer,
}: AnswerCardProps): ReactElement {
  const colors = useColors();
  const now = useNow();
  const { excerpt, answer, correction } = exercise;
  const { title, icon, tone } = OUTCOME_STYLES[result.outcome];
  useAnnouncement(`${title}. The answer is ${answer}`);

  return (
    <Card>
      <View style={styles.heading}>
        <IconSquare icon={icon} tone={tone} isFilled={result.outcome === 'correct'} />
        <View style={styles.titles}>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {`Next review ${formatDaysAhead(differenceInCalendarDays(result.dueAt, now))}`}
          </Text>
        </View>
      </View>
      <ExcerptText excerpt={{ ...excerpt, marked: answer }} tone="primary" />
      {correction.explanation !== '' && (
        <DirectionalText text={correction.explanation} color="textSecondary" />
      )}
      {result.outcome === 'incorrect' && (
        <View style={[styles.typedAnswer, { borderTopColor: colors.border }]}>
          <Text numberOfLines={3}>{`You typed “${typedAnswer.trim()}”`}</Text>
          <Button
            label="My answer is right too"
            variant="neutral"
            isCompact
            onPress={onAcceptTypedAnswer}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: GAP },
  titles: { flex: 1 },
  typedAnswer: { gap: GAP, paddingTop: GAP, borderTopWidth: 1 },
});
