// Today's figures for Owners and Managers. Until the first sale, it leads with the next setup step.
import { formatDay } from '@loafbook/core/calendar';
import { buildDaySummary } from '@loafbook/core/finance/daySummary';
import { getSetupProgress } from '@loafbook/core/team/setupProgress';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBakery, useBooks, useFormatMoney, useToday } from '@/state/books';
import { useOutlets } from '@/state/outlets';
import { FactTile, Row, Screen } from '@/ui';

import { ReviewLink } from '../review/ReviewLink';
import { joinDetails } from '../shared/names';
import { BestSellerList } from './BestSellerList';
import { NextStepCard } from './NextStepCard';
import { OperationTiles } from './OperationTiles';
import { RevenueCard } from './RevenueCard';
import { SetupChecklist } from './SetupChecklist';

const CASH_FIGURES = ['netCash', 'expenses'] as const;

function openSales(): void {
  router.navigate('/till');
}

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const bakery = useBakery();
  const today = useToday();
  const summary = useBooks(buildDaySummary, today);
  const setupProgress = useBooks(getSetupProgress, today);
  const scopeName = useOutlets().length > 1 ? t('dashboard.allOutlets') : bakery.name;

  return (
    <Screen title={t('dates.today')} overline={joinDetails(formatDay(today, 'weekday'), scopeName)}>
      {setupProgress ? (
        <>
          <NextStepCard progress={setupProgress} />
          <Row>
            <FactTile
              label={t('dashboard.revenue')}
              value={formatMoney(summary.profit.revenue)}
              onPress={openSales}
            />
          </Row>
        </>
      ) : (
        <RevenueCard day={today} summary={summary} onPress={openSales} />
      )}
      <Row gap="md">
        {CASH_FIGURES.map((name) => (
          <FactTile
            key={name}
            label={t(`dashboard.${name}`)}
            value={formatMoney(summary.profit[name])}
            valueColor={summary.profit[name] < 0 ? 'red' : undefined}
            onPress={() => router.navigate('/expenses')}
          />
        ))}
      </Row>
      <OperationTiles />
      <ReviewLink />
      {setupProgress && <SetupChecklist progress={setupProgress} />}
      {summary.sales.products.length > 0 && <BestSellerList products={summary.sales.products} />}
    </Screen>
  );
}
