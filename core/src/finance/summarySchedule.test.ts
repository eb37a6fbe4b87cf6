import { listDueSummaryDays } from './summarySchedule';

const schedule = {
  timeZone: 'Africa/Lagos',
  hour: 20,
  startDay: '2026-03-02',
  lastQueuedDay: null,
};

it.each([
  ['nothing before the local hour', {}, '2026-03-02T18:59', []],
  ['today from the local hour', {}, '2026-03-02T19:00', ['2026-03-02']],
  [
    'the local day in a zone behind UTC',
    { timeZone: 'America/New_York' },
    '2026-03-03T01:00',
    ['2026-03-02'],
  ],
  ['no day that is queued', { lastQueuedDay: '2026-03-02' }, '2026-03-03T08:00', []],
  ['each day missed in an outage', {}, '2026-03-04T08:00', ['2026-03-02', '2026-03-03']],
  ['no day on which the mail was off', { lastQueuedDay: '2026-02-20' }, '2026-03-02T08:00', []],
])('lists %s', (_name, overrides, utcTime, expected) => {
  expect(listDueSummaryDays({ ...schedule, ...overrides }, `${utcTime}:00.000Z`)).toEqual(expected);
});

it('lists no day older than a week', () => {
  expect(listDueSummaryDays(schedule, '2026-04-20T08:00:00.000Z')[0]).toBe('2026-04-13');
});
