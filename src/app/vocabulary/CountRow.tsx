import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { Touchable } from '../../components/ui/Touchable';
import { formatTimes } from './formatTimes';

interface CountRowProps {
  /** What a screen reader says in place of `children`. */
  label: string;
  count: number;
  onPress?: () => void;
  children: ReactNode;
}

/** Styled text and how often it occurred. Like a ListRow, it has a divider above it. */
export function CountRow({ label, count, onPress, children }: CountRowProps): ReactElement {
  const colors = useColors();
  const row = {
    'aria-label': `${label}, ${formatTimes(count)}`,
    style: [styles.row, { borderTopColor: colors.border }],
  };
  const content = (
    <>
      <Text variant="label" style={styles.title}>
        {children}
      </Text>
      <Text variant="caption" color="textSecondary">
        {`${count.toLocaleString('en-GB')}×`}
      </Text>
    </>
  );
  return onPress ? (
    <Touchable {...row} onPress={() => onPress()}>
      {content}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  ) : (
    <View {...row} accessible role="group">
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    borderTopWidth: 1,
  },
  title: { flex: 1 },
});
