// The Losses report as PDF blocks.
import type { Money } from '@loafbook/core/money';

import type { PdfBlock, PdfTable } from '@/device/pdf/pdfDocument';
import { i18next } from '@/i18n';

import type { LossRows } from './lossRows';

const { t } = i18next;

export function buildLossBlocks(
  { rows, total, revenue }: { rows: LossRows; total: Money; revenue: Money },
  formatMoney: (amount: Money) => string
): PdfBlock[] {
  function buildTable(field: keyof LossRows, nameHeader: string, detailsHeader: string): PdfTable {
    return {
      type: 'table',
      title: t(`losses.groupBy.${field}`),
      columns: [
        { header: nameHeader, flex: 3 },
        { header: detailsHeader, flex: 5 },
        { header: t('losses.pdf.amount'), flex: 2, align: 'right' },
      ],
      rows: rows[field].map(({ name, details, amount }) => [name, details, formatMoney(amount)]),
      totals: [t('losses.pdf.total'), '', formatMoney(total)],
    };
  }

  return [
    {
      type: 'figures',
      figures: [
        { label: t('losses.title'), value: formatMoney(total) },
        { label: t('losses.pdf.revenue'), value: formatMoney(revenue) },
      ],
    },
    buildTable('cause', t('losses.pdf.cause'), t('losses.pdf.person')),
    { type: 'text', text: t('losses.pdf.recoveryNote') },
    buildTable('userId', t('losses.pdf.person'), t('losses.pdf.cause')),
    { type: 'text', text: t('losses.personNote') },
  ];
}
