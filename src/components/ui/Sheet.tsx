import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GAP, GUTTER, RADII } from '../../constants/layout';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useColors } from './ThemeProvider';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** BottomSheet takes its handle as a component type, so the title row reaches it by context. */
const TitleRowContext = createContext<ReactNode>(null);

/** Open for as long as it is rendered, and as tall as its content. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The index runs from -1 (closed) to 0 (open).
  const animatedIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: clamp(animatedIndex.get() + 1, 0, 1) }));
  const titleRow = (
    <View style={styles.titleRow}>
      <Text variant="title" role="heading" style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="x" label="Close" color="textSecondary" onPress={onClose} />
    </View>
  );

  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, scrimStyle]}
        />
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
        <TitleRowContext value={titleRow}>
          <BottomSheet
            enablePanDownToClose
            animatedIndex={animatedIndex}
            // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            topInset={insets.top + GUTTER}
            onClose={onClose}
            style={[styles.sheet, { backgroundColor: colors.surface }]}
          >
            <BottomSheetScrollView>
              <View style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}>
                {children}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </TitleRowContext>
      </GestureHandlerRootView>
    </Overlay>
  );
}

/** Does not scroll with the content, so Close stays in reach. */
function SheetHandle(): ReactElement {
  const colors = useColors();
  const titleRow = use(TitleRowContext);
  return (
    <>
      <View style={[styles.handle, { backgroundColor: colors.border }]} />
      {titleRow}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: GAP,
    marginBottom: 4,
    borderRadius: 2,
  },
  content: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: 8 },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: GUTTER - GAP,
    paddingBottom: 4,
  },
});
