import type { ReactElement } from 'react';

import { isAnalysed } from '../../domain/essay';
import { useEssay } from '../../hooks/useEssay';
import type { ScreenProps } from '../navigation/routes';
import { UnavailableEssayView } from '../shared/UnavailableEssayView';
import { useOutcomeAnnouncement } from '../shared/useOutcomeAnnouncement';
import { ResultView } from './ResultView';
import { AnalysingView } from './status/AnalysingView';
import { FailedView } from './status/FailedView';

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactElement {
  const { essay, isLoading } = useEssay(route.params.essayId);
  const isAnalysing = essay?.status === 'analysing';
  const outcome = essay?.feedback ? 'Your feedback is ready' : 'No feedback this time';
  useOutcomeAnnouncement(isAnalysing, outcome);

  if (!essay) return <UnavailableEssayView title="Feedback" isLoading={isLoading} />;
  if (isAnalysed(essay)) return <ResultView key={essay.id} essay={essay} />;
  return isAnalysing ? <AnalysingView essay={essay} /> : <FailedView essay={essay} />;
}
