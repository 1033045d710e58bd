import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ColorName } from '../../constants/colors';
import { GAP, GUTTER } from '../../constants/layout';
import { useColors } from './ThemeProvider';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the children scroll themselves; they then get no padding. */
  isScrollable?: boolean;
  background?: ColorName;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  background = 'background',
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = GUTTER + (footer ? 0 : insets.bottom);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors[background] }]}
    >
      {header}
      {isScrollable ? (
        <ScrollingContent scrollRef={scrollRef} paddingBottom={paddingBottom}>
          {children}
        </ScrollingContent>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer}
    </KeyboardAvoidingView>
  );
}

interface ScrollingContentProps extends Pick<ScreenProps, 'scrollRef' | 'children'> {
  paddingBottom: number;
}

/** A line separates the content from the header once it has scrolled under it. */
function ScrollingContent({
  scrollRef,
  paddingBottom,
  children,
}: ScrollingContentProps): ReactElement {
  const colors = useColors();
  const [isScrolled, setIsScrolled] = useState(false);
  return (
    <View style={styles.fill}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > GAP)}
        scrollEventThrottle={16}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {isScrolled && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  divider: { position: 'absolute', top: 0, left: GUTTER, right: GUTTER, height: 1 },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
});
