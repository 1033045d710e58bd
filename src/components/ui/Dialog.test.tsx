import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { Dialog } from './Dialog';

async function renderDialog({ isLoading = false } = {}) {
  const onClose = jest.fn();
  const action = { label: 'Delete', onPress: jest.fn(), isLoading };
  await renderAsync(<Dialog title="Delete this essay?" action={action} onClose={onClose} />);
  return { onClose };
}

it('closes the keyboard when it opens', async () => {
  jest.spyOn(Keyboard, 'dismiss');

  await renderDialog();

  expect(Keyboard.dismiss).toHaveBeenCalledTimes(1);
});

describe.each([
  ["Android's back button", 'requestClose'],
  ["VoiceOver's escape gesture", 'accessibilityEscape'],
])('%s', (_description, eventName) => {
  it('closes the dialog', async () => {
    const { onClose } = await renderDialog();

    await fireEventAsync(screen.getByRole('heading'), eventName);

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('is ignored while the action is loading', async () => {
    const { onClose } = await renderDialog({ isLoading: true });

    await fireEventAsync(screen.getByRole('heading'), eventName);

    expect(onClose).not.toHaveBeenCalled();
  });
});
