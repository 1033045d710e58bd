import range from 'lodash/range';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';

import { ChipButton } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { Header } from '../../components/ui/Header';
import { useColors } from '../../components/ui/ThemeProvider';
import { BUTTON_HEIGHT, GAP, GUTTER } from '../../constants/layout';
import { MAX_SCAN_PAGES } from '../../domain/limits';
import { useScanStore, type ScanPage } from '../../state/scan';
import { PageActions } from './PageActions';
import { PagePhoto } from './PagePhoto';
import { PageResult } from './PageResult';

const FOOTER_CLEARANCE = BUTTON_HEIGHT + 3 * GAP;

interface ReviewStepProps {
  page: ScanPage;
  pageIndex: number;
  footer: ReactNode;
  onSelectPage: (pageIndex: number) => void;
  onAddPage: () => void;
  onRetake: () => void;
  onBack: () => void;
}

export function ReviewStep({
  page,
  pageIndex,
  footer,
  onSelectPage,
  onAddPage,
  onRetake,
  onBack,
}: ReviewStepProps): ReactElement {
  const colors = useColors();
  const pageCount = useScanStore((scan) => scan.pages.length);
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  return (
    <View style={[styles.fill, { backgroundColor: colors.surface }]}>
      <Header
        title="Check the text"
        onBack={onBack}
        trailing={
          pageCount < MAX_SCAN_PAGES && (
            <ChipButton label="Add page" icon="plus" tone="primary" onPress={onAddPage} />
          )
        }
      />
      {pageCount > 1 && !isKeyboardVisible && (
        <View style={styles.inset}>
          <ChipRow>
            {range(pageCount).map((index) => (
              <ChipButton
                key={index}
                label={`Page ${index + 1}`}
                isSelected={index === pageIndex}
                onPress={() => onSelectPage(index)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      <View key={page.id} style={styles.fill}>
        <View style={[styles.inset, styles.photo]}>
          <PagePhoto photo={page.photo} />
        </View>
        <KeyboardAwareScrollView
          bottomOffset={FOOTER_CLEARANCE}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.inset, styles.result]}
        >
          <PageActions page={page} onRetake={onRetake} />
          <PageResult page={page} />
        </KeyboardAwareScrollView>
      </View>
      <KeyboardStickyView>{footer}</KeyboardStickyView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  inset: { paddingHorizontal: GUTTER },
  photo: { paddingVertical: 4 },
  result: { flexGrow: 1, gap: 8, paddingBottom: GUTTER },
});
