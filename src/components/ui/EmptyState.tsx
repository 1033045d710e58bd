import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '../../constants/colors';
import { CARD_PADDING, GAP } from '../../constants/layout';
import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';

interface EmptyStateProps {
  title: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  children?: ReactNode;
}

/** Fills the free height of its parent. It also serves for error, offline and finished states. */
export function EmptyState({
  title,
  message,
  icon,
  tone,
  action,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.state}>
      <Illustration icon={icon} tone={tone} />
      <Text variant="title" role="heading" align="center">
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP,
    paddingVertical: CARD_PADDING,
  },
  message: { maxWidth: 300 },
  action: { minWidth: 200, marginTop: 8 },
});
