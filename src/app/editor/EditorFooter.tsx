import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useShallow } from 'zustand/react/shallow';

import { Footer } from '../../components/ui/Footer';
import { useColors } from '../../components/ui/ThemeProvider';
import { findSelectedMark } from '../../domain/editor/marks';
import { useEditorState } from './EditorContext';
import { MarkPanel } from './marks/MarkPanel';
import { EditorToolbar } from './toolbar/EditorToolbar';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export function EditorFooter(): ReactElement {
  const colors = useColors();
  const mark = useEditorState(useShallow(findSelectedMark));
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const canFitPanelAndToolbar = !useIsNarrowScreen() && !isKeyboardVisible;
  return (
    <Footer style={styles.footer}>
      {mark && <MarkPanel mark={mark} />}
      {mark && canFitPanelAndToolbar && (
        <View style={[styles.divider, { backgroundColor: colors.border }]} />
      )}
      {(!mark || canFitPanelAndToolbar) && <EditorToolbar isBelowPanel={mark !== undefined} />}
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 8, paddingTop: 8 },
  divider: { height: 1, marginTop: 4 },
});
