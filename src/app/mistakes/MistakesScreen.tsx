import { useCallback, type ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAsyncValue } from '../../hooks/useAsyncValue';
import { useUserId } from '../../hooks/useUserId';
import { loadDueExercises } from '../../state/mistakeReview';
import { describeError } from '../shared/errorMessages';
import { MistakesHeader } from './MistakesHeader';
import { ReviewRound } from './ReviewRound';

export function MistakesScreen(): ReactElement {
  const userId = useUserId();
  const {
    value: exercises,
    error,
    isLoading,
    reload,
  } = useAsyncValue(useCallback(() => loadDueExercises(userId), [userId]));
  if (exercises) return <ReviewRound initialExercises={exercises} onStartRound={reload} />;
  return (
    <Screen header={<MistakesHeader />}>
      {isLoading ? (
        <Skeleton cardCount={1} />
      ) : (
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title="We cannot open your cards"
          message={describeError(error)}
          action={{ label: 'Try again', onPress: reload }}
        />
      )}
    </Screen>
  );
}
