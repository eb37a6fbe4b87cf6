// What customers owe now, by age and by customer, and how it changed within the scope.
import { sumBy } from '@loafbook/core/arithmetic';
import type { Books } from '@loafbook/core/books/books';
import type { Day } from '@loafbook/core/calendar';
import { getOldestDebtAge, sumDebtsByAge } from '@loafbook/core/customers/debtAges';
import {
  CUSTOMER_ENTRY_KINDS,
  type Customer,
  type CustomerEntryKind,
} from '@loafbook/core/customers/tables';
import type { TotalsScope, TotalSum } from '@loafbook/core/finance/totalsQuery';
import type { HistoryFilter } from '@loafbook/core/history/kinds';

import { i18next } from '@/i18n';
import { useBooks, useToday } from '@/state/books';
import { useTotals } from '@/state/totals';

import {
  rankRows,
  type Report,
  type ReportResult,
  type ReportRow,
  type ReportTable,
} from '../report';
import { buildShareTable, getColumn } from './columns';

type DebtChanges = TotalSum<'debtTotal', 'entryKind'>[];

/** Filters of the payment list. Its rows for credit include both sales and returns. */
const PAYMENT_FILTERS: Partial<Record<CustomerEntryKind, HistoryFilter<'payment'>>> = {
  sale: { method: 'credit' },
  return: { method: 'credit' },
  payment: { purpose: 'repayment' },
  payment_void: { purpose: 'repayment' },
};

function buildChangeRow(kind: CustomerEntryKind, value: number, scope: TotalsScope): ReportRow {
  const filter = PAYMENT_FILTERS[kind];
  return {
    key: kind,
    label: i18next.t(`reports.debts.changes.${kind}`),
    value,
    link: filter && { pathname: '/reports/payment-list', params: { ...scope, ...filter } },
  };
}

function buildChangesTable(changes: DebtChanges, scope: TotalsScope): ReportTable {
  const amounts = new Map(changes.map(({ entryKind, amount }) => [entryKind, amount]));
  const rows = CUSTOMER_ENTRY_KINDS.filter(
    (kind) => kind === 'sale' || kind === 'payment' || amounts.has(kind)
  ).map((kind) => buildChangeRow(kind, amounts.get(kind) ?? 0, scope));
  const totalRow = {
    key: 'total',
    label: i18next.t('reports.debts.netChange'),
    value: sumBy(rows, ({ value }) => value),
    isTotal: true,
  };
  return {
    kind: 'list',
    labelHeader: i18next.t('reports.debts.period'),
    valueColumn: getColumn('amount'),
    rows: [...rows, totalRow],
  };
}

function buildAgeTable(debtors: Customer[], today: Day): ReportTable {
  const rows = sumDebtsByAge(debtors, today).map(({ band, amount }) => ({
    key: band,
    label: i18next.t(`customers.ages.${band}`),
    value: amount,
  }));
  return { ...buildShareTable(i18next.t('reports.debts.age'), rows), isUnscoped: true };
}

function buildDebtorTable(debtors: Customer[], today: Day): ReportTable {
  return {
    kind: 'ranking',
    isUnscoped: true,
    labelHeader: i18next.t('reports.debts.customer'),
    valueColumn: getColumn('amount'),
    detailColumns: [{ header: i18next.t('reports.debts.dayCount'), format: 'count' }],
    rows: rankRows(
      debtors.map((customer) => ({
        key: customer.id,
        label: customer.name,
        value: customer.balance,
        details: [getOldestDebtAge(customer, today)?.dayCount ?? null],
        link: { pathname: '/customers/[customerId]', params: { customerId: customer.id } },
      }))
    ),
  };
}

function buildReport(
  books: Books,
  changes: DebtChanges,
  scope: TotalsScope,
  today: Day
): Report | null {
  const debtors = books.listRows('customer').filter(({ balance }) => balance > 0);
  const hasDebtors = debtors.length > 0;
  if (!hasDebtors && changes.length === 0) return null;
  const presentTables = hasDebtors
    ? [buildAgeTable(debtors, today), buildDebtorTable(debtors, today)]
    : [];
  return {
    lead: {
      label: i18next.t('reports.debts.total'),
      value: sumBy(debtors, ({ balance }) => balance),
      format: 'money',
      caption: i18next.t('reports.debts.debtorCount', { count: debtors.length }),
      isUnscoped: true,
      link: { pathname: '/customers' },
    },
    tables: [buildChangesTable(changes, scope), ...presentTables],
  };
}

export function useDebtsResult(scope: TotalsScope): ReportResult {
  const { sums: changes, ...coverage } = useTotals('debtTotal', scope, ['entryKind']);
  return { report: useBooks(buildReport, changes, scope, useToday()), coverage };
}
