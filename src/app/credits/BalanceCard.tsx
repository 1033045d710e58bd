import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '../../components/ui/Text';
import { useColors } from '../../components/ui/ThemeProvider';
import { GAP, GUTTER, RADII } from '../../constants/layout';
import { formatCredits } from '../../domain/credits';
import { useBalanceTenths } from '../../hooks/useBalanceTenths';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';

export function BalanceCard(): ReactElement {
  const colors = useColors();
  const isShortScreen = useIsShortScreen();
  const balanceTenths = useBalanceTenths();
  return (
    <LinearGradient
      colors={[colors.signedOutStart, colors.signedOutEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, isShortScreen && styles.shortCard]}
    >
      <Svg aria-hidden width={120} height={120} viewBox="0 0 24 24" style={styles.bolt}>
        <Path d="M13 2 3 14h9l-1 8 10-12h-9z" fill={colors.gradientShade} opacity={0.6} />
      </Svg>
      <Text variant="caption" color="onGradient">
        Your balance
      </Text>
      <Text variant={isShortScreen ? 'title' : 'display'} color="onGradient">
        {balanceTenths === undefined ? 'Not loaded yet' : formatCredits(balanceTenths)}
      </Text>
      <Text variant="caption" color="onGradient">
        1 credit is one analysis or five tutor messages.
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, padding: GUTTER, borderRadius: RADII.card, overflow: 'hidden' },
  shortCard: { gap: 0, paddingVertical: GAP },
  bolt: { position: 'absolute', top: 0, right: 4 },
});
