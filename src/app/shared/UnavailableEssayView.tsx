import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { GradientHeader } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAppNavigation } from '../navigation/useAppNavigation';

interface UnavailableEssayViewProps {
  title: string;
  isLoading: boolean;
}

/** Replaces a screen whose essay is still loading, deleted or unreadable. */
export function UnavailableEssayView({
  title,
  isLoading,
}: UnavailableEssayViewProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen header={<GradientHeader title={title} onBack={navigation.goBack} />}>
      {isLoading ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon="search"
          title="We cannot find this essay"
          message="It may have been deleted. Your other essays are in History."
          action={{
            label: 'Go to History',
            onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
          }}
        />
      )}
    </Screen>
  );
}
