import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { Skeleton } from '../components/ui/Skeleton';

const FAILURES = {
  'storage-too-new': {
    title: 'Please update Greenpen',
    message:
      'Your essays were saved by a newer version of the app. They are safe. Update the app to open them.',
  },
  'storage-failed': {
    title: 'We cannot open your essays',
    message: 'Nothing was deleted. Free some space on your phone, then try again.',
    action: { label: 'Try again', onPress: () => void reloadAppAsync() },
  },
};

interface StartupScreenProps {
  status: 'loading' | keyof typeof FAILURES;
}

export function StartupScreen({ status }: StartupScreenProps): ReactElement {
  return (
    <Screen header={<Header title="Greenpen" />}>
      {status === 'loading' ? (
        <Skeleton />
      ) : (
        <EmptyState icon="alert-triangle" tone="warning" {...FAILURES[status]} />
      )}
    </Screen>
  );
}
