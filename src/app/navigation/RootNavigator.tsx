import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useColors, useIsDark } from '../../components/ui/ThemeProvider';
import { UserIdContext } from '../../hooks/useUserId';
import { useSessionStore } from '../../state/session';
import { DeleteAccountDialog } from '../account/DeleteAccountDialog';
import { StartupScreen } from '../StartupScreen';
import { AccountNavigator, GuestNavigator } from './StackNavigators';

export function RootNavigator({ initialState }: { initialState?: InitialState }): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const status = useSessionStore((session) => session.status);
  const userId = useSessionStore((session) => session.userId);
  if (status !== 'ready') return <StartupScreen status={status} />;

  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <UserIdContext key={userId} value={userId}>
      <NavigationContainer theme={theme} initialState={initialState}>
        {userId ? <AccountNavigator /> : <GuestNavigator />}
      </NavigationContainer>
      <DeleteAccountDialog />
    </UserIdContext>
  );
}
