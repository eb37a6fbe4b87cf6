// Each driver's van sales, beside the results of their closed trips.
import { sumBy } from '@loafbook/core/arithmetic';
import type { Books } from '@loafbook/core/books/books';
import {
  DRIVER_MEASURES,
  mergeDriverResults,
  sumDriverResults,
  type DriverResult,
} from '@loafbook/core/distribution/driverReport';
import type { TotalsScope, TotalSum } from '@loafbook/core/finance/totalsQuery';

import { i18next } from '@/i18n';
import { useBooks } from '@/state/books';
import { useHistoryReportInputs } from '@/state/historyReport';
import { useTotals } from '@/state/totals';

import { mergeCoverage } from '../freshness';
import { rankRows, type Report, type ReportResult, type ReportRow } from '../report';

function buildReport(
  books: Books,
  results: DriverResult[],
  sellerSums: TotalSum<'sellerTotal', 'userId' | 'mode'>[],
  scope: TotalsScope
): Report | null {
  const vanSums = sellerSums.filter(({ mode }) => mode === 'van');
  const userIds = new Set([...results, ...vanSums].map(({ userId }) => userId));
  if (userIds.size === 0) return null;
  const rows = [...userIds].map((userId): ReportRow => {
    const [member] = books.findRows('member', 'userId', userId);
    const result = results.find((candidate) => candidate.userId === userId);
    return {
      key: userId,
      label: member?.name ?? '',
      value: vanSums.find((sum) => sum.userId === userId)?.revenue ?? 0,
      details: DRIVER_MEASURES.map((measure) => result?.[measure] ?? null),
      link: { pathname: '/reports/trips', params: { ...scope, driverMemberId: member?.id } },
    };
  });
  const label = i18next.t('reports.drivers.total');
  return {
    lead: {
      label,
      value: sumBy(rows, ({ value }) => value),
      format: 'money',
      link: { pathname: '/sales', params: { ...scope, mode: 'van' } },
    },
    tables: [
      {
        kind: 'ranking',
        labelHeader: i18next.t('reports.drivers.driver'),
        valueColumn: { header: label, format: 'money' },
        detailColumns: DRIVER_MEASURES.map((measure) => ({
          header: i18next.t(`reports.drivers.${measure}`),
          format: measure === 'cashShort' || measure === 'totalShort' ? 'money' : 'count',
        })),
        rows: rankRows(rows),
      },
    ],
    note: i18next.t('reports.drivers.note'),
  };
}

export function useDriversResult(scope: TotalsScope): ReportResult {
  const totals = useTotals('sellerTotal', scope, ['userId', 'mode']);
  const trips = useHistoryReportInputs('trip', scope, (api, olderScope) =>
    api.getDriverReport(olderScope)
  );
  const results = mergeDriverResults([
    ...trips.olderSummaries.flatMap(({ drivers }) => drivers),
    ...sumDriverResults(trips.recentEntries),
  ]);
  return {
    report: useBooks(buildReport, results, totals.sums, scope),
    coverage: mergeCoverage(totals, trips.coverage),
  };
}
