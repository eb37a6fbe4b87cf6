import { AppState, type AppStateStatus } from 'react-native';

import {
  BACKGROUND_TIMEOUT_MS,
  IDLE_TIMEOUT_MS,
  type IdleTimer,
  startIdleTimer,
} from './idleTimer';

const onTimeout = jest.fn();
let timer: IdleTimer;

function setAppState(appState: AppStateStatus) {
  jest.mocked(AppState.addEventListener).mock.lastCall![1](appState);
}

beforeEach(() => {
  jest.useFakeTimers();
  onTimeout.mockClear();
  timer = startIdleTimer(onTimeout);
});
afterEach(() => {
  timer.stop();
  jest.useRealTimers();
});

test('activity postpones the idle timeout', () => {
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);
  timer.recordActivity();
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(onTimeout).not.toHaveBeenCalled();
});

test('setting the clock back does not postpone the idle timeout', () => {
  jest.setSystemTime(Date.now() - IDLE_TIMEOUT_MS / 2);
  jest.advanceTimersByTime(IDLE_TIMEOUT_MS);

  expect(onTimeout).toHaveBeenCalled();
});

test.each([
  [BACKGROUND_TIMEOUT_MS - 1, 0],
  [BACKGROUND_TIMEOUT_MS, 1],
])('%i ms suspended in the background causes %i timeouts', (durationMs, expectedCount) => {
  setAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  setAppState('active');

  expect(onTimeout).toHaveBeenCalledTimes(expectedCount);
});
