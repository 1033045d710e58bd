import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../src/components/ui/Text';
import { useColors } from '../src/components/ui/ThemeProvider';

export function ModelStandInNotice(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.notice, { top: insets.top, backgroundColor: colors.warningTint }]}>
      <Text variant="chip" color="warning" allowFontScaling={false} style={styles.text}>
        No AI model connected: feedback is rule-based
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    alignSelf: 'center',
    paddingHorizontal: 10,
    borderBottomLeftRadius: 8,
    borderBottomRightRadius: 8,
    pointerEvents: 'none',
  },
  text: { fontSize: 10, lineHeight: 14 },
});
