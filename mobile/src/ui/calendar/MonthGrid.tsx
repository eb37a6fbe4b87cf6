// One month laid out by react-native-calendars. Only a dynamic import may load this file.
import type { Day } from '@loafbook/core/calendar';
import { createContext, type ReactElement, use } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { CalendarDay } from './CalendarDay';
import type { CalendarProps } from './calendarProps';
import { WeekdayRow } from './WeekdayRow';

const MONDAY = 1;
const LIBRARY_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

// The library memoises its days, so their props travel by context.
const CalendarContext = createContext<CalendarProps | null>(null);

function DayCell({ date }: { date?: DateData }): ReactElement | null {
  const calendarProps = use(CalendarContext);
  return calendarProps && date ? <CalendarDay {...calendarProps} day={date.dateString} /> : null;
}

export function MonthGrid({
  month,
  ...calendarProps
}: CalendarProps & { month: Day }): ReactElement {
  return (
    <CalendarContext value={calendarProps}>
      <Calendar
        initialDate={month}
        firstDay={MONDAY}
        hideExtraDays
        customHeader={WeekdayRow}
        dayComponent={DayCell}
        theme={LIBRARY_THEME}
        style={styles.grid}
      />
    </CalendarContext>
  );
}

const styles = StyleSheet.create({ grid: { paddingLeft: 0, paddingRight: 0 } });
