// Which days' summaries are due to be mailed.
import { addDays, getLocalDay, getLocalHour, listDays, type Day, type Instant } from '../calendar';

const MAX_SUMMARY_AGE_DAYS = 7;

export interface SummarySchedule {
  timeZone: string;
  hour: number;
  startDay: Day;
  lastQueuedDay: Day | null;
}

/** A summary for an earlier day is neither queued after an outage nor retried. */
export function getOldestSummaryDay(now: Instant, timeZone: string): Day {
  return addDays(getLocalDay(now, timeZone), -MAX_SUMMARY_AGE_DAYS);
}

export function listDueSummaryDays(
  { timeZone, hour, startDay, lastQueuedDay }: SummarySchedule,
  now: Instant
): Day[] {
  const today = getLocalDay(now, timeZone);
  const to = getLocalHour(now, timeZone) >= hour ? today : addDays(today, -1);
  return listDays({ from: getOldestSummaryDay(now, timeZone), to }).filter(
    (day) => day >= startDay && (lastQueuedDay === null || day > lastQueuedDay)
  );
}
