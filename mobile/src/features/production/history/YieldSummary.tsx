// Yield by recipe or by person for a range of days.
import { type DayRange } from '@loafbook/core/calendar';
import { type HistoryEntry } from '@loafbook/core/history/entries';
import { type YieldReport } from '@loafbook/core/production/yieldReport';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, VirtualList } from '@/ui';

import { useYieldReport } from './useYieldReport';
import { YieldRow } from './YieldRow';

interface YieldSummaryProps {
  range: DayRange;
  grouping: keyof YieldReport;
  header: ReactElement;
  completeEntries?: HistoryEntry<'productionRun'>[];
}

export function YieldSummary({
  range,
  grouping,
  header,
  completeEntries,
}: YieldSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { report, isLoading } = useYieldReport(range, completeEntries);
  const missingReason = isLoading ? 'loading' : 'unavailable';
  return (
    <VirtualList
      items={report?.[grouping] ?? []}
      getKey={({ id }) => id}
      renderRow={(group) => <YieldRow grouping={grouping} group={group} />}
      header={header}
      empty={<Notice message={t(`production.history.${report ? 'empty' : missingReason}`)} />}
    />
  );
}
