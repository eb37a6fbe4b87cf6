import {
  addDays,
  formatDay,
  formatLocalDateTime,
  formatTime,
  getDayStart,
  getLocalDay,
  getLocalHour,
  DAY_MS,
  isDayInRange,
  toInstant,
} from './calendar';

test('23:30 UTC is already the next day in Lagos', () => {
  expect(getLocalDay('2026-03-01T23:30:00.000Z', 'Africa/Lagos')).toBe('2026-03-02');
});

test('the local hour follows a daylight saving change', () => {
  const instants = ['2026-03-29T00:59:00.000Z', '2026-03-29T01:00:00.000Z'];
  expect(instants.map((instant) => getLocalHour(instant, 'Europe/London'))).toEqual([0, 2]);
});

test('local hours stay correct after the offset cache overflows', () => {
  const midnights = Array.from({ length: 10_100 }, (_, index) => toInstant(index * DAY_MS));
  const localHours = midnights.map((midnight) => getLocalHour(midnight, 'Africa/Lagos'));
  expect(new Set(localHours)).toEqual(new Set([1]));
});

test('a day starts at local midnight', () => {
  expect(getDayStart('2026-03-02', 'Africa/Lagos')).toBe('2026-03-01T23:00:00.000Z');
});

test('addDays crosses a leap day', () => {
  expect(addDays('2020-03-01', -1)).toBe('2020-02-29');
});

test.each([
  ['2026-03-01', false],
  ['2026-03-02', true],
  ['2026-03-03', true],
  ['2026-03-04', false],
])('isDayInRange of %s in 2 to 3 March is %p', (day, expected) => {
  expect(isDayInRange(day, { from: '2026-03-02', to: '2026-03-03' })).toBe(expected);
});

test('formatDay puts the day before the month', () => {
  expect(formatDay('2026-03-02', 'withWeekday')).toBe('Mon 2 Mar');
});

test("formatTime uses the bakery's zone", () => {
  expect(formatTime('2026-03-02T16:30:00.000Z', 'Africa/Lagos')).toBe('5:30 pm');
});

test("an exported time is the bakery's local time", () => {
  expect(formatLocalDateTime('2026-03-31T23:05:09.000Z', 'Africa/Lagos')).toBe(
    '2026-04-01 00:05:09'
  );
});
