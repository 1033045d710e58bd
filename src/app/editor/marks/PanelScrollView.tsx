import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { MIN_TARGET_SIZE } from '../../../constants/layout';

const MAX_HEIGHT_FRACTION = 0.25;

/** Scrolls a long explanation, so that the essay stays visible above the panel. */
export function PanelScrollView({ children }: { children: ReactNode }): ReactElement {
  const { height } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={{ maxHeight: (height - keyboardHeight) * MAX_HEIGHT_FRACTION }}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', gap: 2, paddingBottom: 8 },
});
