// Months, and the day ranges that date pickers offer.
import { DateTime } from 'luxon';

import { addDays, countDays, getUtcDate, toInstant, type Day, type DayRange } from './calendar';

/** Returns the first day of the month that is `monthOffset` months after that of `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  const month = DateTime.fromISO(day, { zone: 'utc' })
    .startOf('month')
    .plus({ months: monthOffset });
  return getUtcDate(toInstant(month.toMillis()));
}

const PRESET_RANGES = {
  today: (today) => ({ from: today, to: today }),
  yesterday: (today) => ({ from: addDays(today, -1), to: addDays(today, -1) }),
  last7Days: (today) => ({ from: addDays(today, -6), to: today }),
  thisMonth: (today) => ({ from: getMonthStart(today), to: today }),
  lastMonth: (today) => ({ from: getMonthStart(today, -1), to: addDays(getMonthStart(today), -1) }),
} satisfies Record<string, (today: Day) => DayRange>;

type RangePreset = keyof typeof PRESET_RANGES;

export const RANGE_PRESETS = Object.keys(PRESET_RANGES) as RangePreset[];

export function getPresetRange(preset: RangePreset, today: Day): DayRange {
  return PRESET_RANGES[preset](today);
}

export function findPreset(range: DayRange, today: Day): RangePreset | undefined {
  return RANGE_PRESETS.find((preset) => {
    const { from, to } = getPresetRange(preset, today);
    return from === range.from && to === range.to;
  });
}

/** Returns the range between two days given in either order. */
export function createDayRange(day: Day, otherDay: Day): DayRange {
  return day <= otherDay ? { from: day, to: otherDay } : { from: otherDay, to: day };
}

export function getMonthRange(day: Day): DayRange {
  return { from: getMonthStart(day), to: addDays(getMonthStart(day, 1), -1) };
}

/** Returns the previous month for a whole month, and otherwise as many days as `range` has. */
export function getPreviousRange(range: DayRange): DayRange {
  const to = addDays(range.from, -1);
  const month = getMonthRange(range.from);
  if (range.from === month.from && range.to === month.to) return getMonthRange(to);
  return { from: addDays(range.from, -countDays(range)), to };
}

export interface SplitDayRange {
  /** Empty, with `from` after `to`, if every day is older. */
  recent: DayRange;
  older: DayRange | null;
}

export function splitDayRange({ from, to }: DayRange, firstRecentDay: Day): SplitDayRange {
  if (from >= firstRecentDay) return { recent: { from, to }, older: null };
  return {
    recent: { from: firstRecentDay, to },
    older: { from, to: to < firstRecentDay ? to : addDays(firstRecentDay, -1) },
  };
}
