import { act, renderHook } from '@testing-library/react-native';

import { HIDE_DELAY_MS, SHOW_DELAY_MS, useIsCapsuleVisible } from './useIsCapsuleVisible';

const IDLE = {
  isOnline: true,
  pendingCount: 0,
  failedCount: 0,
  quarantinedCount: 0,
  isStorageFailing: false,
  clockOffsetMs: 0,
  recoveryStatus: null,
};
const SENDING = { ...IDLE, pendingCount: 1 };
const OFFLINE = { ...IDLE, isOnline: false };

const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTime(durationMs));

jest.useFakeTimers();

test('a record that is sent quickly never shows the capsule', () => {
  const { result, rerender } = renderHook(useIsCapsuleVisible, { initialProps: SENDING });
  advanceTime(SHOW_DELAY_MS - 1);
  rerender(IDLE);
  advanceTime(SHOW_DELAY_MS);
  expect(result.current).toBe(false);
});

test('a slow push shows the capsule', () => {
  const { result } = renderHook(useIsCapsuleVisible, { initialProps: SENDING });
  advanceTime(SHOW_DELAY_MS);
  expect(result.current).toBe(true);
});

test('going offline shows the capsule immediately', () => {
  const { result, rerender } = renderHook(useIsCapsuleVisible, { initialProps: IDLE });
  rerender(OFFLINE);
  expect(result.current).toBe(true);
});

test('the capsule hides only after sync has stayed idle', () => {
  const { result, rerender } = renderHook(useIsCapsuleVisible, { initialProps: OFFLINE });
  rerender(IDLE);
  expect(result.current).toBe(true);
  advanceTime(HIDE_DELAY_MS);
  expect(result.current).toBe(false);
});
