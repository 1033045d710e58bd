import type { ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { IconButton } from '../../../components/ui/IconButton';
import { useIsLargeText } from '../../../components/ui/useIsLargeText';
import { MIN_TARGET_SIZE } from '../../../constants/layout';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useConsentGate } from '../../shared/useConsentGate';
import { useEditorSession, useEditorState, useIsRevision } from '../EditorContext';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { AnalyseButton } from './AnalyseButton';
import { AnalysisNotice } from './AnalysisNotice';
import { InsertButtons } from './InsertButtons';
import { MarksButton } from './MarksButton';
import { ReferenceButton } from './ReferenceButton';
import { WordCount } from './WordCount';

/** Shrinks to one row while the keyboard is open. */
export function EditorToolbar({ isBelowPanel }: { isBelowPanel: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const { submitDraft } = useEditorSession();
  const essayId = useEditorState(({ draft }) => draft.id);
  const isRevision = useIsRevision();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isNarrowScreen = useIsNarrowScreen();
  const canFitMarksButton = !useIsLargeText() || !isKeyboardVisible;
  const { runWithConsent, consentSheet } = useConsentGate();
  // Only a storage write can fail here, and the storage banner reports it.
  const analysis = useAsyncAction(async () => {
    await submitDraft();
    // A revision reuses its parent's Feedback screen, so Back does not visit every version.
    if (isRevision) navigation.popTo('Feedback', { essayId });
    else navigation.replace('Feedback', { essayId });
  });

  const analyseButton = (
    <AnalyseButton
      isCompact={isKeyboardVisible}
      isLoading={analysis.isRunning}
      onPress={() => runWithConsent(analysis.run)}
    />
  );

  return (
    <View style={styles.toolbar}>
      {!isKeyboardVisible && !isBelowPanel && <AnalysisNotice />}
      <View style={[styles.statusRow, !isKeyboardVisible && styles.wrapping]}>
        <WordCount isCompact={isKeyboardVisible} />
        <ReferenceButton isCompact={isKeyboardVisible || isNarrowScreen} />
        {canFitMarksButton && <MarksButton isCompact={isKeyboardVisible} />}
        {isKeyboardVisible && (
          <>
            {analyseButton}
            <IconButton
              icon="chevron-down"
              label="Hide keyboard"
              color="textSecondary"
              onPress={Keyboard.dismiss}
              style={styles.hideKeyboard}
            />
          </>
        )}
      </View>
      {!isKeyboardVisible && (
        <View style={styles.actionRow}>
          <InsertButtons />
          {analyseButton}
        </View>
      )}
      {consentSheet}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: 4 },
  statusRow: { minHeight: MIN_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  actionRow: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  hideKeyboard: { marginLeft: -6, marginRight: -14 },
});
