// The debts report, which describes the present and so has no scope.
import type { ReactElement } from 'react';

import { useBooks, useToday } from '@/state/books';

import { buildDebtsReport } from './definitions/debts';
import { ReportSheet } from './ReportSheet';

export function DebtsReportSheet(): ReactElement {
  const report = useBooks(buildDebtsReport, useToday());
  return <ReportSheet name="debts" current={{ report, coverage: { status: 'complete' } }} />;
}
