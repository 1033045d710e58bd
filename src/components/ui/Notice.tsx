import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from '../../constants/colors';
import { GAP, MIN_TARGET_SIZE, RADII } from '../../constants/layout';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** A message shown in place, and announced to screen readers when it appears. */
export function Notice({
  message,
  tone = 'danger',
  icon = 'alert-circle',
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONES[tone];
  useAnnouncement(message);
  return (
    <View style={[styles.notice, { backgroundColor: colors[tint] }]}>
      <Icon name={icon} size={18} color={foreground} />
      <Text role="alert" variant="caption" color={foreground} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="chip" color={foreground} align="center" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GAP,
    borderRadius: RADII.iconSquare,
  },
  message: { flex: 1, paddingVertical: GAP },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
