// Profit and loss, with cash flow.
import type { Books } from '@loafbook/core/books/books';
import { buildStatementLines, type StatementLine } from '@loafbook/core/finance/breakdowns';
import { buildProfitReport } from '@loafbook/core/finance/profitReport';
import type { TotalsScope } from '@loafbook/core/finance/totalsQuery';
import { listUncostedProductIds } from '@loafbook/core/finance/uncostedSales';

import { getRowName } from '@/features/shared/names';
import { i18next } from '@/i18n';

import type { ReportTable, TotalsReport } from '../report';
import type { ReportLink } from '../reportLinks';
import { getColumn } from './columns';

const PROFIT_LINES: StatementLine[] = [
  'sales',
  'returns',
  'revenue',
  'cogs',
  'grossProfit',
  'losses',
  'expenses',
  'netProfit',
];
const CASH_LINES: StatementLine[] = [
  'cashIn',
  'expenses',
  'netCash',
  'purchases',
  'cashAfterPurchases',
  'cashShort',
];
const CHART_LINES = ['revenue', 'grossProfit', 'netProfit'] as const;
const TOTAL_LINES: StatementLine[] = [...CHART_LINES, 'netCash', 'cashAfterPurchases'];

const LINKS: Partial<Record<StatementLine, ReportLink>> = {
  sales: { pathname: '/sales' },
  returns: { pathname: '/sales', params: { mode: 'return' } },
  cogs: { pathname: '/stock/log', params: { type: 'sale' } },
  losses: { pathname: '/reports/losses' },
  expenses: { pathname: '/expenses' },
  cashIn: { pathname: '/reports/payment-list' },
  purchases: { pathname: '/reports/suppliers' },
  cashShort: { pathname: '/reports/losses' },
};

function describeMissingCosts(books: Books, scope: TotalsScope): string | undefined {
  const names = listUncostedProductIds(books, scope).map((id) => getRowName(books, 'item', id));
  if (names.length === 0) return undefined;
  return i18next.t('reports.profit.missingCosts', { count: names.length, name: names[0] });
}

export const profitReport: TotalsReport<'dailyTotal'> = {
  kind: 'dailyTotal',
  groupFields: [],
  buildReport(books, sums, scope) {
    const amounts = buildStatementLines(buildProfitReport(sums));
    const getLabel = (line: StatementLine): string => i18next.t(`reports.profit.${line}`);
    const buildTable = (labelHeader: string, lines: StatementLine[]): ReportTable => ({
      kind: 'list',
      labelHeader,
      valueColumn: getColumn('amount'),
      rows: lines.map((line) => ({
        key: line,
        label: getLabel(line),
        value: amounts[line],
        isTotal: TOTAL_LINES.includes(line),
        link: LINKS[line] && { ...LINKS[line], params: { ...scope, ...LINKS[line].params } },
      })),
    });
    return {
      lead: {
        label: getLabel('netProfit'),
        value: amounts.netProfit,
        format: 'money',
        caption: describeMissingCosts(books, scope),
      },
      chart: {
        kind: 'bar',
        label: i18next.t('reports.profit.chart'),
        format: 'money',
        points: CHART_LINES.map((line) => ({
          label: i18next.t(`reports.profit.axis.${line}`),
          description: getLabel(line),
          value: amounts[line],
        })),
        defaultIndex: 0,
      },
      tables: [
        buildTable(i18next.t('reports.profit.line'), PROFIT_LINES),
        buildTable(i18next.t('reports.profit.cashFlow'), CASH_LINES),
      ],
      note: scope.outletId && i18next.t('reports.profit.outletNote'),
    };
  },
};
