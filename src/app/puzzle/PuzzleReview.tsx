import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NumberBadge } from '../../components/NumberBadge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../components/ui/useAnnouncement';
import { formatCount } from '../../domain/formatCount';
import type { PuzzleSentence } from '../../domain/puzzle/puzzle';
import { countCorrectPositions } from '../../domain/puzzle/sentenceOrder';
import type { Play } from './usePuzzlePlay';

/** The paragraph in its correct order, with each sentence's clue and the learner's position. */
export function PuzzleReview({ play }: { play: Play }): ReactElement {
  const { puzzle, order, moveCount } = play;
  const isSolved = play.status === 'solved';
  const outcome = isSolved
    ? `Solved in ${formatCount(moveCount, 'move')}`
    : `${countCorrectPositions(puzzle, order)} of ${order.length} in the right place`;
  useAnnouncement(outcome);

  return (
    <>
      <RowCard>
        <ListRow
          title={outcome}
          subtitle={getReviewNote(play)}
          leading={
            isSolved ? (
              <IconSquare icon="check" isFilled />
            ) : (
              <IconSquare icon="search" tone="warning" />
            )
          }
        />
      </RowCard>
      {puzzle.sentences.map((sentence, index) => (
        <ReviewedSentence
          key={sentence.text}
          sentence={sentence}
          correctIndex={index}
          chosenIndex={order.indexOf(sentence)}
        />
      ))}
    </>
  );
}

function getReviewNote({ status, isRetry }: Play): string {
  if (status === 'failed') return 'Here is the right order.';
  return isRetry
    ? 'Good practice! Only a first check counts, so this puzzle will come back.'
    : 'Here is why this order works.';
}

interface ReviewedSentenceProps {
  sentence: PuzzleSentence;
  correctIndex: number;
  chosenIndex: number;
}

function ReviewedSentence({
  sentence,
  correctIndex,
  chosenIndex,
}: ReviewedSentenceProps): ReactElement {
  const isCorrect = chosenIndex === correctIndex;
  const tone = isCorrect ? 'primary' : 'warning';
  return (
    <Card accessible style={styles.card}>
      <View style={styles.statusRow}>
        <NumberBadge value={correctIndex + 1} tone={tone} />
        <Text variant="chip" color={tone} style={styles.statusText}>
          {isCorrect ? 'Correct' : `You put this at number ${chosenIndex + 1}`}
        </Text>
        <Icon name={isCorrect ? 'check' : 'x'} size={18} color={tone} />
      </View>
      <Text variant="sentence">{sentence.text}</Text>
      <Text variant="caption" color="textSecondary">
        {sentence.clue}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  statusRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  statusText: { flex: 1 },
});
