import type { ReactElement } from 'react';

import { Dialog } from '../../components/ui/Dialog';
import { Notice } from '../../components/ui/Notice';
import { formatCredits } from '../../domain/credits';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import { deleteAccount, useAccountDeletionStore } from '../../state/accountDeletion';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const balanceTenths = useBalanceTenths() ?? 0;
  const { isInterrupted } = useAccountDeletionStore();
  const deletion = useAsyncAction(() => deleteAccount(userId));
  const action = {
    label: isInterrupted ? 'Try again' : 'Delete everything',
    isDestructive: true,
    isLoading: deletion.isRunning,
    onPress: deletion.run,
  };

  if (isInterrupted) {
    return (
      <Dialog
        title="Not deleted yet"
        message="We could not finish deleting your account. Stay signed in, and we will finish the next time Greenpen connects."
        action={isOnline ? action : undefined}
        closeLabel="Close"
        onClose={onClose}
      />
    );
  }
  return (
    <Dialog
      title="Delete your account?"
      message="This removes your account and all your essays, feedback, chats and progress. You cannot undo it."
      action={isOnline || deletion.isRunning ? action : undefined}
      onClose={onClose}
    >
      {balanceTenths > 0 && (
        <Notice
          tone="warning"
          icon="zap"
          message={`You will lose your ${formatCredits(balanceTenths)}.`}
        />
      )}
      <OfflineNotice detail="Connect to delete your account." />
      <ErrorNotice error={deletion.error} />
    </Dialog>
  );
}
