import { useRef, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { Text } from '../../../components/ui/Text';
import { useColors } from '../../../components/ui/ThemeProvider';
import { GAP, GUTTER } from '../../../constants/layout';
import { TEXT_STYLES } from '../../../constants/typography';
import { useEditorState } from '../EditorContext';
import { SelectedMarkLocator } from '../marks/SelectedMarkLocator';
import { BodyInput } from './BodyInput';
import { QuestionField } from './QuestionField';
import { TitleInput } from './TitleInput';

const LINE_HEIGHT = TEXT_STYLES.essay.lineHeight;
const MARK_SCROLL_MARGIN = 4 * LINE_HEIGHT;

/** The scrolling page. It keeps the caret one line above a footer of `footerHeight`. */
export function DraftFields({ footerHeight }: { footerHeight: number }): ReactElement {
  const colors = useColors();
  const version = useEditorState(({ draft }) => draft.version);
  const isMotionReduced = useReducedMotion();
  const [isScrolled, setIsScrolled] = useState(false);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const headingHeightRef = useRef(0);

  function scrollToMark(offsetY: number): void {
    // While the keyboard is open, the scroll view returns to the caret.
    Keyboard.dismiss();
    const y = Math.max(0, headingHeightRef.current + offsetY - MARK_SCROLL_MARGIN);
    scrollRef.current?.scrollTo({ y, animated: !isMotionReduced });
  }

  return (
    <KeyboardAwareScrollView
      ref={scrollRef}
      bottomOffset={footerHeight + LINE_HEIGHT}
      disableScrollOnKeyboardHide
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
      style={[styles.page, { borderTopColor: isScrolled ? colors.border : colors.transparent }]}
      contentContainerStyle={styles.content}
    >
      <View
        onLayout={({ nativeEvent }) => {
          headingHeightRef.current = nativeEvent.layout.height;
        }}
        style={styles.heading}
      >
        {version > 1 && (
          <Text variant="chip" color="primary">
            Version {version}
          </Text>
        )}
        <TitleInput />
        <QuestionField />
      </View>
      <View style={styles.body}>
        <SelectedMarkLocator onLocate={scrollToMark} />
        <BodyInput />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, marginTop: 4, borderTopWidth: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: LINE_HEIGHT },
  heading: { paddingBottom: GAP },
  body: { flexGrow: 1, minHeight: 4 * LINE_HEIGHT },
});
