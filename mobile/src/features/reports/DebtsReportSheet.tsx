// The debts report for the URL's scope.
import type { ReactElement } from 'react';

import { useDebtsResult } from './definitions/debts';
import { ReportSheet } from './ReportSheet';
import { useReportScope } from './useReportScope';

export function DebtsReportSheet(): ReactElement {
  const { scope, previousScope } = useReportScope();
  const current = useDebtsResult(scope);
  const previous = useDebtsResult(previousScope);
  return <ReportSheet name="debts" current={current} previous={previous} />;
}
