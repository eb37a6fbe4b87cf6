// Renders a report, charts included, as the blocks of a PDF.
import type { Currency } from '@loafbook/core/money';

import type { PdfBlock, PdfChart, PdfTable } from '@/device/pdf/pdfDocument';
import { buildChartSvg, buildRankingSvg } from '@/ui';

import { formatReportValue, type Report, type ReportChart, type ReportTable } from './report';
import { tabulateReport } from './tabulateReport';

/** A chart cannot break across pages. The table beneath it has every row. */
const MAX_BAR_COUNT = 8;

function buildChart(chart: ReportChart, currency: Currency): PdfChart {
  const formatValue = (value: number): string => formatReportValue(value, chart.format, currency);
  return { type: 'chart', title: chart.label, svg: buildChartSvg({ ...chart, formatValue }) };
}

function buildRanking(table: ReportTable, currency: Currency): PdfChart {
  const svg = buildRankingSvg({
    points: table.rows.slice(0, MAX_BAR_COUNT),
    formatValue: (value) => formatReportValue(value, table.valueColumn.format, currency),
  });
  return { type: 'chart', title: table.viewLabel ?? table.labelHeader, svg };
}

function buildTable(table: ReportTable, currency: Currency): PdfTable {
  const { columns, rows } = tabulateReport(table, (value, format) =>
    formatReportValue(value, format, currency)
  );
  return {
    type: 'table',
    columns: [
      { header: table.labelHeader, flex: 2 },
      ...columns.map(({ header }) => ({ header, flex: 1, align: 'right' as const })),
    ],
    rows,
  };
}

export function buildPdfBlocks(
  { lead, chart, tables, note }: Report,
  currency: Currency,
  remarks: (string | null)[]
): PdfBlock[] {
  const value = formatReportValue(lead.value, lead.format, currency);
  return [
    { type: 'figures', figures: [{ label: lead.label, value }] },
    ...[lead.caption, ...remarks, note].flatMap((text): PdfBlock[] =>
      text ? [{ type: 'text', text }] : []
    ),
    ...(chart ? [buildChart(chart, currency)] : []),
    ...tables.flatMap((table) => [
      ...(table.kind === 'ranking' ? [buildRanking(table, currency)] : []),
      buildTable(table, currency),
    ]),
  ];
}
