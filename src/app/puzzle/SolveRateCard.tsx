import type { ReactElement } from 'react';

import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow, RowCard } from '../../components/ui/ListRow';
import { calculateSolveRate } from '../../domain/puzzle/solveRate';
import { usePuzzleResults } from '../../state/puzzleResults';
import { useSessionStore } from '../../state/session';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function SolveRateCard(): ReactElement {
  const navigation = useAppNavigation();
  const isGuest = useSessionStore((session) => session.userId === undefined);
  const solveRate = calculateSolveRate(usePuzzleResults()) ?? 0;
  return (
    <RowCard>
      <ListRow
        title={`Your solve rate: ${Math.round(solveRate * 100)}%`}
        subtitle={isGuest ? 'Sign in to follow your progress' : 'See all your progress'}
        leading={<IconSquare icon="trending-up" tone="violet" />}
        onPress={() => (isGuest ? navigation.popTo('SignIn') : navigation.navigate('Stats'))}
      />
    </RowCard>
  );
}
