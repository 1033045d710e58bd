import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { Keyframe } from 'react-native-reanimated';

import { GAP, GUTTER, RADII } from '../../constants/layout';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { useColors } from './ThemeProvider';

const SCALE_IN = new Keyframe({
  from: { opacity: 0, transform: [{ scale: 0.9 }] },
  to: { opacity: 1, transform: [{ scale: 1 }] },
}).duration(160);

interface DialogAction {
  label: string;
  onPress: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

interface DialogProps {
  title: string;
  message?: string;
  action?: DialogAction;
  closeLabel?: string;
  onClose: () => void;
  children?: ReactNode;
}

/** Open for as long as it is rendered. It cannot be closed while its action is loading. */
export function Dialog({
  title,
  message,
  action,
  closeLabel = 'Cancel',
  onClose,
  children,
}: DialogProps): ReactElement {
  const colors = useColors();
  const closeUnlessLoading = (): void => {
    if (!action?.isLoading) onClose();
  };
  return (
    <Overlay label={title} onClose={closeUnlessLoading}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Animated.View
          entering={SCALE_IN}
          style={[styles.dialog, { backgroundColor: colors.surface, borderColor: colors.border }]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Text variant="title" role="heading">
              {title}
            </Text>
            {message !== undefined && <Text color="textSecondary">{message}</Text>}
            {children}
            <View style={styles.actions}>
              {action && (
                <Button
                  label={action.label}
                  variant={action.isDestructive ? 'danger' : 'primary'}
                  isLoading={action.isLoading}
                  onPress={action.onPress}
                />
              )}
              <Button
                label={closeLabel}
                variant="neutral"
                isDisabled={action?.isLoading}
                onPress={onClose}
              />
            </View>
          </ScrollView>
        </Animated.View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: GUTTER },
  dialog: {
    width: '100%',
    maxWidth: 340,
    maxHeight: '88%',
    borderWidth: 1,
    borderRadius: RADII.sheet,
  },
  content: { gap: GAP, padding: GUTTER },
  actions: { gap: 8, marginTop: 4 },
});
