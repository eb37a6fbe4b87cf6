import { buildCustomerFile } from '@loafbook/core/imports/ownFiles';

import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

import type { CsvContent } from '../shared/export/exportFiles';

/** Lists every customer, in the format that the import reads. */
export function buildCustomersCsv(): CsvContent {
  const { header, rows } = buildCustomerFile(getBooks());
  return { title: i18next.t('customers.list.title'), rows: [header, ...rows] };
}
