// A report that is built from one kind of total, for the URL's scope.
import type { TotalKind } from '@loafbook/core/finance/tables';
import type { Dimension, TotalsScope } from '@loafbook/core/finance/totalsQuery';
import type { ReactElement } from 'react';

import { useBooks } from '@/state/books';
import { useTotals } from '@/state/totals';

import type { ReportName, ReportResult, TotalsReport } from './report';
import { ReportSheet } from './ReportSheet';
import { useReportScope } from './useReportScope';

function useTotalsResult<Kind extends TotalKind, Field extends Dimension<Kind>>(
  { kind, groupFields, buildReport }: TotalsReport<Kind, Field>,
  scope: TotalsScope
): ReportResult {
  const { sums, ...coverage } = useTotals(kind, scope, groupFields);
  const report = useBooks(buildReport, sums, scope);
  return { report: sums.length > 0 ? report : null, coverage };
}

export function TotalsReportSheet<Kind extends TotalKind, Field extends Dimension<Kind>>({
  name,
  definition,
}: {
  name: ReportName;
  definition: TotalsReport<Kind, Field>;
}): ReactElement {
  const { scope, previousScope } = useReportScope();
  const current = useTotalsResult(definition, scope);
  const previous = useTotalsResult(definition, previousScope);
  return <ReportSheet name={name} current={current} previous={previous} />;
}
