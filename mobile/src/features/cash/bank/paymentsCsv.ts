import type { Books } from '@loafbook/core/books/books';
import type { BankPayment } from '@loafbook/core/cash/bankCheck';
import { toMoneyCell, type CsvRow } from '@loafbook/core/exports/csv';
import type { Payment } from '@loafbook/core/sales/tables';

import { toCsvRows, toTimeCell, type CsvRecord } from '@/features/shared/export/csvRows';
import { getRowName, getUserName } from '@/features/shared/names';
import { i18next } from '@/i18n';
import { getBooks } from '@/state/books';

export function toPaymentRecord(books: Books, payment: Payment): CsvRecord {
  return {
    time: toTimeCell(books, payment.createdAt),
    method: i18next.t(`reports.payments.methods.${payment.method}`),
    amount: toMoneyCell(payment.amount),
    reference: payment.reference,
    type: i18next.t(`exports.paymentPurposes.${payment.purpose}`),
    customer: payment.customerId && getRowName(books, 'customer', payment.customerId),
    outlet: getRowName(books, 'outlet', payment.outletId),
    person: getUserName(books, payment.userId),
  };
}

export function buildBankCheckCsvRows(payments: readonly BankPayment[]): CsvRow[] {
  return toCsvRows(
    payments.map((payment) => ({
      ...toPaymentRecord(getBooks(), payment),
      status: i18next.t(`exports.bankStatuses.${payment.status}`),
    }))
  );
}
