import type { ReactElement } from 'react';

import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { formatCredits } from '../../domain/credits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import {
  cancelAccountDeletion,
  deleteAccount,
  useAccountDeletionStore,
} from '../../state/accountDeletion';
import { runInBackground } from '../../state/runInBackground';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';

const TEXTS_BY_STEP = {
  confirming: {
    title: 'Delete your account?',
    message:
      'This removes your account and all your essays, feedback, chats and progress. You cannot undo it.',
    closeLabel: 'Cancel',
  },
  interrupted: {
    title: 'Not deleted yet',
    message: 'You asked us to delete your account, and we could not finish.',
    closeLabel: 'Do not delete',
  },
};

/**
 * Render it above every signed-in screen. It blocks the app while a deletion is pending, so nobody
 * writes an essay or buys credits that the resumed deletion would remove.
 */
export function DeleteAccountDialog(): ReactElement | null {
  const step = useAccountDeletionStore((state) => state.step);
  return step === 'idle' ? null : <StepDialog step={step} />;
}

function StepDialog({ step }: { step: keyof typeof TEXTS_BY_STEP }): ReactElement {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const balanceTenths = useBalanceTenths() ?? 0;
  const deletion = useAsyncAction(() => deleteAccount(userId));
  const isLoading = useAccountDeletionStore((state) => state.isDeleting) || deletion.isRunning;
  const action = {
    label: 'Delete everything',
    isDestructive: true,
    isLoading,
    onPress: deletion.run,
  };

  return (
    <Dialog
      {...TEXTS_BY_STEP[step]}
      action={isOnline || isLoading ? action : undefined}
      onClose={() => runInBackground(cancelAccountDeletion(userId))}
    >
      {step === 'confirming' && balanceTenths > 0 && (
        <Notice
          tone="warning"
          icon="zap"
          message={`You will lose your ${formatCredits(balanceTenths)}.`}
        />
      )}
      <OfflineNotice detail="Connect to delete your account." />
      {isOnline && <ErrorNotice error={deletion.error} />}
    </Dialog>
  );
}
