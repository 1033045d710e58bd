import type { ReactElement } from 'react';

import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Chip } from '../../components/ui/Chip';
import { EmptyState } from '../../components/ui/EmptyState';
import { Footer } from '../../components/ui/Footer';
import { GradientHeader } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { ANALYSIS_COST_TENTHS, formatCredits } from '../../domain/credits';
import { getDisplayTitle, type Essay } from '../../domain/essay';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUserId } from '../../hooks/useUserId';
import { startAnalysis } from '../../state/analysis';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { BalanceChip } from '../shared/BalanceChip';
import { REASON_MESSAGES } from '../shared/errorMessages';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OfflineNotice } from '../shared/OfflineNotice';
import { useConsentGate } from '../shared/useConsentGate';
import { ButtonRow } from './ButtonRow';
import { describeCharge } from './describeCharge';
import { SubmittedEssayCard } from './SubmittedEssayCard';

const COST_LABEL = formatCredits(ANALYSIS_COST_TENTHS);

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
  const balanceTenths = useBalanceTenths();
  const isBalanceShort = balanceTenths !== undefined && balanceTenths < ANALYSIS_COST_TENTHS;
  const { runWithConsent, consentSheet } = useConsentGate();
  const retryAnalysis = useAsyncAction(() => startAnalysis(userId, essayId));
  return (
    <Footer>
      <OfflineNotice detail="Connect to try again." />
      {isOnline && isBalanceShort && (
        <Notice
          tone="warning"
          icon="zap"
          message={`You need ${COST_LABEL} to try again.`}
          action={{ label: 'Get credits', onPress: () => navigation.navigate('Store') }}
        />
      )}
      <ErrorNotice error={retryAnalysis.error} />
      <ButtonRow>
        <Button
          label="Edit"
          icon="edit-3"
          variant="secondary"
          onPress={() => navigation.replace('Editor', { essayId })}
        />
        <Button
          label={`Retry · ${COST_LABEL}`}
          isDisabled={!isOnline || isBalanceShort}
          isLoading={retryAnalysis.isRunning}
          onPress={() => runWithConsent(retryAnalysis.run)}
        />
      </ButtonRow>
      {consentSheet}
    </Footer>
  );
}
