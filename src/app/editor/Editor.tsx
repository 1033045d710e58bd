import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { useColors } from '../../components/ui/ThemeProvider';
import { EditorFooter } from './EditorFooter';
import { DraftFields } from './fields/DraftFields';
import { EditorHeader } from './header/EditorHeader';
import { EditorNotices } from './header/EditorNotices';
import { LeaveGuard } from './LeaveGuard';
import { useHints } from './marks/useHints';
import { useAutosave } from './useAutosave';
import { useScannedText } from './useScannedText';

export function Editor({ scannedText }: { scannedText?: string }): ReactElement {
  const colors = useColors();
  const [footerHeight, setFooterHeight] = useState(0);
  useAutosave();
  useHints();
  useScannedText(scannedText);

  return (
    <View style={[styles.screen, { backgroundColor: colors.surface }]}>
      <EditorHeader />
      <EditorNotices />
      <DraftFields footerHeight={footerHeight} />
      <KeyboardStickyView
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        <EditorFooter />
      </KeyboardStickyView>
      <LeaveGuard />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
