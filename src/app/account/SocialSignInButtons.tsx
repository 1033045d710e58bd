import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Notice } from '../../components/ui/Notice';
import { Text } from '../../components/ui/Text';
import { LIGHT_COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { AccountExistsError } from '../../firebase/socialSignIn';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { getServices } from '../../services/services';
import { signInWithApple, signInWithGoogle } from '../../state/socialSignIn';
import { ErrorNotice } from '../shared/ErrorNotice';
import { AppleSignInButton } from './AppleSignInButton';
import { GoogleSignInButton } from './GoogleSignInButton';

/** Shows nothing while offline, because Apple's button has no disabled state. */
export function SocialSignInButtons(): ReactElement | null {
  const isOnline = useIsOnline();
  const signIn = useAsyncAction((signInWithProvider: () => Promise<void>) => signInWithProvider());
  if (!isOnline) return null;

  const { isAppleAvailable } = getServices().socialAuthProvider;
  return (
    <>
      <View style={styles.divider}>
        <View style={styles.line} />
        {signIn.isRunning && <ActivityIndicator color={LIGHT_COLORS.onGradient} aria-hidden />}
        <Text variant="caption" color="onGradient" aria-live="polite">
          {signIn.isRunning ? 'Signing you in…' : 'or'}
        </Text>
        <View style={styles.line} />
      </View>
      {signIn.error instanceof AccountExistsError ? (
        <Notice
          tone="info"
          icon="mail"
          message="That address already has an account. Enter it above, and we will email you a code."
        />
      ) : (
        <ErrorNotice error={signIn.error} />
      )}
      {isAppleAvailable && <AppleSignInButton onPress={() => signIn.run(signInWithApple)} />}
      <GoogleSignInButton onPress={() => signIn.run(signInWithGoogle)} />
    </>
  );
}

const styles = StyleSheet.create({
  divider: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: GAP },
  line: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: LIGHT_COLORS.gradientOutline,
  },
});
