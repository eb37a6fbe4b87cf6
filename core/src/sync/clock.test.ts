import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from '../calendar';
import { correctRecordTime, measureClock, reviseClockSample } from './clock';

const receivedAt = Date.parse('2026-03-02T12:00:00Z');
const madeAt = receivedAt - HOUR_MS;
const times = { madeAt, sentAt: receivedAt, receivedAt, seenAt: 0 };

test('network delay leaves the time unchanged', () => {
  expect(correctRecordTime({ ...times, sentAt: receivedAt - MINUTE_MS })).toBe(toInstant(madeAt));
});

test.each([5 * HOUR_MS, -5 * HOUR_MS])('a clock that is off by %i ms is corrected', (skew) => {
  const skewedTimes = { ...times, madeAt: madeAt + skew, sentAt: receivedAt + skew };
  expect(correctRecordTime(skewedTimes)).toBe(toInstant(madeAt));
});

test('a time after arrival becomes the arrival time', () => {
  expect(correctRecordTime({ ...times, madeAt: receivedAt + 1 })).toBe(toInstant(receivedAt));
});

test('a time before the seen cursor becomes the time of that cursor', () => {
  expect(correctRecordTime({ ...times, madeAt: 0, seenAt: madeAt })).toBe(toInstant(madeAt));
});

describe('on a device', () => {
  const serverTime = Date.parse('2026-03-02T09:00:00Z');
  const YEAR_MS = 365 * DAY_MS;

  test('measureClock compares the clocks at the end of a long poll', () => {
    const finishedAt = serverTime - DAY_MS;
    const sample = measureClock({ startedAt: finishedAt - 55_000, finishedAt, serverTime });
    expect(sample).toEqual({ serverTime, offsetMs: DAY_MS });
  });

  test('measureClock ignores a response that waited for a suspended app', () => {
    const times = { startedAt: serverTime, finishedAt: serverTime + DAY_MS, serverTime };
    expect(measureClock(times)).toBeNull();
  });

  test.each([
    ['keeps the offset of a clock that ran on', DAY_MS, serverTime + DAY_MS, DAY_MS],
    ['trusts a slow clock that was corrected', YEAR_MS, serverTime + DAY_MS, 0],
    ['trusts a fast clock that was corrected', -2 * DAY_MS, serverTime + DAY_MS, 0],
    ['continues from the sample after a reset', 0, serverTime - YEAR_MS, YEAR_MS],
  ])('reviseClockSample %s', (_, offsetMs, deviceTime, expectedOffsetMs) => {
    expect(reviseClockSample({ serverTime, offsetMs }, deviceTime).offsetMs).toBe(expectedOffsetMs);
  });
});
