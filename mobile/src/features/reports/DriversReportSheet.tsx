// The drivers report for the URL's scope.
import type { ReactElement } from 'react';

import { useDriversResult } from './definitions/drivers';
import { ReportSheet } from './ReportSheet';
import { useReportScope } from './useReportScope';

export function DriversReportSheet(): ReactElement {
  const { scope, previousScope } = useReportScope();
  const current = useDriversResult(scope);
  const previous = useDriversResult(previousScope);
  return <ReportSheet name="drivers" current={current} previous={previous} />;
}
