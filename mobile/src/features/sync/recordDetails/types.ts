import type { Books } from '@loafbook/core/books/books';
import type { Money } from '@loafbook/core/money';
import type { RECORD_DEFINITIONS, RecordType } from '@loafbook/core/records/registry';
import type { z } from 'zod';

export interface RecordLine {
  label: string;
  detail?: string | null;
  amount?: Money | null;
}

export interface RecordDetails {
  /** A summary for a list row. */
  subtitle?: string;
  amount?: Money;
  /** Everything that a Manager needs to judge the record. */
  lines?: RecordLine[];
}

export type ParsedData<Type extends RecordType> = z.output<
  (typeof RECORD_DEFINITIONS)[Type]['schema']
>;

export type DetailBuilders = {
  [Type in RecordType]: (data: ParsedData<Type>, books: Books) => RecordDetails;
};
