// A customer's ledger for a period, starting with the balance brought forward.
import type { DayRange } from '@loafbook/core/calendar';
import type { Customer } from '@loafbook/core/customers/tables';
import { toMoneyCell } from '@loafbook/core/exports/csv';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import { toTimeCell } from '../shared/export/csvRows';
import { ExportContentError, type CsvContent } from '../shared/export/exportFiles';
import { loadStatement } from './loadStatement';

const { t } = i18next;

const COLUMN_NAMES = ['date', 'details', 'charged', 'cleared', 'balance'] as const;

export async function buildStatementCsv(customer: Customer, range: DayRange): Promise<CsvContent> {
  const statement = await loadStatement(customer.id, range);
  if (!statement) throw new ExportContentError(t('customers.statement.unavailable'));
  const content: CsvContent = {
    title: t('customers.statement.title', { name: customer.name }),
    day: range.to,
    rows: [
      COLUMN_NAMES.map((name) => t(`customers.statement.${name}`)),
      [null, t('customers.statement.broughtForward'), null, null, toMoneyCell(statement.opening)],
      ...statement.lines.map(({ entry, runningBalance }) => [
        toTimeCell(getBooks(), entry.createdAt),
        t(`customers.ledger.kinds.${entry.kind}`),
        entry.amount > 0 ? toMoneyCell(entry.amount) : null,
        entry.amount < 0 ? toMoneyCell(-entry.amount) : null,
        toMoneyCell(runningBalance),
      ]),
    ],
  };
  if (statement.isOffline) content.warning = t('exports.partial.offline');
  else if (statement.truncatedBefore) content.warning = t('exports.partial.statement');
  return content;
}
