// Days and hours in a bakery's time zone, independent of the host's zone.
import { DateTime, IANAZone } from 'luxon';

/** UTC in the form of `Date.toISOString`, so that string order is time order. */
export type Instant = string;

/** YYYY-MM-DD in the bakery's time zone. */
export type Day = string;

/** Both ends are inclusive. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const DEFAULT_TIME_ZONE = 'Africa/Lagos';
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const OFFSET_CACHE_CAPACITY = 10_000;
/** By time zone, then by days since 1970. A lookup in Intl costs more than the rest of a sale. */
const midnightOffsets = new Map<string, Map<number, number>>();

function lookUpOffsetMs(epochMs: number, timeZone: string): number {
  return IANAZone.create(timeZone).offset(epochMs) * MINUTE_MS;
}

function getMidnightOffsetMs(epochDay: number, timeZone: string): number {
  const offsets = midnightOffsets.get(timeZone) ?? new Map<number, number>();
  let offsetMs = offsets.get(epochDay);
  if (offsetMs === undefined) {
    if (offsets.size >= OFFSET_CACHE_CAPACITY) offsets.clear();
    offsetMs = lookUpOffsetMs(epochDay * DAY_MS, timeZone);
    midnightOffsets.set(timeZone, offsets.set(epochDay, offsetMs));
  }
  return offsetMs;
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const epochDay = Math.floor(epochMs / DAY_MS);
  const offsetMs = getMidnightOffsetMs(epochDay, timeZone);
  const isConstantAllDay = offsetMs === getMidnightOffsetMs(epochDay + 1, timeZone);
  return isConstantAllDay ? offsetMs : lookUpOffsetMs(epochMs, timeZone);
}

export function isValidTimeZone(timeZone: string): boolean {
  return IANAZone.isValidZone(timeZone);
}

export function toInstant(epochMs: number): Instant {
  return new Date(epochMs).toISOString();
}

export function getLaterInstant(left: Instant, right: Instant): Instant {
  return left > right ? left : right;
}

export function getUtcDate(instant: Instant): string {
  return instant.slice(0, 10);
}

/** Returns a Date whose UTC fields show the local time in `timeZone`. */
function shiftToZone(instant: Instant, timeZone: string): Date {
  const epochMs = Date.parse(instant);
  return new Date(epochMs + getOffsetMs(epochMs, timeZone));
}

export function getLocalDay(instant: Instant, timeZone: string): Day {
  return shiftToZone(instant, timeZone).toISOString().slice(0, 10);
}

/** Formats as "2026-03-31 14:05:09", which spreadsheets read as a time in every locale. */
export function formatLocalDateTime(instant: Instant, timeZone: string): string {
  return shiftToZone(instant, timeZone).toISOString().slice(0, 19).replace('T', ' ');
}

export function getLocalHour(instant: Instant, timeZone: string): number {
  return shiftToZone(instant, timeZone).getUTCHours();
}

export function getDayStart(day: Day, timeZone: string): Instant {
  return toInstant(DateTime.fromISO(day, { zone: timeZone }).toMillis());
}

export function addDays(day: Day, dayCount: number): Day {
  return getUtcDate(toInstant(Date.parse(day) + dayCount * DAY_MS));
}

/** Monday is 1 and Sunday is 7. */
export function getIsoWeekday(day: Day): number {
  return new Date(day).getUTCDay() || 7;
}

export function countDays({ from, to }: DayRange): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS + 1;
}

export function listDays(range: DayRange): Day[] {
  return Array.from({ length: countDays(range) }, (_, index) => addDays(range.from, index));
}

export function isDayInRange(day: Day, range: DayRange): boolean {
  return day >= range.from && day <= range.to;
}

// For this locale Luxon uses its own month and weekday names instead of the phone's.
const FORMAT_OPTIONS = { zone: 'utc', locale: 'en-US' };

const DAY_FORMATS = {
  weekday: 'cccc',
  shortWeekday: 'ccc',
  dayOfMonth: 'd',
  month: 'LLL yyyy',
  short: 'd LLL',
  withWeekday: 'ccc d LLL',
  withYear: 'd LLL yyyy',
} as const;

export function formatDay(day: Day, format: keyof typeof DAY_FORMATS): string {
  return DateTime.fromISO(day, FORMAT_OPTIONS).toFormat(DAY_FORMATS[format]);
}

/** Formats as "5:10 am". */
export function formatTime(instant: Instant, timeZone: string): string {
  const localTime = DateTime.fromJSDate(shiftToZone(instant, timeZone), FORMAT_OPTIONS);
  return localTime.toFormat('h:mm a').toLowerCase();
}
