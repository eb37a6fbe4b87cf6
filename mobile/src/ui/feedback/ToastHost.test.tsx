import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { ToastHost } from './ToastHost';
import { hideToast, queueToast, showToast } from './toastStore';

beforeEach(() => {
  jest.useFakeTimers();
  hideToast();
  render(<ToastHost />);
});

test('a new toast replaces the previous one', () => {
  act(() => showToast('First toast'));
  act(() => showToast('Second toast'));
  expect(screen.getByText(/toast/)).toHaveTextContent('Second toast');
});

test('a toast is announced to screen readers', () => {
  act(() => showToast('Saved.'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved.');
});

test('the undo button calls onUndo', () => {
  const onUndo = jest.fn();
  act(() => showToast('Removed.', { onUndo }));
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a queued toast waits for the current one to expire', () => {
  act(() => showToast('First toast', { onUndo: jest.fn() }));
  act(() => queueToast({ message: 'Queued toast', status: 'warning' }));
  act(() => jest.advanceTimersByTime(7000));
  expect(screen.getByText(/toast/)).toHaveTextContent('First toast');
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.getByText(/toast/)).toHaveTextContent('Queued toast');
});
