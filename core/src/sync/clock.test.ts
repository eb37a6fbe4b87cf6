import { HOUR_MS, MINUTE_MS, toInstant } from '../calendar';
import { correctRecordTime } from './clock';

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
