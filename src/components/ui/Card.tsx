import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_PADDING, GAP, RADII } from '../../constants/layout';
import { useColors } from './ThemeProvider';

export function Card({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  const surface = { backgroundColor: colors.surface, boxShadow: `0 4px 12px ${colors.shadow}` };
  return <View style={[styles.card, surface, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADII.card, padding: CARD_PADDING, gap: GAP },
});
