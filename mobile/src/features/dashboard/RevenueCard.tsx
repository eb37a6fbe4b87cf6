// The day's revenue, how it compares with a week earlier, and its hourly bars.
import { formatDay, type Day } from '@loafbook/core/calendar';
import type { DaySummary, WeekComparison } from '@loafbook/core/finance/daySummary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatMoney } from '@/state/books';
import { LeadCard } from '@/ui';

import { joinDetails } from '../shared/names';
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
    const values = {
      amount: formatMoney(previousRevenue),
      weekday: formatDay(day, 'weekday'),
      hour: formatHour(endHour),
    };
    if (percentChange === null) return t('dashboard.comparison.previousOnly', values);
    if (percentChange === 0) return t('dashboard.comparison.same', values);
    const direction = percentChange > 0 ? 'more' : 'less';
    return t(`dashboard.comparison.${direction}`, { ...values, percent: Math.abs(percentChange) });
  }

  function describeRevenue(): string {
    const daySaleCount = t('dashboard.saleCount', { count: sales.count });
    if (!comparison) return daySaleCount;
    const { percentChange, saleCount: count, previousSaleCount } = comparison;
    return percentChange === null
      ? joinDetails(daySaleCount, describeComparison(comparison))
      : joinDetails(
          describeComparison(comparison),
          t('dashboard.comparison.saleCount', { count, previousSaleCount })
        );
  }

  return (
    <LeadCard
      overline={t('dashboard.revenue')}
      figure={formatMoney(profit.revenue)}
      caption={describeRevenue()}
      onPress={onPress}
    >
      <HourlyBars revenues={sales.hourly.map(({ revenue }) => revenue)} />
    </LeadCard>
  );
}
