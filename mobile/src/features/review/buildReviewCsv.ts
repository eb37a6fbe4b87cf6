import { toMoneyCell } from '@loafbook/core/exports/csv';
import type { ReviewEntry } from '@loafbook/core/review/entries';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import { toCsvRows, toTimeCell, type CsvRecord } from '../shared/export/csvRows';
import type { CsvContent } from '../shared/export/exportFiles';
import { getUserName } from '../shared/names';
import { describeStoredRecord } from '../sync/describeRecord';
import { describeReasons } from './describeReasons';

export function buildReviewCsv(entries: readonly ReviewEntry[]): CsvContent {
  const books = getBooks();
  const records = entries.map((entry): CsvRecord => {
    const { title, subtitle, amount } = describeStoredRecord(books, entry);
    return {
      time: toTimeCell(books, entry.createdAt),
      person: getUserName(books, entry.userId),
      type: title,
      details: subtitle,
      amount: toMoneyCell(amount),
      status: i18next.t(`review.statuses.${entry.status}`),
      reason: describeReasons(books, entry).join(' '),
      settledBy: entry.settledBy && getUserName(books, entry.settledBy),
    };
  });
  return { title: i18next.t('review.title'), rows: toCsvRows(records) };
}
