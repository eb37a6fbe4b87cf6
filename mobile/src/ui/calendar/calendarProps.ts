import type { Day, DayRange } from '@loafbook/core/calendar';

/** Both limits are inclusive. */
export interface DayLimits {
  minDay?: Day;
  maxDay?: Day;
}

export interface CalendarProps extends DayLimits {
  /** The current day, which may differ from the device's. */
  today: Day;
  selection: DayRange | null;
  onDayPress: (day: Day) => void;
}
