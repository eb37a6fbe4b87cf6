import { act, render, screen, within } from '@testing-library/react-native';
import { Keyboard, Modal, Platform } from 'react-native';

import { hideToast, showToast } from '../feedback/toastStore';
import { WindowCover } from '../layout/WindowCover';
import { Text } from '../text/Text';
import { PickerModal } from './PickerModal';

function CoveredPicker({ isCovered }: { isCovered: boolean }) {
  return (
    <>
      <PickerModal title="Item" onClose={jest.fn()}>
        <Text>Flour</Text>
      </PickerModal>
      {isCovered && <WindowCover label="Locked">{null}</WindowCover>}
    </>
  );
}

const queryOption = () => screen.queryByText('Flour', { includeHiddenElements: true });

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'android');
});

afterEach(() => act(hideToast));

test('an open picker is hidden on Android while the window is covered', () => {
  render(<CoveredPicker isCovered={false} />);
  screen.rerender(<CoveredPicker isCovered />);
  expect(queryOption()).toBeNull();
});

test('the picker is shown again when the cover is removed', () => {
  render(<CoveredPicker isCovered />);
  screen.rerender(<CoveredPicker isCovered={false} />);
  expect(queryOption()).toBeOnTheScreen();
});

test("a toast is drawn in the picker's window on Android", () => {
  render(<CoveredPicker isCovered={false} />);
  act(() => showToast('Saved.'));
  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved.')).toBeOnTheScreen();
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('a picker is shown without a Modal', () => {
    render(<CoveredPicker isCovered={false} />);
    expect(queryOption()).toBeOnTheScreen();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('opening a picker dismisses the keyboard', () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
    render(<CoveredPicker isCovered={false} />);
    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});
