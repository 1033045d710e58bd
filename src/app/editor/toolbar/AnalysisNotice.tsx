import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui/Notice';
import { Text } from '../../../components/ui/Text';
import { ANALYSIS_COST_TENTHS } from '../../../domain/credits';
import { formatCount } from '../../../domain/formatCount';
import { MAX_ANALYSED_BODY_LENGTH, MAX_ESSAY_WORDS, MIN_ESSAY_WORDS } from '../../../domain/limits';
import { REASON_MESSAGES } from '../../shared/errorMessages';
import { InsufficientCreditsNotice } from '../../shared/InsufficientCreditsNotice';
import { OfflineNotice } from '../../shared/OfflineNotice';
import { useEditorState } from '../EditorContext';
import { useAnalysisBlocker } from './useAnalysisBlocker';

/** Says why Analyse is disabled. */
export function AnalysisNotice(): ReactElement | null {
  const blocker = useAnalysisBlocker();
  const wordCount = useEditorState(({ draft }) => draft.wordCount);

  switch (blocker) {
    case undefined:
      return null;
    case 'offline':
      return <OfflineNotice detail="Keep writing and analyse later." />;
    case 'too-few-words':
      return (
        <Text variant="caption" color="textSecondary">
          Write {formatCount(MIN_ESSAY_WORDS - wordCount, 'more word')} to reach the{' '}
          {MIN_ESSAY_WORDS}-word minimum.
        </Text>
      );
    case 'unchanged-revision':
      return (
        <Text variant="caption" color="textSecondary">
          Change your essay to get new feedback.
        </Text>
      );
    case 'too-many-words':
      return (
        <Notice
          message={`${REASON_MESSAGES['essay-too-long']} Remove ${formatCount(wordCount - MAX_ESSAY_WORDS, 'word')}.`}
        />
      );
    case 'too-many-characters':
      return (
        <Notice
          message={`An essay can have up to ${formatCount(MAX_ANALYSED_BODY_LENGTH, 'character')}. Make it shorter.`}
        />
      );
    case 'insufficient-credits':
      return <InsufficientCreditsNotice costTenths={ANALYSIS_COST_TENTHS} purpose="get feedback" />;
  }
}
