import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../components/ui/Notice';
import { useColors } from '../components/ui/ThemeProvider';
import { GAP, RADII } from '../constants/layout';
import { dismissStorageProblem, useStorageProblemStore } from '../state/storageProblem';
import { STORAGE_PROBLEM_MESSAGES } from './shared/errorMessages';

/** Keeps the header's Back button and other controls usable while the banner shows. */
const HEADER_CLEARANCE = 70;

export function StorageProblemBanner(): ReactElement | null {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const problem = useStorageProblemStore((state) => state.problem);
  if (!problem) return null;
  return (
    <View
      style={[styles.banner, { top: insets.top + HEADER_CLEARANCE, borderColor: colors.danger }]}
    >
      <Notice
        message={STORAGE_PROBLEM_MESSAGES[problem]}
        action={{ label: 'OK', onPress: dismissStorageProblem }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: GAP,
    right: GAP,
    borderWidth: 1,
    borderRadius: RADII.iconSquare + 1,
  },
});
