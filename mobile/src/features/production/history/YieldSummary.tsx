// Yield by recipe or by person for a range of days.
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { type YieldReport } from '@loafbook/core/production/yieldReport';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, VirtualList } from '@/ui';

import { useYieldReport } from './useYieldReport';
import { YieldRow } from './YieldRow';

interface YieldSummaryProps {
  scope: TotalsScope;
  grouping: keyof YieldReport;
  header: ReactElement;
}

export function YieldSummary({ scope, grouping, header }: YieldSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { report, coverage } = useYieldReport(scope);
  const { status } = coverage;
  return (
    <VirtualList
      items={status === 'complete' ? report[grouping] : []}
      getKey={({ id }) => id}
      renderRow={(group) => <YieldRow grouping={grouping} group={group} />}
      header={header}
      empty={
        <Notice message={t(`production.history.${status === 'complete' ? 'empty' : status}`)} />
      }
    />
  );
}
