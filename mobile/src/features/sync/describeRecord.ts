// Words a record for the queue and Review. A new record type needs a title in sync.json and a
// builder in its module's file under recordDetails/.
import { UnsafeIntegerError } from '@loafbook/core/arithmetic';
import type { Books } from '@loafbook/core/books/books';
import { isRecordType, RECORD_DEFINITIONS, type RecordType } from '@loafbook/core/records/registry';

import { i18next } from '@/i18n';

import { alertDetails } from './recordDetails/alerts';
import { cashDetails } from './recordDetails/cash';
import { customerDetails } from './recordDetails/customers';
import { distributionDetails } from './recordDetails/distribution';
import { financeDetails } from './recordDetails/finance';
import { importDetails } from './recordDetails/imports';
import { orderDetails } from './recordDetails/orders';
import { photoDetails } from './recordDetails/photos';
import { productionDetails } from './recordDetails/production';
import { recipeDetails } from './recordDetails/recipes';
import { reviewDetails } from './recordDetails/review';
import { salesDetails } from './recordDetails/sales';
import { stockDetails } from './recordDetails/stock';
import { teamDetails } from './recordDetails/team';
import type { DetailBuilders, ParsedData, RecordDetails } from './recordDetails/types';

export interface RecordDescription extends RecordDetails {
  title: string;
}

const DETAIL_BUILDERS: DetailBuilders = {
  ...alertDetails,
  ...cashDetails,
  ...importDetails,
  ...customerDetails,
  ...distributionDetails,
  ...financeDetails,
  ...orderDetails,
  ...photoDetails,
  ...productionDetails,
  ...recipeDetails,
  ...reviewDetails,
  ...salesDetails,
  ...stockDetails,
  ...teamDetails,
};

function buildDetails<Type extends RecordType>(
  books: Books,
  type: Type,
  data: unknown
): RecordDetails {
  const result = RECORD_DEFINITIONS[type].schema.safeParse(data);
  if (!result.success) return {};
  try {
    return DETAIL_BUILDERS[type](result.data as ParsedData<Type>, books);
  } catch (error) {
    // A record that was refused with `amount_too_large` overflows here too.
    if (error instanceof UnsafeIntegerError) return {};
    throw error;
  }
}

export function getRecordTitle(type: string): string {
  return i18next.t(`sync.records.${isRecordType(type) ? type : 'unknown'}`);
}

/** A rejected record may have any `type` and `data`. */
export function describeRecord(books: Books, type: string, data: unknown): RecordDescription {
  const details = isRecordType(type) ? buildDetails(books, type, data) : {};
  return { title: getRecordTitle(type), ...details };
}

/** Describes the record behind a rejection or a Review entry. */
export function describeStoredRecord(
  books: Books,
  { recordType, dataJson }: { recordType: string; dataJson: string | null }
): RecordDescription {
  return describeRecord(books, recordType, dataJson && JSON.parse(dataJson));
}
