import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { formatCount } from '../../domain/formatCount';
import { formatDaysAhead } from '../../domain/formatDaysAhead';
import { useDueSummary } from '../../hooks/useDueSummary';
import { useNow } from '../../hooks/useNow';
import { useAppNavigation } from '../navigation/useAppNavigation';
import type { Outcome } from './useExerciseAttempt';

interface RoundSummaryProps {
  /** Empty when there was nothing to review. */
  outcomes: Outcome[];
  onStartRound: () => void;
}

export function RoundSummary({ outcomes, onStartRound }: RoundSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const { dueCount, nextDueAt } = useDueSummary();
  const correctCount = outcomes.filter((outcome) => outcome === 'correct').length;
  const scoreTitle =
    outcomes.length > 0 ? `You fixed ${correctCount} of ${outcomes.length}` : undefined;

  if (dueCount > 0) {
    return (
      <EmptyState
        icon="repeat"
        title={scoreTitle ?? 'Ready for more?'}
        message={`You have ${formatCount(dueCount, 'more mistake')} to review.`}
        action={{ label: 'Keep going', onPress: onStartRound }}
      >
        <Button label="Finish for now" variant="text" onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  if (nextDueAt !== undefined) {
    return (
      <EmptyState
        icon="check"
        title={scoreTitle ?? 'Nothing to review today'}
        message={`You are up to date. Your next review is ${formatDaysAhead(differenceInCalendarDays(nextDueAt, now))}.`}
        action={{ label: 'Done', onPress: navigation.goBack }}
      />
    );
  }
  return (
    <EmptyState
      icon="repeat"
      tone="info"
      title="No mistakes to review"
      message="Mistakes from your essays become cards here, so you can practise them for free."
      action={{ label: 'Write an essay', onPress: () => navigation.replace('Editor') }}
    />
  );
}
