import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { useCameraPermissions } from 'expo-camera';

import { describeOnAndroid, pressAndroidBack } from '../../../test/support/app/android';
import { pressButton, pressGuardedButton, renderApp } from '../../../test/support/app/renderApp';
import { pickPhotos, preparePhoto, recoverPickedPhotos } from '../../services/photos';

jest.mock('expo-camera', () => ({ useCameraPermissions: jest.fn(), CameraView: () => null }));
jest.mock('../../services/photos');

const requestPermission = jest.fn(async () => {});
const services = {
  deleteCachedPhotos: jest.fn(),
  openSystemSettings: jest.fn(async () => {}),
  // A photo's URI is the text that is read from it.
  textRecognizer: {
    recognizeLines: async (uri) => [{ text: uri, left: 0, top: 0, width: 600, height: 30 }],
  },
};

function openCamera({ status = 'denied', canAskAgain = true, remainingLength = 1000 } = {}) {
  useCameraPermissions.mockReturnValue([
    { status, canAskAgain, granted: status === 'granted' },
    requestPermission,
    jest.fn(),
  ]);
  return renderApp({ route: 'Camera', params: { remainingLength }, services });
}

async function choosePhotos(uris, options) {
  await openCamera(options);
  pickPhotos.mockResolvedValue(uris);
  await pressButton('Choose from gallery');
}

beforeEach(() => {
  requestPermission.mockClear();
  services.deleteCachedPhotos.mockClear();
  recoverPickedPhotos.mockResolvedValue([]);
  preparePhoto.mockImplementation(async (uri) => ({ uri, width: 600, height: 800 }));
});

it.each(['undetermined', 'denied'])('requests a permission that is %s', async (status) => {
  await openCamera({ status });

  await pressButton('Use the camera');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('offers no request that the phone would ignore', async () => {
  await openCamera({ canAskAgain: false });

  await screen.findByRole('heading', { name: 'The camera is off' });

  expect(screen.queryByRole('button', { name: 'Use the camera' })).not.toBeOnTheScreen();
});

it('opens the phone’s Settings when the permission is denied', async () => {
  await openCamera();

  await pressButton('Open Settings');

  expect(services.openSystemSettings).toHaveBeenCalledTimes(1);
});

it('keeps the shutter disabled until the camera is ready', async () => {
  await openCamera({ status: 'granted' });

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeDisabled();
});

it('recovers the photos chosen while the activity was destroyed', async () => {
  recoverPickedPhotos.mockResolvedValue(['Cities grow.']);

  await openCamera({ status: 'granted' });

  expect(await screen.findByLabelText('Scanned text')).toHaveTextContent('Cities grow.');
});

it('offers no Add while a page is unreviewed', async () => {
  await choosePhotos(['Cars are', 'useful.']);

  await screen.findByRole('button', { name: 'Check page 2' });

  expect(screen.queryByRole('button', { name: 'Add to essay' })).toBeNull();
});

it('adds nothing on the second tap of a double tap on Check page', async () => {
  await choosePhotos(['Cars are', 'useful.']);
  await pressGuardedButton('Check page 2');

  await pressButton('Add to essay');

  expect(screen.getByLabelText('Scanned text')).toHaveTextContent('useful.');
});

it('adds several pages in order', async () => {
  await choosePhotos(['Cars are', 'useful.']);

  await pressGuardedButton('Check page 2');
  await pressGuardedButton('Add to essay');

  expect(await screen.findByLabelText('Essay')).toHaveTextContent('Cars are useful.');
});

it('gives the essay only the corrected text', async () => {
  await choosePhotos(['Modem cities grovv.']);

  await userEvent.paste(await screen.findByLabelText('Scanned text'), 'Modern cities grow.');
  await pressGuardedButton('Add to essay');

  expect(await screen.findByLabelText('Essay')).toHaveTextContent('Modern cities grow.');
});

it('deletes the photos after the import', async () => {
  await choosePhotos(['Cities grow.']);

  await pressGuardedButton('Add to essay');

  await waitFor(() => expect(services.deleteCachedPhotos).toHaveBeenCalledTimes(1));
});

it('replaces the text of a retaken page', async () => {
  await choosePhotos(['First try.']);

  await pressButton('Retake');
  pickPhotos.mockResolvedValue(['Second try.']);
  await pressButton('Choose from gallery');

  expect(await screen.findByLabelText('Scanned text')).toHaveTextContent('Second try.');
});

it('asks before a rotation discards corrected text', async () => {
  await choosePhotos(['Cities grovv.']);
  await userEvent.paste(await screen.findByLabelText('Scanned text'), 'Cities grow.');

  await pressButton('Rotate');

  expect(screen.getByRole('heading', { name: 'Rotate this page?' })).toBeOnTheScreen();
});

it('asks before leaving discards the scan', async () => {
  await choosePhotos(['Cities grow.']);

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Discard this scan?' })).toBeOnTheScreen();
});

describeOnAndroid('the back action', () => {
  it.each(['Retake', 'Add page'])('returns from %s to the review', async (buttonName) => {
    await choosePhotos(['Cities grow.']);
    await pressButton(buttonName);

    await pressAndroidBack();

    expect(screen.getByLabelText('Scanned text')).toHaveTextContent('Cities grow.');
  });

  it('asks before it discards the scan', async () => {
    await choosePhotos(['Cities grow.']);

    await pressAndroidBack();

    expect(screen.getByRole('heading', { name: 'Discard this scan?' })).toBeOnTheScreen();
  });
});

it.each([
  ['a photo with no text', [' '], {}, 'No text recognised, try better light.'],
  ['11 photos', Array(11).fill('Text.'), {}, /up to 10 pages/],
  [
    'text longer than the draft can take',
    ['Cities grow.'],
    { remainingLength: 10 },
    /2 characters too long/,
  ],
])('explains %s', async (_description, uris, options, expectedMessage) => {
  await choosePhotos(uris, options);

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});
