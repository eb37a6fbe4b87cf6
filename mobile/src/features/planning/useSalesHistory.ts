// Daily sales by product. The last complete copy stays on the device, so the plan works offline.
import {
  excludeOrderedUnits,
  getHistoryRange,
  sumUnits,
  type DailySales,
} from '@loafbook/core/planning/forecast';
import { useEffect, useMemo } from 'react';
import { z } from 'zod';

import { useToday } from '@/state/books';
import { defineMemberValue, getMemberValue, updateMemberValue } from '@/state/memberValues';
import { useTotals } from '@/state/totals';

const cachedHistoryValue = defineMemberValue(
  'planSalesHistory',
  z.array(z.object({ day: z.string(), itemId: z.string(), units: z.number() })).nullable(),
  null
);

export interface SalesHistory {
  history: DailySales[];
  /** While `loading` or `unavailable`, `history` has only the days that every device holds. */
  status: 'complete' | 'cached' | 'loading' | 'unavailable';
}

/** Skips an unchanged history, because each of today's sales would otherwise rewrite it. */
function cacheHistory(history: DailySales[]): void {
  const cached = getMemberValue(cachedHistoryValue);
  if (cached?.length === history.length && sumUnits(cached) === sumUnits(history)) return;
  updateMemberValue(cachedHistoryValue, () => history);
}

export function useSalesHistory(): SalesHistory {
  const today = useToday();
  const { from } = getHistoryRange(today);
  const scope = { from, to: today };
  const { sums, status, firstDeviceDay } = useTotals('productTotal', scope, ['day', 'itemId']);

  const result = useMemo((): SalesHistory => {
    const history = excludeOrderedUnits(sums);
    const cached = status === 'complete' ? null : getMemberValue(cachedHistoryValue);
    if (!cached) return { history, status };
    const olderHistory = cached.filter(({ day }) => day >= from && day < firstDeviceDay);
    return { history: [...olderHistory, ...history], status: 'cached' };
  }, [sums, status, from, firstDeviceDay]);

  useEffect(() => {
    if (result.status === 'complete') cacheHistory(result.history.filter(({ day }) => day < today));
  }, [result, today]);
  return result;
}
