// Sales over time: by hour of the day, and by day or month.
import { sumBy } from '@loafbook/core/arithmetic';
import { formatDay } from '@loafbook/core/calendar';
import { buildTradingHours, buildTrend } from '@loafbook/core/finance/breakdowns';
import { buildProfitReport } from '@loafbook/core/finance/profitReport';

import { formatHour } from '@/features/dashboard/formatHour';
import { i18next } from '@/i18n';

import type { TotalsReport } from '../report';
import { getColumn } from './columns';

export const hourlyReport: TotalsReport<'hourlyTotal', 'hour'> = {
  kind: 'hourlyTotal',
  groupFields: ['hour'],
  buildReport(_books, sums, scope) {
    const { hours, peak } = buildTradingHours(sums);
    const label = i18next.t('reports.hourly.saleCount');
    const rows = hours.map(({ hour, count, revenue }) => ({
      key: String(hour),
      label: formatHour(hour),
      value: count,
      details: [revenue],
      link: { pathname: '/sales', params: { ...scope, hour } } as const,
    }));
    return {
      lead: {
        label,
        value: sumBy(hours, ({ count }) => count),
        format: 'count',
        caption: peak && i18next.t('reports.hourly.peak', { hour: formatHour(peak.hour) }),
        link: { pathname: '/sales', params: { ...scope } },
      },
      chart: {
        kind: 'bar',
        label,
        format: 'count',
        points: rows,
        defaultIndex: peak && hours.indexOf(peak),
      },
      tables: [
        {
          kind: 'list',
          labelHeader: i18next.t('reports.hourly.hour'),
          valueColumn: getColumn('saleCount'),
          detailColumns: [getColumn('revenue')],
          rows,
        },
      ],
    };
  },
};

export const trendReport: TotalsReport<'dailyTotal', 'day'> = {
  kind: 'dailyTotal',
  groupFields: ['day'],
  buildReport(_books, sums, scope) {
    const { interval, periods } = buildTrend(sums, scope);
    const isDaily = interval === 'day';
    const label = i18next.t('reports.columns.revenue');
    return {
      lead: {
        label,
        value: buildProfitReport(sums).revenue,
        format: 'money',
        link: { pathname: '/sales', params: { ...scope } },
      },
      chart: {
        kind: 'line',
        label,
        format: 'money',
        points: periods.map(({ range, profit }) => ({
          label: formatDay(range.from, isDaily ? 'short' : 'month'),
          value: profit.revenue,
        })),
      },
      tables: [
        {
          kind: 'timeline',
          labelHeader: i18next.t(`reports.trend.${interval}`),
          valueColumn: getColumn('revenue'),
          detailColumns: [{ header: i18next.t('reports.profit.netProfit'), format: 'money' }],
          rows: [...periods].reverse().map(({ range, profit }) => ({
            key: range.from,
            label: formatDay(range.from, isDaily ? 'withWeekday' : 'month'),
            value: profit.revenue,
            details: [profit.netProfit],
            link: { pathname: '/reports/profit', params: { ...scope, ...range } },
          })),
        },
      ],
    };
  },
};
