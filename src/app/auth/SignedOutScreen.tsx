import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '../../components/ui/Header';
import { Icon } from '../../components/ui/Icon';
import { LightStatusBar } from '../../components/ui/LightStatusBar';
import { Text } from '../../components/ui/Text';
import { ThemeProvider } from '../../components/ui/ThemeProvider';
import { LIGHT_COLORS } from '../../constants/colors';
import { BUTTON_HEIGHT, GAP, GUTTER, RADII } from '../../constants/layout';

/** Keeps the button below the focused field above the keyboard too. */
const KEYBOARD_CLEARANCE = BUTTON_HEIGHT + 3 * GAP;

interface SignedOutScreenProps {
  onBack?: () => void;
  trailing?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}

/** The gradient is the same in both appearances, so its content always takes the light colours. */
export function SignedOutScreen({
  onBack,
  trailing,
  footer,
  children,
}: SignedOutScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider appearance="light">
      <LinearGradient
        colors={[LIGHT_COLORS.signedOutStart, LIGHT_COLORS.signedOutEnd]}
        style={[styles.screen, { paddingBottom: Math.max(insets.bottom, GAP) }]}
      >
        <LightStatusBar />
        <View style={styles.backdrop}>
          <View style={[styles.circle, styles.largeCircle]} />
          <View style={[styles.circle, styles.smallCircle]} />
        </View>
        <Header color="onGradient" onBack={onBack} leading={<Wordmark />} trailing={trailing} />
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </LinearGradient>
    </ThemeProvider>
  );
}

function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <Icon name="pen-tool" size={24} color="onGradient" />
      <Text variant="title" color="onGradient" allowFontScaling={false}>
        Greenpen
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.round,
    backgroundColor: LIGHT_COLORS.gradientShade,
    opacity: 0.35,
  },
  largeCircle: { width: 270, top: '13%', left: -80 },
  smallCircle: { width: 180, top: '39%', right: -60 },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  content: { flexGrow: 1, gap: GAP, paddingHorizontal: GUTTER },
  footer: { gap: GAP, paddingHorizontal: GUTTER, paddingTop: GAP },
});
