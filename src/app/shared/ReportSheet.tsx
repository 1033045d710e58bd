import { useState, type ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow, RowList } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import {
  reportReasonSchema,
  type CallableRequest,
  type ReportReason,
} from '../../domain/callables';
import { callAsUser } from '../../firebase/callables';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import { ErrorNotice } from './ErrorNotice';
import { OfflineNotice } from './OfflineNotice';

type ReportKind = CallableRequest<'reportModelOutput'>['kind'];

const KIND_NOUNS: Record<ReportKind, string> = { feedback: 'feedback', tutor: 'reply' };

const REASON_LABELS: Record<ReportReason, string> = {
  incorrect: 'It is wrong',
  offensive: 'It is rude or harmful',
  unhelpful: 'It does not help',
  other: 'Something else',
};

interface ReportSheetProps {
  kind: ReportKind;
  /** The model output that the report sends. */
  text: string;
  onClose: () => void;
}

export function ReportSheet({ kind, text, onClose }: ReportSheetProps): ReactElement {
  const [isSent, setIsSent] = useState(false);
  return (
    <Sheet title={`Report this ${KIND_NOUNS[kind]}`} onClose={onClose}>
      {isSent ? (
        <EmptyState
          icon="check"
          title="Thank you"
          message="We have your report. It helps us make Greenpen better."
          action={{ label: 'Done', onPress: onClose }}
        />
      ) : (
        <ReportForm kind={kind} text={text} onSent={() => setIsSent(true)} />
      )}
    </Sheet>
  );
}

interface ReportFormProps extends Omit<ReportSheetProps, 'onClose'> {
  onSent: () => void;
}

function ReportForm({ kind, text, onSent }: ReportFormProps): ReactElement {
  const userId = useUserId();
  const isOnline = useIsOnline();
  const [selectedReason, setSelectedReason] = useState<ReportReason>('incorrect');
  const sendReport = useAsyncAction(async () => {
    await callAsUser(userId, 'reportModelOutput', { kind, reason: selectedReason, text });
    onSent();
  });
  return (
    <>
      <RowList>
        {reportReasonSchema.options.map((reason) => (
          <ListRow
            key={reason}
            title={REASON_LABELS[reason]}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowList>
      <Text variant="caption" color="textSecondary">
        {`We send your reason and this ${KIND_NOUNS[kind]}, with any of your words that it quotes, to the Greenpen team. We keep it for 90 days.`}
      </Text>
      <OfflineNotice detail="Connect to send your report." />
      <ErrorNotice error={sendReport.error} />
      <Button
        label="Send report"
        isDisabled={!isOnline}
        isLoading={sendReport.isRunning}
        onPress={sendReport.run}
      />
    </>
  );
}
