// Builds a list's CSV from one object per row, whose keys name its columns.
import type { Books } from '@loafbook/core/books/books';
import { formatLocalDateTime, type Instant } from '@loafbook/core/calendar';
import type { CsvCell, CsvRow } from '@loafbook/core/exports/csv';
import type { HistoryEntry } from '@loafbook/core/history/entries';
import type { HistoryFilter, HistoryKind } from '@loafbook/core/history/kinds';

import { i18next } from '@/i18n';
import type wording from '@/i18n/en/exports.json';
import { getBooks, selectBakery } from '@/state/books';
import { loadHistory } from '@/state/loadHistory';

import { ExportContentError, type CsvContent } from './exportFiles';

const { t } = i18next;

/** A low-cost phone can hold this many sales with their lines and payments. */
const MAX_ENTRY_COUNT = 20_000;

type ColumnName = keyof typeof wording.columns;

export type CsvRecord = Partial<Record<ColumnName, CsvCell>>;

/** Every record must have the same keys, in the same order. */
export function toCsvRows(records: readonly CsvRecord[]): CsvRow[] {
  const [firstRecord] = records;
  if (!firstRecord) throw new ExportContentError(t('exports.empty'));
  const header = (Object.keys(firstRecord) as ColumnName[]).map((name) =>
    t(`exports.columns.${name}`)
  );
  return [header, ...records.map((record) => Object.values(record))];
}

export function toTimeCell(books: Books, instant: Instant | null): CsvCell {
  return instant && formatLocalDateTime(instant, selectBakery(books).timeZone);
}

/** Exports every entry that matches `filter`, including those that the list has not loaded. */
export async function buildHistoryCsv<Kind extends HistoryKind & keyof typeof wording.lists>(
  kind: Kind,
  filter: HistoryFilter<Kind>,
  toRecords: (entries: HistoryEntry<Kind>[], books: Books) => CsvRecord[]
): Promise<CsvContent> {
  const { entries, isOffline } = await loadHistory(kind, filter, MAX_ENTRY_COUNT);
  const content: CsvContent = {
    title: t(`exports.lists.${kind as keyof typeof wording.lists}`),
    day: filter.to,
    rows: toCsvRows(toRecords(entries.slice(0, MAX_ENTRY_COUNT), getBooks())),
  };
  if (isOffline) content.warning = t('exports.partial.offline');
  if (entries.length > MAX_ENTRY_COUNT) {
    content.warning = t('exports.partial.truncated', { limit: MAX_ENTRY_COUNT });
  }
  return content;
}
