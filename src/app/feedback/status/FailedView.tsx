import type { ReactElement } from 'react';

import { ButtonRow } from '../../../components/ui/ButtonRow';
import { Card } from '../../../components/ui/Card';
import { Chip } from '../../../components/ui/Chip';
import { EmptyState } from '../../../components/ui/EmptyState';
import { Footer } from '../../../components/ui/Footer';
import { GradientHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { ANALYSIS_COST_TENTHS, formatCredits } from '../../../domain/credits';
import { getDisplayTitle, type Essay } from '../../../domain/essay';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useIsBalanceInsufficient } from '../../../hooks/useIsBalanceInsufficient';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserId } from '../../../hooks/useUserId';
import { startAnalysis } from '../../../state/analysis';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { BalanceChip } from '../../shared/BalanceChip';
import { describeCharge } from '../../shared/describeCharge';
import { REASON_MESSAGES } from '../../shared/errorMessages';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { InsufficientCreditsNotice } from '../../shared/InsufficientCreditsNotice';
import { OfflineNotice } from '../../shared/OfflineNotice';
import { useConsentGate } from '../../shared/useConsentGate';
import { SubmittedEssayCard } from './SubmittedEssayCard';

const RETRY_LABEL = `Retry · ${formatCredits(ANALYSIS_COST_TENTHS)}`;

export function FailedView({ essay }: { essay: Essay }): ReactElement {
  const navigation = useAppNavigation();
  const reason = essay.failureReason ?? 'unexpected';
  return (
    <Screen
      header={
        <GradientHeader
          title={getDisplayTitle(essay)}
          onBack={navigation.goBack}
          trailing={<BalanceChip tone="gradient" />}
          isOverlapped
        />
      }
      footer={<RetryFooter essayId={essay.id} />}
    >
      <Card>
        <EmptyState
          icon="alert-triangle"
          tone="warning"
          title="No feedback this time"
          message={`${REASON_MESSAGES[reason]} Your essay is safe.`}
        >
          <Chip icon="check" tone="primary" label={describeCharge(reason)} />
        </EmptyState>
      </Card>
      <SubmittedEssayCard essay={essay} />
    </Screen>
  );
}

function RetryFooter({ essayId }: { essayId: string }): ReactElement {
  const navigation = useAppNavigation();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isBalanceInsufficient = useIsBalanceInsufficient(ANALYSIS_COST_TENTHS);
  const { runWithConsent, consentSheet } = useConsentGate();
  const retryAnalysis = useAsyncAction(() => startAnalysis(userId, essayId));
  return (
    <Footer>
      <OfflineNotice detail="Connect to try again." />
      {isOnline && isBalanceInsufficient && (
        <InsufficientCreditsNotice costTenths={ANALYSIS_COST_TENTHS} purpose="try again" />
      )}
      <ErrorNotice error={retryAnalysis.error} />
      <ButtonRow
        secondary={{
          label: 'Edit',
          icon: 'edit-3',
          onPress: () => navigation.replace('Editor', { essayId }),
        }}
        primary={{
          label: RETRY_LABEL,
          isDisabled: !isOnline || isBalanceInsufficient,
          isLoading: retryAnalysis.isRunning,
          onPress: () => runWithConsent(retryAnalysis.run),
        }}
      />
      {consentSheet}
    </Footer>
  );
}
