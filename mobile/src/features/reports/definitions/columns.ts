// The columns and tables that several reports share.
import { sumBy } from '@loafbook/core/arithmetic';
import { calculatePermille } from '@loafbook/core/finance/breakdowns';

import { i18next } from '@/i18n';

import { rankRows, type ReportColumn, type ReportRow, type ReportTable } from '../report';

const COLUMN_FORMATS = {
  amount: 'money',
  revenue: 'money',
  profit: 'money',
  saleCount: 'count',
  units: 'count',
  share: 'permille',
} as const;

export function getColumn(name: keyof typeof COLUMN_FORMATS): ReportColumn {
  return { header: i18next.t(`reports.columns.${name}`), format: COLUMN_FORMATS[name] };
}

/** Ranks amounts of money and gives each its share of their sum. */
export function buildShareTable(labelHeader: string, rows: ReportRow[]): ReportTable {
  const total = sumBy(rows, ({ value }) => value);
  return {
    kind: 'ranking',
    labelHeader,
    valueColumn: getColumn('amount'),
    detailColumns: [getColumn('share')],
    rows: rankRows(rows.map((row) => ({ ...row, details: [calculatePermille(row.value, total)] }))),
  };
}
