import type { ReactElement } from 'react';

import { IconSquare } from '../../components/ui/IconSquare';
import { ListRow } from '../../components/ui/ListRow';
import { describeGoal } from '../../domain/goal/describeGoal';
import { useNow } from '../../hooks/useNow';
import { usePreferencesStore } from '../../state/preferences';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function GoalRow(): ReactElement {
  const navigation = useAppNavigation();
  const now = useNow();
  const goal = usePreferencesStore((preferences) => preferences.goal);
  return (
    <ListRow
      title={goal ? 'Your goal' : 'Set a goal'}
      subtitle={goal ? describeGoal(goal, now) : 'See your target on the chart'}
      leading={<IconSquare icon="flag" tone="info" />}
      onPress={() => navigation.navigate('Goal')}
    />
  );
}
