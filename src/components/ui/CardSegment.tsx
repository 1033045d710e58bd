import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII } from '../../constants/layout';
import { RowList } from './ListRow';
import { useColors } from './ThemeProvider';

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One row's part of a card, for a virtualised list in which no view can wrap all the rows. */
export function CardSegment({ isFirst, isLast, style, children }: CardSegmentProps): ReactElement {
  const colors = useColors();
  const surface = {
    backgroundColor: colors.surface,
    boxShadow: isLast ? `0 8px 8px -4px ${colors.shadow}` : undefined,
  };
  return (
    <View style={[styles.segment, surface, isFirst && styles.first, isLast && styles.last, style]}>
      {isFirst ? <RowList>{children}</RowList> : children}
    </View>
  );
}

const styles = StyleSheet.create({
  segment: { overflow: 'hidden' },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
});
