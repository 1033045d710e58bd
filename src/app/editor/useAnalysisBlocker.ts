import { ANALYSIS_COST_TENTHS } from '../../domain/credits';
import { findAnalysisBlocker, type AnalysisBlocker } from '../../domain/editor/analysisBlocker';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useEditorState } from './EditorContext';

export function useAnalysisBlocker():
  AnalysisBlocker | 'offline' | 'insufficient-credits' | undefined {
  const isOnline = useIsOnline();
  const balanceTenths = useBalanceTenths();
  const textBlocker = useEditorState(({ draft }) => findAnalysisBlocker(draft));
  if (!isOnline) return 'offline';
  if (textBlocker) return textBlocker;
  // With no cached balance, the server decides.
  const isBalanceTooLow = balanceTenths !== undefined && balanceTenths < ANALYSIS_COST_TENTHS;
  return isBalanceTooLow ? 'insufficient-credits' : undefined;
}
