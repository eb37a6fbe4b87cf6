// The content of a statement's PDF, which states whatever it leaves out.
import type { DayRange } from '@loafbook/core/calendar';
import type { LedgerLine } from '@loafbook/core/customers/statement';
import type { Customer } from '@loafbook/core/customers/tables';
import { toMoney } from '@loafbook/core/money';
import { useTranslation } from 'react-i18next';

import type { PdfTable, PdfText } from '@/device/pdf/pdfDocument';
import { useFormatMoney } from '@/state/books';

import { joinDetails } from '../shared/names';
import { ExportContentError, type BuildPdfContent } from '../shared/export/exportFiles';
import { useDateFormat } from '../shared/useDateFormat';
import { describeEntry } from './describeEntry';
import { loadStatement, type LoadedStatement } from './loadStatement';

const FIGURE_NAMES = ['opening', 'charged', 'cleared', 'closing'] as const;

const COLUMNS = [
  { name: 'date', flex: 3 },
  { name: 'details', flex: 4 },
  { name: 'charged', flex: 2, align: 'right' },
  { name: 'cleared', flex: 2.3, align: 'right' },
  { name: 'balance', flex: 2, align: 'right' },
] as const;

export function useStatementPdf(customer: Customer, range: DayRange): BuildPdfContent {
  const { t } = useTranslation();
  const formatMoney = useFormatMoney();
  const { formatDayRange, formatFullInstant } = useDateFormat();

  function buildCells({ entry, runningBalance }: LedgerLine): string[] {
    const { title, details } = describeEntry(entry, formatMoney);
    // The customer reads this, and a Manager's reason may name another customer.
    const hasInternalNote = entry.kind === 'write_off' || entry.kind === 'payment_void';
    return [
      formatFullInstant(entry.createdAt),
      joinDetails(title, !hasInternalNote && details),
      entry.amount > 0 ? formatMoney(entry.amount) : '',
      entry.amount < 0 ? formatMoney(toMoney(-entry.amount)) : '',
      formatMoney(runningBalance),
    ];
  }

  function buildTable({ opening, charged, cleared, closing, lines }: LoadedStatement): PdfTable {
    return {
      type: 'table',
      columns: COLUMNS.map(({ name, ...layout }) => ({
        ...layout,
        header: t(`customers.statement.${name}`),
      })),
      rows: [
        ['', t('customers.statement.broughtForward'), '', '', formatMoney(opening)],
        ...lines.map(buildCells),
      ],
      totals: [
        '',
        t('customers.statement.closing'),
        ...[charged, cleared, closing].map(formatMoney),
      ],
    };
  }

  function listNotes({ isOffline, truncatedBefore }: LoadedStatement): PdfText[] {
    const notes = [
      customer.refundDue > 0 &&
        t('customers.refundDue', { amount: formatMoney(customer.refundDue) }),
      isOffline && t('customers.statement.offline'),
      truncatedBefore &&
        t('customers.statement.startsAt', { time: formatFullInstant(truncatedBefore) }),
    ];
    return notes.flatMap((text) => (text ? [{ type: 'text', text }] : []));
  }

  return async () => {
    const statement = await loadStatement(customer.id, range);
    if (!statement) throw new ExportContentError(t('customers.statement.unavailable'));
    const figures = FIGURE_NAMES.map((name) => ({
      label: t(`customers.statement.${name}`),
      value: formatMoney(statement[name]),
    }));
    return {
      title: t('customers.statement.title', { name: customer.name }),
      subtitle: joinDetails(formatDayRange(range), customer.phone),
      day: range.to,
      blocks: [{ type: 'figures', figures }, ...listNotes(statement), buildTable(statement)],
    };
  };
}
