// The day's revenue, how it compares with a week earlier, and its hourly bars.
import { formatDay, type Day } from '@loafbook/core/calendar';
import type { DaySummary, WeekComparison } from '@loafbook/core/finance/daySummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { LeadCard } from '@/ui';

import { formatHour } from './formatHour';
import { HourlyBars } from './HourlyBars';

interface RevenueCardProps {
  day: Day;
  summary: DaySummary;
  onPress: () => void;
}

export function RevenueCard({ day, summary, onPress }: RevenueCardProps): ReactElement {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { profit, sales, comparison } = summary;

  function describeComparison({ percentChange, previousRevenue, endHour }: WeekComparison): string {
    const direction = percentChange > 0 ? 'more' : 'less';
    return t(`dashboard.comparison.${percentChange === 0 ? 'same' : direction}`, {
      percent: Math.abs(percentChange),
      amount: formatMoney(previousRevenue),
      weekday: formatDay(day, 'weekday'),
      hour: formatHour(endHour),
    });
  }

  return (
    <LeadCard
      overline={t('dashboard.revenue')}
      figure={formatMoney(profit.revenue)}
      caption={
        comparison
          ? describeComparison(comparison)
          : t('dashboard.saleCount', { count: sales.count })
      }
      onPress={onPress}
    >
      <HourlyBars revenues={sales.hourly.map(({ revenue }) => revenue)} />
    </LeadCard>
  );
}
