import type { ReactElement } from 'react';

import { EmptyState } from '../../components/ui/EmptyState';
import { Skeleton } from '../../components/ui/Skeleton';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { OnlineQuery } from './useOnlineQuery';

interface QueryFallbackProps {
  query: OnlineQuery<unknown>;
  offlineMessage: string;
  errorTitle: string;
  errorMessage: string;
}

/** The offline, loading or error state of a query that has no value. */
export function QueryFallback({
  query,
  offlineMessage,
  errorTitle,
  errorMessage,
}: QueryFallbackProps): ReactElement {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <EmptyState icon="wifi-off" tone="warning" title="You're offline" message={offlineMessage} />
    );
  }
  if (!query.hasFailed) return <Skeleton />;
  return (
    <EmptyState
      icon="alert-triangle"
      tone="warning"
      title={errorTitle}
      message={errorMessage}
      action={{ label: 'Try again', onPress: query.retry }}
    />
  );
}
