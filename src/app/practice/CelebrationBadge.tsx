import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { Icon, type IconName } from '../../components/ui/Icon';
import { useColors } from '../../components/ui/ThemeProvider';
import { RADII } from '../../constants/layout';
import { playSuccessHaptic } from '../../services/haptics';
import { markAttemptCelebrated, useTaskAttemptStore } from '../../state/taskAttempts';

/** Lets the screen's entrance finish first. */
const ANIMATION_DELAY_MS = 300;
const SPRING_CONFIG = { duration: 800, dampingRatio: 0.5 };

interface CelebrationBadgeProps {
  attemptId: string;
  icon: IconName;
}

/** A badge in confetti. It animates, with a haptic, only the first time that its attempt is shown. */
export function CelebrationBadge({ attemptId, icon }: CelebrationBadgeProps): ReactElement {
  const colors = useColors();
  const isUncelebrated = useTaskAttemptStore((state) => state.uncelebratedAttemptId === attemptId);
  const progress = useSharedValue(isUncelebrated ? 0 : 1);

  useEffect(() => {
    if (!isUncelebrated) return;
    markAttemptCelebrated();
    playSuccessHaptic();
    progress.set(0);
    progress.set(withDelay(ANIMATION_DELAY_MS, withSpring(1, SPRING_CONFIG)));
  }, [isUncelebrated, progress]);

  const confettiStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.1 + 0.9 * progress.get() }],
  }));
  const badgeStyle = useAnimatedStyle(() => ({
    transform: [{ scale: 0.7 + 0.3 * progress.get() }],
  }));

  return (
    <View aria-hidden style={styles.centered}>
      <Animated.View style={confettiStyle}>
        <Confetti />
      </Animated.View>
      <Animated.View
        style={[
          styles.centered,
          styles.badge,
          { backgroundColor: colors.primary, borderColor: colors.primaryTint },
          badgeStyle,
        ]}
      >
        <Icon name={icon} size={26} color="onPrimary" />
      </Animated.View>
    </View>
  );
}

function Confetti(): ReactElement {
  const colors = useColors();
  return (
    <Svg width={240} height={80} fill="none" strokeWidth={4} strokeLinecap="round">
      <Path d="M66 14l7 6M178 64l8 4M14 46q4-7 9-2t9-2" stroke={colors.accent} />
      <Path d="M62 66l8-4M200 26q3-8 9-4t9-4" stroke={colors.violet} />
      <Path d="M168 18l6-7M34 16l3 7" stroke={colors.info} />
      <Path d="M54 40h8M210 52l4 7" stroke={colors.warning} />
      <G fill={colors.info}>
        <Circle cx={40} cy={66} r={3} />
        <Circle cx={184} cy={42} r={3} />
      </G>
      <G fill={colors.accent}>
        <Circle cx={230} cy={40} r={2.5} />
        <Circle cx={192} cy={8} r={2.5} />
      </G>
    </Svg>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', width: 72, height: 72, borderWidth: 8, borderRadius: RADII.round },
});
