import {
  createDayRange,
  findPreset,
  getMonthStart,
  getPresetRange,
  getPreviousRange,
} from './dayRanges';

test('a month offset crosses years', () => {
  expect(getMonthStart('2025-01-31', -2)).toBe('2024-11-01');
});

test('last month includes a leap day', () => {
  expect(getPresetRange('lastMonth', '2024-03-31')).toEqual({
    from: '2024-02-01',
    to: '2024-02-29',
  });
});

test('the last 7 days include today', () => {
  expect(findPreset({ from: '2024-02-25', to: '2024-03-02' }, '2024-03-02')).toBe('last7Days');
});

test('a range is the same whichever end is given first', () => {
  expect(createDayRange('2024-03-09', '2024-03-02')).toEqual({
    from: '2024-03-02',
    to: '2024-03-09',
  });
});

test.each([
  ['2025-03-08', '2025-03-14', { from: '2025-03-01', to: '2025-03-07' }],
  ['2025-03-01', '2025-03-01', { from: '2025-02-28', to: '2025-02-28' }],
  ['2025-03-01', '2025-03-31', { from: '2025-02-01', to: '2025-02-28' }],
])('the period before %s to %s is %j', (from, to, expectedRange) => {
  expect(getPreviousRange({ from, to })).toEqual(expectedRange);
});

test('this month ends today', () => {
  expect(getPresetRange('thisMonth', '2026-03-18')).toEqual({
    from: '2026-03-01',
    to: '2026-03-18',
  });
});

test('a range keeps ends that are given in order', () => {
  expect(createDayRange('2026-03-01', '2026-03-05')).toEqual({
    from: '2026-03-01',
    to: '2026-03-05',
  });
});
