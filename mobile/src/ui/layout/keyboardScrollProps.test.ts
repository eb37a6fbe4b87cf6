import { type HostInstance, type LayoutChangeEvent, TextInput } from 'react-native';

import { KEYBOARD_SCROLL_PROPS } from './keyboardScrollProps';

/** The viewport spans 100 to 400 in the window, and is scrolled by 20. Returns its `scrollTo`. */
function emitLayout(inputBounds: { top: number; bottom: number }, containsInput = true) {
  const input = { getBoundingClientRect: () => inputBounds } as HostInstance;
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input);
  const scrollView = {
    contains: () => containsInput,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
    scrollTop: 20,
    scrollTo: jest.fn(),
  };
  KEYBOARD_SCROLL_PROPS.onLayout!({ currentTarget: scrollView } as unknown as LayoutChangeEvent);
  return scrollView.scrollTo;
}

test('scrolls an input beneath the viewport into view, with a margin of 30', () => {
  expect(emitLayout({ top: 450, bottom: 500 })).toHaveBeenCalledWith({ y: 150, animated: false });
});

test('keeps the top of an input that is taller than the viewport in view', () => {
  expect(emitLayout({ top: 150, bottom: 600 })).toHaveBeenCalledWith({ y: 70, animated: false });
});

test('does not scroll for an input that is already visible', () => {
  expect(emitLayout({ top: 150, bottom: 200 })).not.toHaveBeenCalled();
});

test('does not scroll for an input in another view', () => {
  expect(emitLayout({ top: 450, bottom: 500 }, false)).not.toHaveBeenCalled();
});
