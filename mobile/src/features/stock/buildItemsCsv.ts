import { buildItemFile } from '@loafbook/core/imports/ownFiles';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import type { CsvContent } from '../shared/export/exportFiles';

/** Lists every item that is not archived, in the format that the import reads. */
export function buildItemsCsv(): CsvContent {
  const { header, rows } = buildItemFile(getBooks());
  return { title: i18next.t('exports.itemsTitle'), rows: [header, ...rows] };
}
