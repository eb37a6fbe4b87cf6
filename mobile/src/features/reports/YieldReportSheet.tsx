// The yield report for the URL's scope.
import type { ReactElement } from 'react';

import { useYieldResult } from './definitions/yield';
import { ReportSheet } from './ReportSheet';
import { useReportScope } from './useReportScope';

export function YieldReportSheet(): ReactElement {
  const { scope, previousScope } = useReportScope();
  const current = useYieldResult(scope);
  const previous = useYieldResult(previousScope);
  return <ReportSheet name="yield" current={current} previous={previous} />;
}
