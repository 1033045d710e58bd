import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../src/components/ui/Text';
import { useColors } from '../src/components/ui/ThemeProvider';

const HEIGHT = 18;

/** A strip below the screens. On a phone it uses the bottom inset, so it moves nothing. */
export function ModelStandInNotice(): ReactElement {
  const colors = useColors();
  const marginTop = -Math.min(useSafeAreaInsets().bottom, HEIGHT);
  return (
    <Text
      variant="chip"
      color="warning"
      align="center"
      allowFontScaling={false}
      style={[styles.notice, { marginTop, backgroundColor: colors.warningTint }]}
    >
      No AI model connected: feedback is rule-based
    </Text>
  );
}

const styles = StyleSheet.create({
  notice: { fontSize: 11, lineHeight: HEIGHT },
});
