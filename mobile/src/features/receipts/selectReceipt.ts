import type { Books } from '@loafbook/core/books/books';
import { sortBy } from '@loafbook/core/collections';
import { ZERO_MONEY, type Money } from '@loafbook/core/money';
import { calculateChange } from '@loafbook/core/sales/amounts';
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
  change: Money;
}

/** Returns null when `books` lacks the sale. */
export function selectReceipt(books: Books, saleId: string | null): Receipt | null {
  const sale = saleId && books.getRow('sale', saleId);
  if (!sale) return null;

  const lines = sortBy(books.findRows('saleLine', 'saleId', sale.id), (line) => line.ordinal);
  const payments = books
    .findRows('payment', 'saleId', sale.id)
    .filter(({ purpose }) => purpose === 'sale');
  return {
    sale,
    outletName: getRowName(books, 'outlet', sale.outletId),
    sellerName: getUserName(books, sale.userId),
    customerName: sale.customerId ? getRowName(books, 'customer', sale.customerId) : '',
    lines: lines.map((line) => ({ ...line, name: getRowName(books, 'item', line.itemId) })),
    payments: sortBy(payments, (payment) => PAYMENT_METHODS.indexOf(payment.method)),
    change: sale.cashTendered === null ? ZERO_MONEY : calculateChange(sale.cashTendered, payments),
  };
}
