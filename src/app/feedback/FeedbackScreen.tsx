import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { isAnalysed, type Essay } from '../../domain/essay';
import { useEssay } from '../../hooks/useEssay';
import type { ScreenProps } from '../navigation/routes';
import { AnalysingView } from './AnalysingView';
import { FailedView } from './FailedView';
import { ResultView } from './ResultView';
import { UnavailableEssayView } from './UnavailableEssayView';

export function FeedbackScreen({ route }: ScreenProps<'Feedback'>): ReactElement {
  const { essay, isLoading } = useEssay(route.params.essayId);
  useOutcomeAnnouncement(essay?.status);

  if (!essay) return <UnavailableEssayView title="Feedback" isLoading={isLoading} />;
  if (isAnalysed(essay)) return <ResultView key={essay.id} essay={essay} />;
  if (essay.status === 'analysing') return <AnalysingView essay={essay} />;
  return <FailedView essay={essay} />;
}

/** Tells a screen reader user that the wait is over. */
function useOutcomeAnnouncement(status: Essay['status'] | undefined): void {
  const previousStatusRef = useRef(status);
  useEffect(() => {
    if (previousStatusRef.current === 'analysing' && status !== 'analysing') {
      AccessibilityInfo.announceForAccessibility(
        status === 'analysed' ? 'Your feedback is ready' : 'No feedback this time',
      );
    }
    previousStatusRef.current = status;
  }, [status]);
}
