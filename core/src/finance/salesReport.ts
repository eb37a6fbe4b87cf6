import { sumBy } from '../arithmetic';
import { groupBy, sortBy } from '../collections';
import { sumMoney, type Money } from '../money';
import { PAYMENT_METHODS, type PaymentMethod } from '../sales/tables';
import type { Measures } from './tables';

interface SalesTotals {
  daily: readonly Measures<'dailyTotal'>[];
  hourly: readonly (Measures<'hourlyTotal'> & { hour: number })[];
  products: readonly (Measures<'productTotal'> & { itemId: string })[];
}

export interface SalesReport {
  count: number;
  /** Indexed by the bakery's local hour. */
  hourly: { count: number; revenue: Money }[];
  /** Most units first. */
  products: { itemId: string; units: number; revenue: Money }[];
  payments: Record<PaymentMethod, Money>;
}

/** Accepts a device's totals or the server's sums of them. */
export function buildSalesReport(totals: SalesTotals): SalesReport {
  const totalsByHour = groupBy(totals.hourly, (total) => total.hour);
  const hourly = Array.from({ length: 24 }, (_, hour) => {
    const rows = totalsByHour.get(hour) ?? [];
    return {
      count: sumBy(rows, (row) => row.count),
      revenue: sumMoney(rows, (row) => row.revenue),
    };
  });
  const products = [...groupBy(totals.products, (total) => total.itemId)].map(([itemId, rows]) => ({
    itemId,
    units: sumBy(rows, (row) => row.units),
    revenue: sumMoney(rows, (row) => row.revenue),
  }));
  const paymentEntries = PAYMENT_METHODS.map((method) => [
    method,
    sumMoney(totals.daily, (total) => total[method]),
  ]);
  return {
    count: sumBy(hourly, (hour) => hour.count),
    hourly,
    products: sortBy(
      products,
      (product) => -product.units,
      (product) => product.itemId
    ),
    payments: Object.fromEntries(paymentEntries) as Record<PaymentMethod, Money>,
  };
}
