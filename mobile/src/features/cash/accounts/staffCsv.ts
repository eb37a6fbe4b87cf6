import { getStaffAccount, sumStaffDebts } from '@loafbook/core/cash/staffAccounts';
import { toMoneyCell } from '@loafbook/core/exports/csv';

import {
  buildHistoryCsv,
  toCsvRows,
  toTimeCell,
  type CsvRecord,
} from '@/features/shared/export/csvRows';
import type { CsvContent } from '@/features/shared/export/exportFiles';
import { getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import { getEntryTitle } from './getEntryTitle';

export function buildStaffAccountsCsv(userIds: readonly string[]): CsvContent {
  const books = getBooks();
  const records = userIds.map((userId): CsvRecord => {
    const account = getStaffAccount(books, userId);
    return {
      person: getUserName(books, userId),
      cashShort: toMoneyCell(account.cash),
      vanShortage: toMoneyCell(account.shortage),
      total: toMoneyCell(sumStaffDebts(account)),
    };
  });
  return { title: i18next.t('cash.accounts.title'), rows: toCsvRows(records) };
}

export function buildStaffEntriesCsv(userId: string): Promise<CsvContent> {
  return buildHistoryCsv('staffEntry', { userId }, (entries, books) =>
    entries.map(({ row: entry }): CsvRecord => ({
      time: toTimeCell(books, entry.createdAt),
      person: getUserName(books, userId),
      type: getEntryTitle(entry),
      amount: toMoneyCell(entry.amount),
      note: entry.note,
      enteredBy: getUserName(books, entry.enteredBy),
    }))
  );
}
