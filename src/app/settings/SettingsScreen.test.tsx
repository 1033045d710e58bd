import { fireEventAsync, screen, userEvent } from '@testing-library/react-native';
import { updateDoc } from 'firebase/firestore/lite';
import { Appearance } from 'react-native';

import { rejectWithNetworkError, stubCallable } from '../../../test/fakes/fakeFirebase';
import { buildEssay, buildProfile } from '../../../test/fixtures/records';
import { pressButton, renderApp, setIsOnline } from '../../../test/support/app/renderApp';
import { storedPreferences } from '../../storage/accountRecords';
import { storedAppearance } from '../../storage/deviceRecords';
import { readAllEssays } from '../../storage/essayRecords';

const SCOPE = 'user:user-1';

async function chooseOption(settingName, optionName) {
  await pressButton(settingName);
  await userEvent.press(await screen.findByRole('radio', { name: optionName }));
}

it('sends a default mode chosen offline once the connection returns', async () => {
  await renderApp({ route: 'Settings' });
  await setIsOnline(false);
  stubCallable('ensureProfile', rejectWithNetworkError);
  await chooseOption(/^Default mode/, /^IELTS Task 2/);

  stubCallable('ensureProfile', () => buildProfile());
  await setIsOnline(true);

  expect(updateDoc.mock.lastCall[1]).toEqual({ defaultMode: 'ielts_t2' });
});

it('stores the explanation language', async () => {
  await renderApp({ route: 'Settings' });

  await chooseOption(/^Explanation language/, /^Arabic/);

  expect(await storedPreferences.read(SCOPE)).toMatchObject({ explanationLanguage: 'ar' });
});

it('stores the appearance for the device', async () => {
  await renderApp({ route: 'Settings' });

  await chooseOption(/^Appearance/, 'Dark');

  expect(await storedAppearance.read('device')).toBe('dark');
});

describe('the colour scheme of native views', () => {
  beforeEach(async () => {
    jest.spyOn(Appearance, 'setColorScheme');
    await renderApp({ route: 'Settings' });
    await chooseOption(/^Appearance/, 'Dark');
  });

  it('follows the chosen appearance', () => {
    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
  });

  it("returns to the system's for Automatic", async () => {
    await chooseOption(/^Appearance/, 'Automatic');

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith('unspecified');
  });
});

it('withdraws consent to the AI service', async () => {
  await renderApp({ route: 'Privacy' });

  await fireEventAsync(
    await screen.findByRole('switch', { name: 'Allow the AI service' }),
    'valueChange',
    false,
  );

  expect(await storedPreferences.read(SCOPE)).toMatchObject({ hasAiConsent: false });
});

it('removes a word from the personal dictionary', async () => {
  await renderApp({
    route: 'PersonalDictionary',
    preferences: { personalWords: ['jollof', 'pho'] },
  });

  await pressButton('Remove pho');

  expect(await storedPreferences.read(SCOPE)).toMatchObject({ personalWords: ['jollof'] });
});

it('keeps the essays after signing out', async () => {
  await renderApp({ route: 'Settings', essays: [buildEssay()] });

  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Try a puzzle first' });

  expect(await readAllEssays(SCOPE)).toHaveLength(1);
});
