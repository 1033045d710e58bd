import type { ReactElement } from 'react';

import { PulsingDots } from '../../../components/PulsingDots';
import { Card } from '../../../components/ui/Card';
import { EmptyState } from '../../../components/ui/EmptyState';
import { GradientHeader } from '../../../components/ui/Header';
import { Screen } from '../../../components/ui/Screen';
import { getDisplayTitle, type Essay } from '../../../domain/essay';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSecondsUntil } from '../../../hooks/useSecondsUntil';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SubmittedEssayCard } from './SubmittedEssayCard';

const USUAL_DURATION_MS = 35_000;

export function AnalysingView({ essay }: { essay: Essay }): ReactElement {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={
        <GradientHeader title={getDisplayTitle(essay)} onBack={navigation.goBack} isOverlapped />
      }
    >
      <Card>
        {isOnline ? (
          <AnalysisProgress startedAt={essay.updatedAt} />
        ) : (
          <EmptyState
            icon="wifi-off"
            tone="warning"
            title="You're offline"
            message="Your feedback will arrive when you are back online, and you pay only once. You can leave this screen."
          />
        )}
      </Card>
      <SubmittedEssayCard essay={essay} />
    </Screen>
  );
}

function AnalysisProgress({ startedAt }: { startedAt: number }): ReactElement {
  const isSlow = useSecondsUntil(startedAt + USUAL_DURATION_MS) === 0;
  return (
    <EmptyState
      title={isSlow ? 'Still reading' : 'Reading your essay'}
      message={
        isSlow
          ? 'This is taking longer than usual. If it fails, you get your credit back. You can leave this screen.'
          : 'You can leave this screen. Your feedback will be waiting in History.'
      }
    >
      <PulsingDots label="Analysing" />
    </EmptyState>
  );
}
