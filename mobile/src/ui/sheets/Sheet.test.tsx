import { act, render, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { BackHandler } from 'react-native';

import { ConfirmHost } from '../feedback/ConfirmHost';
import { resolveConfirmation } from '../feedback/confirmStore';
import { TextField } from '../fields/TextField';
import { Sheet } from './Sheet';

jest.mock('expo-router', () => ({
  router: { back: jest.fn(), replace: jest.fn(), canGoBack: jest.fn(() => true) },
  useIsFocused: () => true,
}));

function renderSheet({ isDirty }: { isDirty: boolean }) {
  render(
    <>
      <Sheet title="New item" isDirty={isDirty}>
        <TextField label="Name" />
      </Sheet>
      <ConfirmHost />
    </>
  );
}

const pressButton = (name: string) => userEvent.press(screen.getByRole('button', { name }));

beforeEach(() => {
  resolveConfirmation(false);
  jest.clearAllMocks();
});

test('a clean sheet closes without confirmation', async () => {
  renderSheet({ isDirty: false });
  await pressButton('Close');
  expect(router.back).toHaveBeenCalledTimes(1);
});

test('a sheet with no route beneath it closes to the root path', async () => {
  jest.mocked(router.canGoBack).mockReturnValueOnce(false);
  renderSheet({ isDirty: false });
  await pressButton('Close');
  expect(router.replace).toHaveBeenCalledWith('/');
});

test('a dirty sheet stays open when the confirmation is cancelled', async () => {
  renderSheet({ isDirty: true });
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(router.back).not.toHaveBeenCalled();
});

test('a dirty sheet closes when the discard is confirmed', async () => {
  renderSheet({ isDirty: true });
  await pressButton('Close');
  await pressButton('Discard');
  expect(router.back).toHaveBeenCalledTimes(1);
});

test('the hardware back button requests confirmation on a dirty sheet', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderSheet({ isDirty: true });
  const handleBackPress = addListener.mock.lastCall?.[1] as () => void;
  act(() => {
    handleBackPress();
  });
  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
