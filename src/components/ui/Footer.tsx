import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER } from '../../constants/layout';
import { useColors } from './ThemeProvider';

interface FooterProps {
  /** Lays the children side by side. */
  isRow?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Footer({ isRow = false, style, children }: FooterProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const surface = {
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    paddingBottom: isKeyboardVisible ? GAP : Math.max(insets.bottom, GAP),
  };
  return <View style={[styles.footer, surface, isRow && styles.row, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP, borderTopWidth: 1 },
  row: { flexDirection: 'row' },
});
