import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { DoubleTapGuard } from '../../../components/ui/DoubleTapGuard';
import { ANALYSIS_COST_TENTHS, formatCredits } from '../../../domain/credits';
import { useEditorState } from '../EditorContext';
import { useAnalysisBlocker } from './useAnalysisBlocker';

const COST_LABEL = formatCredits(ANALYSIS_COST_TENTHS);

interface AnalyseButtonProps {
  isCompact: boolean;
  isLoading: boolean;
  onPress: () => void;
}

export function AnalyseButton({ isCompact, isLoading, onPress }: AnalyseButtonProps): ReactElement {
  const blocker = useAnalysisBlocker();
  return (
    <View style={!isCompact && styles.fill}>
      <RecentEditGuard>
        <Button
          label={isCompact ? 'Analyse' : `Analyse · ${COST_LABEL.replace(' ', '\u00A0')}`}
          accessibilityLabel={`Analyse · ${COST_LABEL}`}
          isCompact={isCompact}
          isDisabled={blocker !== undefined}
          isLoading={isLoading}
          onPress={onPress}
          style={!isCompact && styles.button}
        />
      </RecentEditGuard>
    </View>
  );
}

/**
 * Analyse spends a credit, and a touch just after an edit is accidental: a missed key, or the second
 * tap of a double tap on Accept, Add to essay or Use prompt.
 */
function RecentEditGuard({ children }: { children: ReactNode }): ReactElement {
  const draft = useEditorState((state) => state.draft);
  return <DoubleTapGuard resetKey={draft}>{children}</DoubleTapGuard>;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { paddingHorizontal: 8 },
});
