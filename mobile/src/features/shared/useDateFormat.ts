import { addDays, formatDay, formatTime, getLocalDay } from '@loafbook/core/calendar';
import type { Day, DayRange, Instant } from '@loafbook/core/calendar';
import { useTranslation } from 'react-i18next';

import { useBakery, useToday } from '@/state/books';

export interface DateFormat {
  /** "Today", "Yesterday", "Mon 2 Mar" or "2 Mar 2025". */
  formatRelativeDay: (day: Day) => string;
  /** "Today, 5:10 am". */
  formatInstant: (instant: Instant) => string;
  /** "2 Mar 2025" or "2 Mar 2025 to 9 Mar 2025". */
  formatDayRange: (range: DayRange) => string;
  /** "2 Mar 2025, 5:10 am". */
  formatFullInstant: (instant: Instant) => string;
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const { timeZone } = useBakery();
  const today = useToday();

  function formatRelativeDay(day: Day): string {
    if (day === today) return t('dates.today');
    if (day === addDays(today, -1)) return t('dates.yesterday');
    const isThisYear = day.slice(0, 4) === today.slice(0, 4);
    return formatDay(day, isThisYear ? 'withWeekday' : 'withYear');
  }

  function formatDayAndTime(instant: Instant, formatDayPart: (day: Day) => string): string {
    return t('dates.dayAndTime', {
      day: formatDayPart(getLocalDay(instant, timeZone)),
      time: formatTime(instant, timeZone),
    });
  }

  function formatDayRange(range: DayRange): string {
    const from = formatDay(range.from, 'withYear');
    const to = formatDay(range.to, 'withYear');
    return from === to ? from : t('dates.range.fromTo', { from, to });
  }

  return {
    formatDayRange,
    formatRelativeDay,
    formatInstant: (instant) => formatDayAndTime(instant, formatRelativeDay),
    formatFullInstant: (instant) => formatDayAndTime(instant, (day) => formatDay(day, 'withYear')),
  };
}
