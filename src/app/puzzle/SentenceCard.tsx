import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import Sortable, { useItemContext } from 'react-native-sortables';

import { NumberBadge } from '../../components/NumberBadge';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { Touchable } from '../../components/ui/Touchable';
import { GAP, MIN_TARGET_SIZE, RADII } from '../../constants/layout';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

interface SentenceCardProps {
  text: string;
  index: number;
  isLast: boolean;
  onMove: (toIndex: number) => void;
}

export function SentenceCard({ text, index, isLast, onMove }: SentenceCardProps): ReactElement {
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  const { activationAnimationProgress } = useItemContext();
  const outlineStyle = useAnimatedStyle(() => ({ opacity: activationAnimationProgress.get() }));
  return (
    <Card style={styles.card}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          { borderColor: colors.accent },
          outlineStyle,
        ]}
      />
      <View>
        <View style={[StyleSheet.absoluteFill, styles.position]}>
          <NumberBadge value={index + 1} tone="neutral" />
        </View>
        <MoveButton
          direction="up"
          text={text}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <MoveButton
          direction="down"
          text={text}
          isDisabled={isLast}
          onPress={() => onMove(index + 1)}
        />
      </View>
      <Sortable.Handle style={styles.handle}>
        <Text variant="sentence" style={[styles.sentence, isShortScreen && styles.smallSentence]}>
          {text}
        </Text>
        <Icon name="menu" size={18} color="textSecondary" />
      </Sortable.Handle>
    </Card>
  );
}

interface MoveButtonProps {
  direction: 'up' | 'down';
  text: string;
  isDisabled: boolean;
  onPress: () => void;
}

function MoveButton({ direction, text, isDisabled, onPress }: MoveButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={`Move ${direction}: ${text}`}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.moveButton, styles[direction]]}
    >
      <Icon
        name={`chevron-${direction}`}
        size={18}
        color={isDisabled ? 'border' : 'textSecondary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 2, padding: 0, paddingLeft: 4 },
  outline: { borderWidth: 2, borderRadius: RADII.card },
  position: { alignItems: 'center', justifyContent: 'center' },
  moveButton: {
    flexGrow: 1,
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
  },
  up: { paddingTop: 8 },
  down: { justifyContent: 'flex-end', paddingBottom: 8 },
  handle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 10,
    paddingRight: GAP,
  },
  sentence: { flex: 1 },
  smallSentence: { fontSize: 16, lineHeight: 23 },
});
