import type { ReactElement } from 'react';

import { ErrorNotice } from '../../src/app/shared/ErrorNotice';
import { Button } from '../../src/components/ui/Button';
import { useAsyncAction } from '../../src/hooks/useAsyncAction';
import { openSampleAccount } from './openSampleAccount';

export function SampleAccountButton(): ReactElement {
  const signIn = useAsyncAction(openSampleAccount);
  return (
    <>
      <ErrorNotice error={signIn.error} />
      <Button
        label="Open the sample account"
        icon="user-check"
        variant="gradientText"
        isLoading={signIn.isRunning}
        onPress={signIn.run}
      />
    </>
  );
}
