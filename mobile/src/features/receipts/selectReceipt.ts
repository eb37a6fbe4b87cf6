import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { ZERO_MONEY, type Money } from '@loafbook/core/money';
import { calculateChange } from '@loafbook/core/sales/amounts';
import { omitVoidedPayments } from '@loafbook/core/sales/paymentCorrections';
import {
  PAYMENT_METHODS,
  type Payment,
  type Sale,
  type SaleLine,
} from '@loafbook/core/sales/tables';

import { getRowName, getUserName } from '@/features/shared/names';

export interface Receipt {
  sale: Sale;
  outletName: string;
  sellerName: string;
  /** Empty for a sale without a customer. */
  customerName: string;
  lines: (SaleLine & { name: string })[];
  payments: Payment[];
  /** Null once a payment's method has changed, because the tender no longer matches the cash. */
  cashTendered: Money | null;
  change: Money;
}

/** Returns null when `books` lacks the sale. */
export function selectReceipt(books: Books, saleId: string | null): Receipt | null {
  const sale = saleId && books.getRow('sale', saleId);
  if (!sale) return null;

  const lines = sortBy(books.findRows('saleLine', 'saleId', sale.id), (line) => line.ordinal);
  const postedPayments = books
    .findRows('payment', 'saleId', sale.id)
    .filter(({ purpose }) => purpose === 'sale');
  const payments = omitVoidedPayments(postedPayments);
  const cashTendered = payments.length === postedPayments.length ? sale.cashTendered : null;
  return {
    sale,
    outletName: getRowName(books, 'outlet', sale.outletId),
    sellerName: getUserName(books, sale.userId),
    customerName: sale.customerId ? getRowName(books, 'customer', sale.customerId) : '',
    lines: lines.map((line) => ({ ...line, name: getRowName(books, 'item', line.itemId) })),
    payments: sortBy(payments, (payment) => PAYMENT_METHODS.indexOf(payment.method)),
    cashTendered,
    change: cashTendered === null ? ZERO_MONEY : calculateChange(cashTendered, payments),
  };
}
