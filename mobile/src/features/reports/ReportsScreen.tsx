// The Reports tab: net profit for the chosen days, and the list of reports.
import { buildProfitReport } from '@loafbook/core/finance/profitReport';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOutletHeader } from '@/features/shared/useOutletHeader';
import { useFormatMoney } from '@/state/books';
import { useTotals } from '@/state/totals';
import { Icon, type IconName, LeadCard, ListCard, ListRow, Screen } from '@/ui';

import { FreshnessNotice } from './FreshnessNotice';
import type { ReportName } from './report';
import { ScopeBar } from './ScopeBar';
import { useReportScope } from './useReportScope';

const ICONS: Record<ReportName, IconName> = {
  profit: 'file-text',
  losses: 'trending-down',
  hourly: 'clock',
  trend: 'trending-up',
  products: 'award',
  revenue: 'map-pin',
  payments: 'credit-card',
  drivers: 'truck',
  yield: 'layers',
  suppliers: 'package',
  debts: 'users',
};

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { scope, setScope } = useReportScope();
  const { outletLabel, titleAction, outletPicker } = useOutletHeader({
    outletId: scope.outletId,
    onChange: (outletId) => setScope({ ...scope, outletId }),
  });
  const totals = useTotals('dailyTotal', scope);
  const { netProfit, revenue } = buildProfitReport(totals.sums);

  function openReport(name: ReportName): void {
    router.push({ pathname: '/reports/[name]', params: { name, ...scope } });
  }

  return (
    <Screen
      title={t('navigation.modules.reports')}
      overline={outletLabel ?? t('reports.overline')}
      titleAction={titleAction}
    >
      {outletPicker}
      <ScopeBar scope={scope} onChange={setScope} />
      <FreshnessNotice
        scope={scope}
        coverage={totals}
        onNarrow={(range) => setScope({ ...scope, ...range })}
      />
      {totals.status === 'complete' && (
        <LeadCard
          overline={t('reports.profit.netProfit')}
          figure={formatMoney(netProfit)}
          caption={t('reports.fromRevenue', { amount: formatMoney(revenue) })}
          trailing={<Icon name="chevron-right" />}
          onPress={() => openReport('profit')}
        />
      )}
      <ListCard>
        {(Object.keys(ICONS) as ReportName[]).map((name) => (
          <ListRow
            key={name}
            icon={ICONS[name]}
            title={t(`reports.list.${name}.title`)}
            subtitle={t(`reports.list.${name}.summary`)}
            hasChevron
            onPress={() => openReport(name)}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
