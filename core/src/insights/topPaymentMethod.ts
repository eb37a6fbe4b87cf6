import type { Books } from '../books/books';
import { groupBy, sortBy } from '../collections';
import { sumMoney } from '../money';
import { omitVoidedPayments } from '../sales/paymentCorrections';
import type { PaymentMethod } from '../sales/tables';
import type { BaseInsight } from './insightRule';

/** Under the number of sales that a device keeps, so that devices count the same payments. */
export const MAX_COUNTED_PAYMENTS = 200;

export interface TopPaymentMethodInsight extends BaseInsight<'topPaymentMethod'> {
  method: PaymentMethod;
  paymentCount: number;
  totalPaymentCount: number;
}

/** Finds the method used most often in the latest sales. The larger amount breaks a tie. */
export function findTopPaymentMethod(books: Books): TopPaymentMethodInsight | null {
  const salePayments = omitVoidedPayments(books.listRows('payment')).filter(
    ({ purpose, amount }) => purpose === 'sale' && amount > 0
  );
  const latestPayments = sortBy(
    salePayments,
    ({ createdAt }) => createdAt,
    ({ id }) => id
  ).slice(-MAX_COUNTED_PAYMENTS);
  const insights = [...groupBy(latestPayments, ({ method }) => method)].map(
    ([method, payments]): TopPaymentMethodInsight => ({
      kind: 'topPaymentMethod',
      amount: sumMoney(payments, ({ amount }) => amount),
      method,
      paymentCount: payments.length,
      totalPaymentCount: latestPayments.length,
    })
  );
  const [topInsight] = sortBy(
    insights,
    ({ paymentCount }) => -paymentCount,
    ({ amount }) => -amount
  );
  return topInsight ?? null;
}
