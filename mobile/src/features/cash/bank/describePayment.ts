import type { Books } from '@loafbook/core/books/books';
import type { Payment } from '@loafbook/core/sales/tables';

import { i18next } from '@/i18n';

import { getUserName, joinDetails } from '../../shared/names';

/** Joins what identifies a payment on a statement, and who took it. */
export function describePayment(
  books: Books,
  { customerId, purpose, reference, userId }: Payment
): string {
  return joinDetails(
    reference && i18next.t('cash.bank.reference', { reference }),
    customerId && books.getRow('customer', customerId)?.name,
    (purpose === 'repayment' || purpose === 'deposit') && i18next.t(`cash.bank.${purpose}`),
    i18next.t('cash.bank.takenBy', { name: getUserName(books, userId) })
  );
}
