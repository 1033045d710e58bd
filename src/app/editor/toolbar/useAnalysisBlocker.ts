import { ANALYSIS_COST_TENTHS } from '../../../domain/credits';
import { findAnalysisBlocker, type AnalysisBlocker } from '../../../domain/editor/analysisBlocker';
import { useIsBalanceInsufficient } from '../../../hooks/useIsBalanceInsufficient';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useEditorState } from '../EditorContext';

export function useAnalysisBlocker():
  AnalysisBlocker | 'offline' | 'insufficient-credits' | undefined {
  const isOnline = useIsOnline();
  const isBalanceInsufficient = useIsBalanceInsufficient(ANALYSIS_COST_TENTHS);
  const textBlocker = useEditorState(({ draft }) => findAnalysisBlocker(draft));
  if (!isOnline) return 'offline';
  if (textBlocker) return textBlocker;
  return isBalanceInsufficient ? 'insufficient-credits' : undefined;
}
