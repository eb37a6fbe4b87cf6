import type { Books } from '../books/books';
import type { Day } from '../calendar';
import { sortBy } from '../collections';
import { sumTotals } from '../finance/totalsQuery';
import { sumMoney, toMoney, type Money } from '../money';
import { PAYMENT_METHODS, type PaymentMethod } from '../sales/tables';
import { getPastWeek, type BaseInsight } from './insightRule';

export interface TopPaymentMethodInsight extends BaseInsight<'topPaymentMethod'> {
  method: PaymentMethod;
  totalRevenue: Money;
}

/** Finds the largest part of the past week's payment mix. */
export function findTopPaymentMethod(books: Books, today: Day): TopPaymentMethodInsight | null {
  const [total] = sumTotals(books, { kind: 'dailyTotal', ...getPastWeek(today), groupFields: [] });
  if (!total) return null;
  const [method] = sortBy(PAYMENT_METHODS, (name) => -total[name]);
  if (!method || total[method] <= 0) return null;
  const totalRevenue = sumMoney(
    [...PAYMENT_METHODS, 'depositsUsed'] as const,
    (name) => total[name]
  );
  return { kind: 'topPaymentMethod', amount: toMoney(total[method]), method, totalRevenue };
}
