// Renders a report's tables as CSV rows, with an empty row between two tables.
import { toMoneyCell, type CsvRow } from '@loafbook/core/exports/csv';

import { i18next } from '@/i18n';

import type { Report, ReportTable, ValueFormat } from './report';
import { tabulateReport } from './tabulateReport';

function toNumberCell(value: number, format: ValueFormat): number | null {
  if (format === 'money') return toMoneyCell(value);
  return format === 'count' ? value : value / 10;
}

function buildTableRows(table: ReportTable): CsvRow[] {
  const { columns, rows } = tabulateReport(table, toNumberCell);
  const headers = columns.map(({ header, format }) =>
    format === 'permille' ? i18next.t('exports.percentHeader', { header }) : header
  );
  return [[table.labelHeader, ...headers], ...rows];
}

export function buildCsvRows({ tables }: Report): CsvRow[] {
  return tables.flatMap((table) => [[], ...buildTableRows(table)]).slice(1);
}
