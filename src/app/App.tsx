import type { InitialState } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ThemeProvider, useIsDark } from '../components/ui/ThemeProvider';
import { getServices } from '../services/services';
import { useDeviceStore } from '../state/device';
import { startLifecycle } from '../state/lifecycle';
import { useSessionStore } from '../state/session';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageProblemBanner } from './StorageProblemBanner';
import { useAppFonts } from './useAppFonts';

interface AppProps {
  initialNavigationState?: InitialState;
  /** Rendered after the screens, inside the theme. */
  children?: ReactNode;
}

export function App({ initialNavigationState, children }: AppProps): ReactElement | null {
  const areFontsReady = useAppFonts();
  const appearance = useDeviceStore((state) => state.appearance);
  const isSessionLoading = useSessionStore((session) => session.status === 'loading');

  useEffect(() => startLifecycle(), []);
  useEffect(() => getServices().setNativeAppearance(appearance), [appearance]);
  useEffect(() => {
    if (areFontsReady && !isSessionLoading) hideSplashScreen();
  }, [areFontsReady, isSessionLoading]);

  if (!areFontsReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <ThemedStatusBar />
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootNavigator initialState={initialNavigationState} />
            </ErrorBoundary>
            <StorageProblemBanner />
            {children}
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function ThemedStatusBar(): ReactElement {
  return <StatusBar style={useIsDark() ? 'light' : 'dark'} />;
}
