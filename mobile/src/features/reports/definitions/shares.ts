// Reports that split one amount into shares: revenue, payments and purchases.
import { sumBy } from '@loafbook/core/arithmetic';
import { groupBy } from '@loafbook/core/collections';
import { PAYMENT_METHODS } from '@loafbook/core/sales/tables';

import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';

import type { ReportRow, ReportTable, TotalsReport } from '../report';
import { buildShareTable } from './columns';

type RevenueField = 'outletId' | 'mode' | 'userId';

export const revenueReport: TotalsReport<'sellerTotal', RevenueField> = {
  kind: 'sellerTotal',
  groupFields: ['outletId', 'mode', 'userId'],
  buildReport(books, sums, scope) {
    function buildTable<Field extends RevenueField>(
      field: Field,
      getLabel: (key: (typeof sums)[number][Field]) => string
    ): ReportTable {
      const rows = [...groupBy(sums, (sum) => sum[field])].map(([key, group]): ReportRow => ({
        key: String(key),
        label: getLabel(key),
        value: sumBy(group, ({ revenue }) => revenue),
        link: { pathname: '/sales', params: { ...scope, [field]: key } },
      }));
      return buildShareTable(i18next.t(`reports.revenue.${field as RevenueField}`), rows);
    }
    return {
      lead: {
        label: i18next.t('reports.columns.revenue'),
        value: sumBy(sums, ({ revenue }) => revenue),
        format: 'money',
        link: { pathname: '/sales', params: { ...scope } },
      },
      tables: [
        buildTable('outletId', (outletId) => getRowName(books, 'outlet', outletId ?? '')),
        buildTable('mode', (mode) => i18next.t(`reports.revenue.modes.${mode}`)),
        buildTable('userId', (userId) => getUserName(books, userId)),
      ],
    };
  },
};

export const paymentsReport: TotalsReport<'dailyTotal'> = {
  kind: 'dailyTotal',
  groupFields: [],
  buildReport(_books, sums, scope) {
    const rows = PAYMENT_METHODS.map((method): ReportRow => ({
      key: method,
      label: i18next.t(`reports.payments.methods.${method}`),
      value: sumBy(sums, (sum) => sum[method]),
      link: { pathname: '/reports/payment-list', params: { ...scope, method, purpose: 'sale' } },
    }));
    const depositsUsed = sumBy(sums, (sum) => sum.depositsUsed);
    if (depositsUsed > 0) {
      rows.push({
        key: 'deposit',
        label: i18next.t('reports.payments.depositsUsed'),
        value: depositsUsed,
      });
    }
    return {
      lead: {
        label: i18next.t('reports.payments.total'),
        value: sumBy(rows, ({ value }) => value),
        format: 'money',
      },
      tables: [buildShareTable(i18next.t('reports.payments.method'), rows)],
    };
  },
};

export const suppliersReport: TotalsReport<'supplierTotal', 'supplier'> = {
  kind: 'supplierTotal',
  groupFields: ['supplier'],
  buildReport(_books, sums, scope) {
    const rows = sums.map(({ supplier, amount }): ReportRow => ({
      key: supplier ?? '',
      label: supplier ?? i18next.t('reports.suppliers.unnamed'),
      value: amount,
      link: {
        pathname: '/stock/log',
        params: { ...scope, type: 'receive', ...(supplier && { supplier }) },
      },
    }));
    return {
      lead: {
        label: i18next.t('reports.profit.purchases'),
        value: sumBy(rows, ({ value }) => value),
        format: 'money',
      },
      tables: [buildShareTable(i18next.t('reports.suppliers.supplier'), rows)],
    };
  },
};
