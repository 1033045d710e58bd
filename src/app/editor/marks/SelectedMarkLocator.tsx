import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { findSelectedMark } from '../../../domain/editor/marks';
import { useEditorState } from '../EditorContext';

interface SelectedMarkLocatorProps {
  /** `offsetY` is the distance from the top of the body to the bottom of the mark's first line. */
  onLocate: (offsetY: number) => void;
}

/** A span in a TextInput cannot be measured, so this lays out an invisible copy of the text before it. */
export function SelectedMarkLocator({ onLocate }: SelectedMarkLocatorProps): ReactElement | null {
  const precedingText = useEditorState((state) => {
    const mark = state.selection?.origin === 'button' ? findSelectedMark(state) : undefined;
    return mark && state.draft.body.slice(0, mark.startIndex + 1);
  });
  if (precedingText === undefined) return null;
  return (
    <Text
      key={precedingText.length}
      aria-hidden
      variant="essay"
      textBreakStrategy="simple"
      onLayout={({ nativeEvent }) => onLocate(nativeEvent.layout.height)}
      style={styles.copy}
    >
      {precedingText}
    </Text>
  );
}

const styles = StyleSheet.create({
  copy: { position: 'absolute', top: 0, left: 0, right: 0, opacity: 0, pointerEvents: 'none' },
});
