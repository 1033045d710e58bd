import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../components/ui/Notice';
import { GAP } from '../constants/layout';
import { dismissStorageProblem, useStorageProblemStore } from '../state/storageProblem';
import { STORAGE_PROBLEM_MESSAGES } from './shared/errorMessages';

export function StorageProblemBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const problem = useStorageProblemStore((state) => state.problem);
  if (!problem) return null;
  return (
    <View style={[styles.banner, { top: insets.top + 4 }]}>
      <Notice
        message={STORAGE_PROBLEM_MESSAGES[problem]}
        action={{ label: 'OK', onPress: dismissStorageProblem }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: GAP, right: GAP },
});
