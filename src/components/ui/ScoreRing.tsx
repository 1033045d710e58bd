import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Text } from './Text';
import { useColors } from './ThemeProvider';
import { useFillAnimation } from './useFillAnimation';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface ScoreRingProps {
  score: number;
  size?: number;
}

export function ScoreRing({ score, size = 100 }: ScoreRingProps): ReactElement {
  const colors = useColors();
  const strokeWidth = size * 0.09;
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const progress = useFillAnimation(score / 100);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - progress.get()),
  }));
  return (
    <View
      accessible
      role="img"
      aria-label={`Score ${score} of 100`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.arc}>
        <Circle {...circle} stroke={colors.surfaceMuted} />
        <AnimatedCircle
          {...circle}
          stroke={colors.accent}
          strokeLinecap="round"
          strokeDasharray={circumference}
          animatedProps={arcProps}
        />
      </Svg>
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.35 }}
      >
        {score}
      </Text>
      <Text variant="caption" color="textSecondary" allowFontScaling={false} style={styles.scale}>
        of 100
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  scale: { fontSize: 11, lineHeight: 13 },
});
