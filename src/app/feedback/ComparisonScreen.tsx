import type { ReactElement } from 'react';

import { Entrance } from '../../components/ui/Entrance';
import { Header } from '../../components/ui/Header';
import { Notice } from '../../components/ui/Notice';
import { Screen } from '../../components/ui/Screen';
import { isAnalysed } from '../../domain/essay';
import { useEssay } from '../../hooks/useEssay';
import type { ScreenProps } from '../navigation/routes';
import { UnavailableEssayView } from '../shared/UnavailableEssayView';
import { EssayDiff } from './comparison/EssayDiff';
import { FixedCorrectionsCard } from './comparison/FixedCorrectionsCard';
import { ScoreChangeCard } from './comparison/ScoreChangeCard';
import { useEarlierVersion } from './comparison/useEarlierVersion';
import { EssayActionsFooter } from './EssayActionsFooter';

export function ComparisonScreen({ navigation, route }: ScreenProps<'Comparison'>): ReactElement {
  const { essay: later, isLoading: isLaterLoading } = useEssay(route.params.essayId);
  const { essay: earlier, isLoading: isEarlierLoading } = useEssay(useEarlierVersion(later)?.id);
  const isLoading = isLaterLoading || isEarlierLoading;
  if (isLoading || !later || !isAnalysed(later)) {
    return <UnavailableEssayView title="Compare versions" isLoading={isLoading} />;
  }

  const title = earlier
    ? `Version ${earlier.version} to version ${later.version}`
    : `Changes in version ${later.version}`;
  const earlierText = earlier?.body ?? later.revision?.parentBody;
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={<EssayActionsFooter essayId={later.id} />}
    >
      {earlier && isAnalysed(earlier) ? (
        <Entrance>
          <ScoreChangeCard earlier={earlier} later={later} />
          <FixedCorrectionsCard earlier={earlier} later={later} />
        </Entrance>
      ) : (
        <Notice
          tone="info"
          icon="info"
          message="The earlier version was deleted, so we cannot compare the scores."
        />
      )}
      {earlierText !== undefined && (
        <Entrance index={1}>
          <EssayDiff earlierText={earlierText} laterText={later.body} />
        </Entrance>
      )}
    </Screen>
  );
}
