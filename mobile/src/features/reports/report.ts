// A report as data, which the screen and every export render. Values are unformatted integers.
import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { formatDecimal } from '@loafbook/core/decimal';
import type { TotalKind } from '@loafbook/core/finance/tables';
import type { Dimension, TotalsScope, TotalSum } from '@loafbook/core/finance/totalsQuery';
import { formatMoney, toMoney, type Currency } from '@loafbook/core/money';

import type reports from '@/i18n/en/reports.json';
import type { ChartPoint } from '@/ui';

import type { Coverage } from './freshness';
import type { ReportLink } from './reportLinks';

export type ReportName = keyof typeof reports.list;
export type ValueFormat = 'money' | 'count' | 'permille';

export interface ReportFigure {
  label: string;
  value: number;
  /** The value in the period before, if that is known. */
  previous?: number;
  link?: ReportLink;
}

export interface ReportColumn {
  header: string;
  format: ValueFormat;
}

export interface ReportRow extends ReportFigure {
  key: string;
  /** One per detail column. Null has no meaningful value. */
  details?: (number | null)[];
  isTotal?: boolean;
}

export interface ReportTable {
  labelHeader: string;
  valueColumn: ReportColumn;
  detailColumns?: ReportColumn[];
  rows: ReportRow[];
  /** A `ranking` has bars. The rows of a `timeline` have no counterpart in the period before. */
  kind: 'list' | 'ranking' | 'timeline';
  /** Tables that have one are alternatives, of which the screen shows one at a time. */
  viewLabel?: string;
  /** Set on a table that describes the present, whatever the report's days and outlet. */
  isUnscoped?: boolean;
}

export interface ReportChart {
  kind: 'bar' | 'line';
  label: string;
  format: ValueFormat;
  points: ChartPoint[];
  defaultIndex?: number;
}

export interface Report {
  lead: ReportFigure & { format: ValueFormat; caption?: string; isUnscoped?: boolean };
  chart?: ReportChart;
  tables: ReportTable[];
  note?: string;
}

export interface ReportResult {
  /** Null if there are no records. */
  report: Report | null;
  coverage: Coverage;
}

/** A report that is built from one kind of total. */
export interface TotalsReport<Kind extends TotalKind, Field extends Dimension<Kind> = never> {
  kind: Kind;
  groupFields: Field[];
  buildReport: (books: Books, sums: TotalSum<Kind, Field>[], scope: TotalsScope) => Report;
}

export function formatReportValue(value: number, format: ValueFormat, currency: Currency): string {
  if (format === 'money') return formatMoney(toMoney(value), currency);
  return format === 'count' ? formatDecimal(value) : `${formatDecimal(value, 1)}%`;
}

export function rankRows(rows: ReportRow[]): ReportRow[] {
  return sortBy(
    rows,
    ({ value }) => -value,
    ({ label }) => label
  );
}

/**
 * `previous` is null if that period has no records, and then only the lead is compared. A missing
 * sum is zero, but a missing rate is unknown.
 */
export function addComparison(report: Report, previous: Report | null): Report {
  const getDefault = (format: ValueFormat): number | undefined =>
    format === 'permille' ? undefined : 0;
  const tables = report.tables.map((table, index) => {
    if (!previous || table.kind === 'timeline' || table.isUnscoped) return table;
    const values = new Map(previous.tables[index]?.rows.map(({ key, value }) => [key, value]));
    const rows = table.rows.map((row) => ({
      ...row,
      previous: values.get(row.key) ?? getDefault(table.valueColumn.format),
    }));
    return { ...table, rows };
  });
  if (report.lead.isUnscoped) return { ...report, tables };
  const lead = { ...report.lead, previous: previous?.lead.value ?? getDefault(report.lead.format) };
  return { ...report, lead, tables };
}
