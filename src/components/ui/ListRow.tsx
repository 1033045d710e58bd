import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { GAP } from '../../constants/layout';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { Touchable } from './Touchable';
import { useIsLargeText } from './useIsLargeText';

const DIVIDER_WIDTH = 1;

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row shows by default. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** When given, the row is one radio option, with a tick while selected. */
  isSelected?: boolean;
  accessibilityLabel?: string;
}

/** A row with a divider above it. Put rows in a RowList or RowCard, which hides the first divider. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  onPress,
  isSelected,
  accessibilityLabel,
}: ListRowProps): ReactElement {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const rowStyle = [
    styles.row,
    isLargeText && styles.wrappingRow,
    { borderTopColor: colors.border },
  ];
  const isOption = isSelected !== undefined;
  const content = (
    <>
      {leading}
      <View style={[styles.texts, isLargeText && styles.wideTexts]}>
        <Text variant="label" numberOfLines={isLargeText ? 6 : 3}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={rowStyle}
    >
      {content}
      {isSelected && <Icon name="check" color="primary" />}
      {!isOption && !trailing && <Icon name="chevron-right" color="textSecondary" />}
    </Touchable>
  );
}

export function RowList({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.clip}>
      <View style={styles.rows}>{children}</View>
    </View>
  );
}

interface RowCardProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function RowCard({ children, style }: RowCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]}>
      <RowList>{children}</RowList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    paddingVertical: GAP,
    borderTopWidth: DIVIDER_WIDTH,
  },
  texts: { flex: 1, gap: 1 },
  // A wide `trailing` element moves to a line of its own, so that the title's words stay whole.
  wrappingRow: { flexWrap: 'wrap', alignContent: 'center', justifyContent: 'flex-end' },
  wideTexts: { minWidth: '60%' },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -DIVIDER_WIDTH },
  card: { paddingVertical: 4 },
});
