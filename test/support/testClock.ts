// The time in tests. It runs at real speed from a fixed start, so no test depends on when it runs.

/** A Wednesday noon in Lagos, far from the end of a day, a week and a month. */
const START_TIME = '2026-03-18T12:00:00+01:00';

/** What to add to the real time to get the test time. */
export const TEST_TIME_OFFSET_MS = Date.parse(START_TIME) - Date.now();

let latestTime = 0;

/** Strictly increasing, so that records sort in the order of their creation on any machine. */
export function getTestTime() {
  latestTime = Math.max(latestTime + 1, Date.now() + TEST_TIME_OFFSET_MS);
  return latestTime;
}

/** Follows `getTestTime`, plus an offset that a test can increase. */
export function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => getTestTime() + offsetMs,
    advanceTime(durationMs: number) {
      offsetMs += durationMs;
    },
  };
}
