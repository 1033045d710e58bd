import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { TONES, type Tone } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { Icon, type IconName } from './Icon';
import { useColors } from './ThemeProvider';

const SIZE = 136;

interface IllustrationProps {
  /** Shown on a badge in place of the pen. */
  icon?: IconName;
  tone?: Tone;
}

/** A written page, with the green pen or with a badge that names the situation. */
export function Illustration({ icon, tone = 'primary' }: IllustrationProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONES[tone];
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE} viewBox="0 0 136 136">
        <Circle cx={68} cy={68} r={64} fill={colors[tint]} />
        <G transform="rotate(-6 68 68)" strokeLinecap="round" fill="none">
          <Rect
            x={33}
            y={23}
            width={70}
            height={90}
            rx={12}
            fill={colors.surface}
            stroke={colors.border}
            strokeWidth={2}
          />
          <Path d="M47 44h42M47 57h34M47 70h26" stroke={colors.border} strokeWidth={6} />
          <Path
            d="M46 93q5-9 10-1t10 0t10 0"
            stroke={colors[icon ? foreground : 'accent']}
            strokeWidth={3.5}
          />
        </G>
        {!icon && (
          <G transform="rotate(40 104 62)">
            <Rect x={96} y={26} width={16} height={52} rx={6} fill={colors.primary} />
            <Path d="M96 80h16l-8 17z" fill={colors.accent} />
          </G>
        )}
      </Svg>
      {icon && (
        <View style={[styles.badge, { backgroundColor: colors[foreground] }]}>
          <Icon name={icon} size={24} color="surface" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE, height: SIZE },
  badge: {
    position: 'absolute',
    right: 6,
    bottom: 14,
    padding: 12,
    borderRadius: RADII.button,
    transform: [{ rotate: '8deg' }],
  },
});
