import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';

import { launchApp, pressButton } from '../../test/support/app/renderApp';
import { getScopePrefix } from '../storage/keys';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

it('asks for an update when the stored format is from a newer release', async () => {
  await AsyncStorage.setItem(`${getScopePrefix('device')}formatVersion`, '999');

  await launchApp();

  expect(await screen.findByRole('heading', { name: 'Please update Greenpen' })).toBeOnTheScreen();
});

it('offers a restart when storage cannot be read', async () => {
  AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp();

  await pressButton('Try again');

  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
