import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen, userEvent } from '@testing-library/react-native';
import { speak, stop } from 'expo-speech';

import { LecturePlayer } from './LecturePlayer';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const LECTURE = 'Soil is heavy. Roofs are windy.';
const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', { name }));
}

function listSpokenTexts() {
  return speak.mock.calls.map(([text]) => text);
}

function emitSpeechEvent(callbackName) {
  const [, options] = speak.mock.lastCall;
  return act(async () => options[callbackName]());
}

beforeEach(async () => {
  jest.useFakeTimers();
  speak.mockClear();
  stop.mockClear();
  await renderAsync(
    <NavigationContainer ref={navigationRef}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Lecture">{() => <LecturePlayer lecture={LECTURE} />}</Stack.Screen>
        <Stack.Screen name="Other">{() => null}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
});

describe('the transcript', () => {
  it('is hidden at first', () => {
    expect(screen.queryByText(LECTURE)).toBeNull();
  });

  it('is shown on request', async () => {
    await pressButton('Show transcript');

    expect(screen.getByText(LECTURE)).toBeOnTheScreen();
  });
});

describe('playback', () => {
  beforeEach(() => pressButton('Play lecture'));

  it('speaks one sentence after another', async () => {
    await emitSpeechEvent('onDone');

    expect(listSpokenTexts()).toEqual(['Soil is heavy.', 'Roofs are windy.']);
  });

  it('resumes at the sentence that was paused', async () => {
    await emitSpeechEvent('onDone');
    await pressButton('Pause lecture');
    await pressButton('Play lecture');

    expect(listSpokenTexts()).toEqual(['Soil is heavy.', 'Roofs are windy.', 'Roofs are windy.']);
  });

  it('ignores a sentence that ends after the pause', async () => {
    await pressButton('Pause lecture');
    await emitSpeechEvent('onDone');

    expect(listSpokenTexts()).toEqual(['Soil is heavy.']);
  });

  it('restarts from the first sentence after the end', async () => {
    await emitSpeechEvent('onDone');
    await emitSpeechEvent('onDone');
    await pressButton('Play lecture');

    expect(listSpokenTexts()).toEqual(['Soil is heavy.', 'Roofs are windy.', 'Soil is heavy.']);
  });

  it('stops when another screen opens', async () => {
    await act(async () => navigationRef.navigate('Other'));

    expect(stop).toHaveBeenCalledTimes(1);
  });

  it('stops when the player is unmounted', async () => {
    await screen.unmountAsync();

    expect(stop).toHaveBeenCalledTimes(1);
  });

  it('points to the transcript when speech fails', async () => {
    await emitSpeechEvent('onError');

    expect(screen.getByRole('alert')).toHaveTextContent(/read the transcript/);
  });
});
