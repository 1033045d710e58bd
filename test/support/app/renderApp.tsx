import NetInfo from '@react-native-community/netinfo';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../../src/app/App';
import type { StackParamList, TabParamList } from '../../../src/app/navigation/routes';
import { DOUBLE_TAP_INTERVAL_MS } from '../../../src/components/ui/DoubleTapGuard';
import { setNativeAppearance } from '../../../src/services/nativeAppearance';
import { provideServices, type Services } from '../../../src/services/services';
import { createFakeBillingClient } from '../../fakes/fakeBillingClient';
import { createFakeSocialAuthProvider } from '../../fakes/fakeSocialAuthProvider';
import { seedAccount, type AccountOptions } from './account';

interface LaunchOptions {
  tab?: keyof TabParamList;
  /** Opened above the tabs. */
  route?: keyof StackParamList;
  params?: object;
  services?: Partial<Services>;
}

/** Renders the whole app on whatever storage and the fake Firebase hold. */
export async function launchApp({ tab, route, params, services }: LaunchOptions = {}) {
  // Animations and countdowns then advance only inside act(), as queries and user events wait.
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
    now: Date.now(),
  });
  provideServices({
    billingClient: createFakeBillingClient(),
    socialAuthProvider: createFakeSocialAuthProvider(),
    deleteCachedPhotos: () => {},
    setNativeAppearance,
    ...services,
  } as Services);
  const tabsRoute = { name: 'Tabs', params: { screen: tab ?? 'Home' } };
  const routes = route ? [tabsRoute, { name: route, params }] : [tabsRoute];
  await renderAsync(<App initialNavigationState={tab || route ? { routes } : undefined} />);
}

/** Renders the whole app for a signed-in account. */
export async function renderApp(options: AccountOptions & LaunchOptions = {}) {
  await seedAccount(options);
  await launchApp(options);
}

export async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Presses a button inside a DoubleTapGuard, once the guard accepts touches. */
export async function pressGuardedButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  await userEvent.press(button);
}

export async function setIsOnline(isConnected: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener({ isConnected }));
}
