import 'react-native-gesture-handler/jestSetup';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanupAsync, configure } from '@testing-library/react-native';

import { useConnectivityStore } from '../../../src/state/connectivity';
import { useSessionStore } from '../../../src/state/session';
import { dismissStorageProblem } from '../../../src/state/storageProblem';
import { resetFakeFirebase } from '../../fakes/fakeFirebase';
import { restoreWrites } from './storageFaults';

jest.mock('firebase/auth', () => require('../../fakes/fakeFirebase').fakeAuthModule);
jest.mock('firebase/functions', () => require('../../fakes/fakeFirebase').fakeFunctionsModule);
jest.mock('firebase/firestore/lite', () => require('../../fakes/fakeFirebase').fakeFirestoreModule);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
  // The library's mock does not render the handle, which holds a Sheet's title and Close button.
  default: ({ handleComponent, children }) => {
    const { createElement, Fragment } = require('react');
    return createElement(Fragment, null, createElement(handleComponent), children);
  },
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-haptics');
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// Metro takes this module's source. Its CommonJS build hides the gestures from the worklets plugin.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList renders no rows until it has measured them, and its own jestSetup is broken in 2.0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));

configure({ asyncUtilTimeout: 15_000 });

afterEach(async () => {
  await cleanupAsync();
  useSessionStore.setState({ status: 'loading' }, true);
  useConnectivityStore.setState({ isOnline: true });
  dismissStorageProblem();
  resetFakeFirebase();
  restoreWrites();
  await AsyncStorage.clear();
  jest.useRealTimers();
});
