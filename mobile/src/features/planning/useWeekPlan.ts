// The plan for the next days, with the member's own adjustments.
import { getLocalHour, type Day } from '@loafbook/core/calendar';
import { buildBakePlan, type DayPlan } from '@loafbook/core/planning/bakePlan';
import { useMemo } from 'react';
import { z } from 'zod';

import { useBakery, useBooks, useToday } from '@/state/books';
import { useCurrentTime } from '@/state/clock';
import { defineMemberValue, updateMemberValue, useMemberValue } from '@/state/memberValues';

import { useSalesHistory, type SalesHistory } from './useSalesHistory';

const adjustmentsValue = defineMemberValue(
  'planAdjustments',
  z.record(z.string(), z.record(z.string(), z.number())),
  {}
);

interface WeekPlan {
  dayPlans: DayPlan[];
  historyStatus: SalesHistory['status'];
  setAdjustment: (day: Day, itemId: string, units: number) => void;
}

export function useWeekPlan(): WeekPlan {
  const today = useToday();
  const hour = getLocalHour(useCurrentTime(), useBakery().timeZone);
  const { history, status } = useSalesHistory();
  const adjustments = useMemberValue(adjustmentsValue);
  const input = useMemo(
    () => ({ today, hour, history, adjustments }),
    [today, hour, history, adjustments]
  );

  function setAdjustment(day: Day, itemId: string, units: number): void {
    updateMemberValue(adjustmentsValue, (current) => {
      const unexpiredEntries = Object.entries(current).filter(([entryDay]) => entryDay >= today);
      return {
        ...Object.fromEntries(unexpiredEntries),
        [day]: { ...current[day], [itemId]: units },
      };
    });
  }

  return { dayPlans: useBooks(buildBakePlan, input), historyStatus: status, setAdjustment };
}
