// Yield for a range, without downloading its runs.
import { type DayRange } from '@loafbook/core/calendar';
import { type HistoryEntry } from '@loafbook/core/history/entries';
import {
  buildYieldReport,
  type YieldReport,
  listRunYields,
} from '@loafbook/core/production/yieldReport';

import { useServerQuery } from '@/state/serverData';

/** Sums `completeEntries` if the caller has every run in `range`. Otherwise the server sums them. */
export function useYieldReport(
  range: DayRange,
  completeEntries?: HistoryEntry<'productionRun'>[]
): { report: YieldReport | undefined; isLoading: boolean } {
  const { data, isLoading } = useServerQuery(`yield:${range.from}:${range.to}`, (api) =>
    api.getYieldReport(range)
  );
  return {
    report: completeEntries ? buildYieldReport(listRunYields(completeEntries)) : data,
    isLoading,
  };
}
