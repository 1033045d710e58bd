import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen header={<Header title="Greenpen" />}>
      <EmptyState
        icon="alert-triangle"
        tone="warning"
        title="Something went wrong"
        message="This screen stopped working. Your saved essays are safe."
        action={{ label: 'Start again', onPress: resetErrorBoundary }}
      />
    </Screen>
  );
}
