// Today's figures for Owners and Managers. Until the first sale, it leads with the next setup step.
import { formatDay, getLocalHour } from '@loafbook/core/calendar';
import { buildDaySummary } from '@loafbook/core/finance/daySummary';
import { getSetupProgress } from '@loafbook/core/team/setupProgress';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery, useBooks, useFormatMoney, useToday } from '@/state/books';
import { useCurrentTime } from '@/state/clock';
import { FactTile, Row, Screen } from '@/ui';

import { TopInsights } from '../insights/TopInsights';
import { ReviewLink } from '../review/ReviewLink';
import { joinDetails } from '../shared/names';
import { useOutletHeader } from '../shared/useOutletHeader';
import { BestSellerList } from './BestSellerList';
import { CustomerLinks } from './CustomerLinks';
import { NextStepCard } from './NextStepCard';
import { OperationTiles } from './OperationTiles';
import { ReadyProductLink } from './ReadyProductLink';
import { RevenueCard } from './RevenueCard';
import { SetupChecklist } from './SetupChecklist';

const CASH_FIGURES = ['netCash', 'expenses'] as const;

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const bakery = useBakery();
  const today = useToday();
  const [outletId, setOutletId] = useState<string>();
  const hour = getLocalHour(useCurrentTime(), bakery.timeZone);
  const summary = useBooks(buildDaySummary, today, hour, outletId);
  const setupProgress = useBooks(getSetupProgress, today);
  const { outletLabel, titleAction, outletPicker } = useOutletHeader({
    outletId,
    onChange: setOutletId,
  });

  function openProfit(): void {
    router.navigate({
      pathname: '/reports/[name]',
      params: { name: 'profit', from: today, to: today, outletId },
    });
  }

  function openExpenses(): void {
    router.navigate({ pathname: '/expenses', params: { outletId } });
  }

  return (
    <Screen
      title={t('dates.today')}
      overline={joinDetails(formatDay(today, 'weekday'), outletLabel ?? bakery.name)}
      titleAction={titleAction}
    >
      {outletPicker}
      {setupProgress && !setupProgress.sale ? (
        <>
          <NextStepCard progress={setupProgress} />
          <ReadyProductLink />
          <Row>
            <FactTile
              label={t('dashboard.revenue')}
              value={formatMoney(summary.profit.revenue)}
              onPress={openProfit}
            />
          </Row>
        </>
      ) : (
        <RevenueCard day={today} summary={summary} onPress={openProfit} />
      )}
      <Row gap="md">
        {CASH_FIGURES.map((name) => (
          <FactTile
            key={name}
            label={t(`dashboard.${name}`)}
            value={formatMoney(summary.profit[name])}
            valueColor={summary.profit[name] < 0 ? 'red' : undefined}
            caption={
              summary.previousProfit &&
              t('dashboard.comparison.wholeDay', {
                amount: formatMoney(summary.previousProfit[name]),
                weekday: formatDay(today, 'weekday'),
              })
            }
            onPress={name === 'expenses' ? openExpenses : openProfit}
          />
        ))}
      </Row>
      <OperationTiles outletId={outletId} />
      <CustomerLinks />
      <ReviewLink />
      {setupProgress?.sale && <ReadyProductLink />}
      {setupProgress && <SetupChecklist progress={setupProgress} />}
      {(!setupProgress || setupProgress.sale) && <TopInsights />}
      {summary.sales.products.length > 0 && <BestSellerList products={summary.sales.products} />}
    </Screen>
  );
}
