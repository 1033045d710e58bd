import type { ReactElement } from 'react';

import { Dialog } from '../../components/ui/Dialog';
import { getDisplayTitle, type Essay } from '../../domain/essay';
import type { EssaySummary } from '../../domain/essaySummary';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUserId } from '../../hooks/useUserId';
import { deleteEssay } from '../../state/deleteEssay';
import { useEssayStore } from '../../state/essays';
import { ErrorNotice } from '../shared/ErrorNotice';

const CONSEQUENCES: Record<Essay['status'], string> = {
  draft: 'will be deleted.',
  failed: 'will be deleted.',
  analysing: 'is being analysed. If you delete it, you lose its feedback and the credit.',
  analysed: 'will be deleted with its feedback, tutor chat and mistake cards.',
};

interface DeleteEssayDialogProps {
  summary: EssaySummary;
  onClose: () => void;
}

export function DeleteEssayDialog({ summary, onClose }: DeleteEssayDialogProps): ReactElement {
  const userId = useUserId();
  const hasOtherVersions = useEssayStore(({ summaries }) =>
    summaries.some(({ id, chainId }) => chainId === summary.chainId && id !== summary.id),
  );
  const deletion = useAsyncAction(() => deleteEssay(userId, summary.id).then(onClose));
  const ending = hasOtherVersions ? 'The other versions stay.' : 'You cannot undo this.';
  return (
    <Dialog
      title={hasOtherVersions ? `Delete version ${summary.version}?` : 'Delete this essay?'}
      message={`“${getDisplayTitle(summary)}” ${CONSEQUENCES[summary.status]} ${ending}`}
      action={{
        label: 'Delete',
        isDestructive: true,
        isLoading: deletion.isRunning,
        onPress: deletion.run,
      }}
      onClose={onClose}
    >
      <ErrorNotice error={deletion.error} />
    </Dialog>
  );
}
