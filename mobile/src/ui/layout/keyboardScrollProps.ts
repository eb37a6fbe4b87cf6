// The props of every vertical scroll view that can contain a text input.
import {
  type HostInstance,
  type LayoutChangeEvent,
  Platform,
  type ScrollView,
  type ScrollViewProps,
  TextInput,
} from 'react-native';

import { spacing } from '@/theme';

/** Leaves room for the field's hint or error. */
const INPUT_BOTTOM_MARGIN = spacing.xxl;

/** A phone reveals an input when it takes focus, which is before the keyboard shrinks the view. */
function revealFocusedInput(event: LayoutChangeEvent): void {
  // A ScrollView's ref is its host instance, so the event's target has both sets of methods.
  const scrollView = event.currentTarget as HostInstance & ScrollView;
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView.contains(input)) return;

  const viewport = scrollView.getBoundingClientRect();
  const { top, bottom } = input.getBoundingClientRect();
  const hiddenHeight = bottom + INPUT_BOTTOM_MARGIN - viewport.bottom;
  const distance = Math.min(hiddenHeight, top - viewport.top);
  if (distance > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distance, animated: false });
}

export const KEYBOARD_SCROLL_PROPS = {
  // By default the first tap on a button only closes the keyboard.
  keyboardShouldPersistTaps: 'handled',
  // A browser keeps the focused input in view itself.
  onLayout: Platform.OS === 'web' ? undefined : revealFocusedInput,
} satisfies ScrollViewProps;
