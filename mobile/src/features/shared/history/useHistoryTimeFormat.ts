import { daySchema } from '@loafbook/core/schemas';

import { useDateFormat } from '../useDateFormat';

/** Returns a formatter for a history's time, which is an Instant or a Day. */
export function useHistoryTimeFormat(): (time: string) => string {
  const { formatDayRange, formatFullInstant } = useDateFormat();
  return (time) =>
    daySchema.safeParse(time).success
      ? formatDayRange({ from: time, to: time })
      : formatFullInstant(time);
}
