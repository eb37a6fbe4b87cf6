// What every insight rule shares. Rules read only rows that a device holds, so they work offline.
import { addDays, type Day, type DayRange } from '../calendar';
import type { Money } from '../money';

export const WEEK_DAYS = 7;

/** Each rule adds its evidence, and the id of the row to act on. */
export interface BaseInsight<Kind extends string> {
  kind: Kind;
  /** The money at stake in a problem, or the sales behind a pattern. */
  amount: Money;
}

/** Leaves out `today`, because an unfinished day would favour its early hours. */
export function getPastWeek(today: Day): DayRange {
  return { from: addDays(today, -WEEK_DAYS), to: addDays(today, -1) };
}
