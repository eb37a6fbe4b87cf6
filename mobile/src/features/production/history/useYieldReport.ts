// Yield for a range, without downloading its runs.
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import {
  buildYieldReport,
  listRunYields,
  mergeYieldReports,
  type YieldReport,
} from '@loafbook/core/production/yieldReport';

import type { Coverage } from '@/features/reports/freshness';
import { useHistoryReportInputs } from '@/state/historyReport';

/** `report` lacks the older runs unless `coverage` is complete. */
export function useYieldReport(scope: TotalsScope): { report: YieldReport; coverage: Coverage } {
  const { recentEntries, olderSummaries, coverage } = useHistoryReportInputs(
    'productionRun',
    scope,
    (api, olderScope) => api.getYieldReport(olderScope)
  );
  const recentReport = buildYieldReport(listRunYields(recentEntries));
  return { report: mergeYieldReports([...olderSummaries, recentReport]), coverage };
}
