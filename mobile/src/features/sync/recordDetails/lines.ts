// Lines that the records of several modules have.
import type { Books } from '@loafbook/core/books/books';
import { formatDecimal } from '@loafbook/core/decimal';
import {
  calculateLineAmount,
  type PaymentPart,
  type PricedLine,
} from '@loafbook/core/sales/amounts';

import { i18next } from '@/i18n';

import { getRowName, joinDetails } from '../../shared/names';
import type { RecordLine } from './types';

/** "3 × Loaf, 2 × Bun". */
export function describeUnits(books: Books, lines: { itemId: string; units: number }[]): string {
  return lines
    .map(({ itemId, units }) => `${formatDecimal(units)} × ${getRowName(books, 'item', itemId)}`)
    .join(', ');
}

export function createProductLines(
  books: Books,
  lines: (PricedLine & { itemId: string })[]
): RecordLine[] {
  return lines.map((line) => ({
    label: describeUnits(books, [line]),
    amount: calculateLineAmount(line),
  }));
}

export function createOutletLine(books: Books, outletId: string | null | undefined): RecordLine {
  const detail = outletId && getRowName(books, 'outlet', outletId);
  return { label: i18next.t('sync.fields.outlet'), detail };
}

export function createCustomerLine(books: Books, customerId: string | null): RecordLine {
  const detail = customerId && getRowName(books, 'customer', customerId);
  return { label: i18next.t('sync.fields.customer'), detail };
}

export function createPaymentLine(
  field: 'payment' | 'refund' | 'deposit',
  { method, amount, reference }: PaymentPart
): RecordLine {
  const detail = joinDetails(i18next.t(`sales.methods.${method}`), reference);
  return { label: i18next.t(`sync.fields.${field}`), detail, amount };
}

/** Drops the lines of optional fields that the record leaves out. */
export function omitEmptyLines(lines: RecordLine[]): RecordLine[] {
  return lines.filter(({ detail, amount }) => detail || typeof amount === 'number');
}
