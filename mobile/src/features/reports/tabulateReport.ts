import { i18next } from '@/i18n';

import type { ReportColumn, ReportTable, ValueFormat } from './report';

/** Lays out a table for an export. Each row is its label, then one cell for each of `columns`. */
export function tabulateReport<Cell>(
  { valueColumn, detailColumns = [], rows }: ReportTable,
  toCell: (value: number, format: ValueFormat) => Cell
): { columns: ReportColumn[]; rows: (Cell | string)[][] } {
  const columns = [valueColumn, ...detailColumns];
  if (rows.some(({ previous }) => previous !== undefined))
    columns.push({ ...valueColumn, header: i18next.t('reports.comparison.previous') });
  return {
    columns,
    rows: rows.map(({ label, value, details = [], previous }) => {
      const values = [value, ...detailColumns.map((_, index) => details[index]), previous];
      const cells = columns.map(({ format }, index) => {
        const cellValue = values[index] ?? null;
        return cellValue === null ? '' : toCell(cellValue, format);
      });
      return [label, ...cells];
    }),
  };
}
